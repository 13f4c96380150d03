import type { StartAudioSession } from './types';

/** A browser goes on speaking in a hidden tab by itself. */
export const startAudioSession: StartAudioSession = async () => ({ setPlaying() {}, end() {} });
