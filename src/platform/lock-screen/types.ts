import type { ClockStyle, FocusTimes } from '@/domain/focus';

/** Every text is already translated. */
export interface FocusDisplay extends FocusTimes {
  id: string;
  /** "Focus". */
  label: string;
  /** Shown in its place once the time is up. */
  endedLabel: string;
  /** For the tab's title, which the app draws itself. `minutesLabel` has `#` for the number. */
  clock: ClockStyle;
  minutesLabel: string;
  title: string;
  lines: string;
  /** The deep link that a tap opens. */
  url: string;
  colors: { paper: string; ink: string; quiet: string; accent: string };
}

/** A running Focus outside the app: a Live Activity, an ongoing notification, or the tab's title. */
export interface LockScreen {
  /** Makes this the only one shown. Null removes any, also one left by an earlier run. */
  show(focus: FocusDisplay | null): Promise<void>;
  /** Removes what can't go on without the app: the title of a tab that has lost the library. */
  release?(): void;
  /** Reports a tap that does not arrive as a link. Returns the way to stop. */
  onTap?(listener: () => void): () => void;
}
