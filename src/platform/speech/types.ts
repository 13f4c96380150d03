export interface Voice {
  identifier: string;
  name: string;
  language: string;
}

export interface MediaKeyListeners {
  /** For the system's player. */
  title: string;
  author: string;
  onPlayingChange(playing: boolean): void;
  onSkip(by: -1 | 1): void;
  onStop(): void;
}

export interface MediaKeys {
  setPlaying(playing: boolean): void;
  end(): void;
}
