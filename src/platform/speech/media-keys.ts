import type { MediaKeyListeners, MediaKeys } from './types';

/** A phone's headphones and lock screen reach the app through its audio session. */
export const claimMediaKeys = (_listeners: MediaKeyListeners): MediaKeys => ({ setPlaying() {}, end() {} });
