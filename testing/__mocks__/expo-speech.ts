import type * as Real from 'expo-speech';
import { Platform } from 'react-native';
import { deviceState } from '../phone/device';
import type { StandIn } from '../phone/stand-in';
import { audio } from './expo-audio';

const ANDROID_MAX_CHARS = 4000;

interface Utterance {
  text: string;
  /** The language that the phone really speaks it in. */
  language: string;
  audible: boolean;
  options: Real.SpeechOptions;
}

export const speech = deviceState(() => ({
  voices: [
    { identifier: 'ava', name: 'Ava', language: 'en-US' },
    { identifier: 'anna', name: 'Anna', language: 'de-DE' },
  ],
  ringSwitchOff: false,
  /** Android shuts the engine down with the activity, and the library never starts it again. */
  shutDown: false,
  /** Everything that was begun. */
  said: [] as Utterance[],
  queue: [] as Utterance[],
}));

export const maxSpeechInputLength: typeof Real.maxSpeechInputLength =
  Platform.OS === 'android' ? ANDROID_MAX_CHARS : Number.MAX_VALUE;

function languageOf({ language = '', voice }: Real.SpeechOptions): string {
  // Android reads the whole tag as a language, so one with a region is ill-formed, and its own language is used.
  const fits = (tag: string) => tag.split('-')[0] === language || (Platform.OS === 'ios' && tag === language);
  const chosen = speech.voices.find((each) => (voice ? each.identifier === voice : fits(each.language)));
  return chosen?.language ?? 'en-US';
}

export const speak: typeof Real.speak = (text, options = {}) => {
  const unknownVoice = options.voice && !speech.voices.some(({ identifier }) => identifier === options.voice);
  // The native call rejects, and the library calls no callback.
  if (text.length > maxSpeechInputLength || (Platform.OS === 'ios' && unknownVoice)) return;
  const ignoresRingSwitch =
    options.useApplicationAudioSession === false || audio.mode.playsInSilentMode === true;
  const audible = Platform.OS === 'android' || !speech.ringSwitchOff || ignoresRingSwitch;
  const utterance = { text, language: languageOf(options), audible, options };
  speech.said.push(utterance);
  speech.queue.push(utterance);
  void options.onStart?.();
};

/** For tests: the voice comes to the end of what it is saying. */
export const finishUtterance = (): void => void speech.queue.shift()?.options.onDone?.();

export const stop: typeof Real.stop = async () =>
  speech.queue.splice(0).forEach(({ options }) => options.onStopped?.());
export const isSpeakingAsync: typeof Real.isSpeakingAsync = async () => speech.queue.length > 0;
export const getAvailableVoicesAsync: StandIn<typeof Real.getAvailableVoicesAsync> = async () => {
  if (speech.shutDown) throw new Error('Unable to get voices');
  return speech.voices;
};
