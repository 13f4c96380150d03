import type { Voice } from './types';

/** The library's own list never arrives in a browser that has no voices. */
export const installedVoices = async (): Promise<Voice[]> =>
  speechSynthesis
    .getVoices()
    .map(({ voiceURI, name, lang }) => ({ identifier: voiceURI, name, language: lang }));
