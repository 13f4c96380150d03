export { startAudioSession } from './audio-session';
export type { AudioSession } from './types';
