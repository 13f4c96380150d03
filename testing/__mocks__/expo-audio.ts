import type * as Real from 'expo-audio';
import { deviceState } from '../phone/device';
import type { StandIn } from '../phone/stand-in';
import { subscribe } from '../phone/system';

export const audio = deviceState(() => ({
  mode: {} as Partial<Real.AudioMode>,
  playing: false,
  /** Players that have not been released. `remove` alone releases none. */
  players: 0,
  lockScreen: null as Real.AudioMetadata | null,
  listeners: new Set<(status: never) => void>(),
}));

/** Also for tests: a call, a headphone's button or the lock screen pauses or resumes. */
export function setPlaying(playing: boolean): void {
  audio.playing = playing;
  const status: StandIn<Real.AudioStatus> = { playing, isBuffering: false, didJustFinish: false };
  [...audio.listeners].forEach((listener) => listener(status as never));
}

export const setAudioModeAsync: typeof Real.setAudioModeAsync = async (mode) => void (audio.mode = mode);

export const createAudioPlayer: StandIn<typeof Real.createAudioPlayer> = () => {
  audio.players++;
  return {
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    setActiveForLockScreen: (active, metadata = {}) => void (audio.lockScreen = active ? metadata : null),
    clearLockScreenControls: () => void (audio.lockScreen = null),
    addListener: (_, listener) => subscribe(audio.listeners, listener),
    remove() {},
    release: () => void audio.players--,
  };
};
