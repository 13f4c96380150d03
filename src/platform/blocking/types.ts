import type { ComponentType } from 'react';

export type BlockingAccess = 'unsupported' | 'unasked' | 'denied' | 'granted';

/** Every text is already translated. */
export interface Block {
  focusId: string;
  endsAt: number;
  shield: { title: string; subtitle: string; read: string; close: string };
  colors: { paper: string; ink: string; quiet: string; accent: string; onAccent: string };
  /** A shield can't open the app, so its button sends this notification. */
  offer: { title: string; body: string; bookId: string };
}

/** All that the app learns of the reader's choice. */
export interface Picked {
  apps: number;
  /** Categories and websites. */
  others: number;
}

export interface AppPickerProps {
  onChange(picked: Picked): void;
  onClose(): void;
}

export interface Blocking {
  access(): BlockingAccess;
  /** Returns the way to stop. */
  onAccessChange(listener: () => void): () => void;
  ask(): Promise<void>;
  picked(): Picked;
  /** The system's own sheet. It is open while it is rendered. */
  AppPicker: ComponentType<AppPickerProps>;
  /** Blocks the picked apps until `endsAt`, whether the app lives or not. Null lifts any block. */
  enforce(block: Block | null): Promise<void>;
}
