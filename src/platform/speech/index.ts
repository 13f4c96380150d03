export { surfaceRestsInBackground } from './background';
export { claimMediaKeys } from './media-keys';
export { hush, lacksVoiceFor, say, voicesFor } from './speech';
export type { MediaKeys, Voice } from './types';
