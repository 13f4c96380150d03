export interface Listening {
  /** For the lock screen. */
  title: string;
  author?: string;
  /** The system paused or resumed it: a call, a headphone's button, or the lock screen's controls. */
  onPlayingChange(playing: boolean): void;
}

export interface AudioSession {
  /** Tells the system that the app has paused or resumed the voice. */
  setPlaying(playing: boolean): void;
  end(): void;
}

/** Keeps speech audible on a silenced phone, and going on a locked one. Call it before the first sentence. */
export type StartAudioSession = (listening: Listening) => Promise<AudioSession>;
