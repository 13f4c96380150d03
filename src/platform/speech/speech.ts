import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
import type { Voice } from './types';
import { installedVoices } from './voices';

/** Android takes no more than 4,000 characters at once, and gives no answer to more. */
const PARTS = /[^]{1,3000}(?:\s|$)|[^]{1,3000}/g;

const tagOf = (language: string): string => language.toLowerCase().replace('_', '-');
const codeOf = (language: string): string => tagOf(language).split('-')[0] ?? '';

let known: Voice[] = [];
let hushes = 0;

export async function voicesFor(language: string): Promise<Voice[]> {
  known = await installedVoices();
  return known.filter((voice) => codeOf(voice.language) === codeOf(language));
}

/** Whether the system would read the language with the voice of another. False when it lists no voices. */
export const lacksVoiceFor = async (language: string): Promise<boolean> =>
  (await voicesFor(language)).length === 0 && known.length > 0;

/** Google's engine lists voices that need the network beside those on the phone, and names its default `…-language`. */
const androidVoiceAmong = (voices: Voice[]): Voice | undefined =>
  voices.find(({ identifier }) => identifier.endsWith('-language')) ??
  voices.find(({ identifier }) => !identifier.endsWith('-network'));

/**
 * A phone never answers for a voice that it no longer has. Android knows a region only through a voice, and iOS reads
 * in the phone's own language when it has no voice for the region.
 */
function chooseVoice(
  language: string | undefined,
  wanted: string | undefined,
): { language?: string; voice?: string } {
  const voice = known.find(({ identifier }) => identifier === wanted)?.identifier;
  if (Platform.OS === 'web' || !language) return { language, voice };
  const regional = known.filter((each) => tagOf(each.language) === tagOf(language));
  if (Platform.OS === 'ios') return { language: regional[0]?.language ?? codeOf(language), voice };
  return { language: codeOf(language), voice: voice ?? androidVoiceAmong(regional)?.identifier };
}

/** On iOS the library makes a rate of 2 the system's fastest, which is far more than twice as fast. */
const systemRate = (rate: number): number => (Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / 4 : rate);

interface Saying {
  language?: string;
  voice?: string;
  rate: number;
  /** The caller has started an audio session. Without one, iOS sees to it that the words are heard. */
  inSession?: boolean;
}

/** Resolves to whether it was said to its end, and rejects when the system can't say it. */
export async function say(text: string, options: Saying): Promise<boolean> {
  const hushesBefore = hushes;
  if (known.length === 0) known = await installedVoices();
  const speaking = {
    rate: systemRate(options.rate),
    useApplicationAudioSession: options.inSession ?? false,
    ...chooseVoice(options.language, options.voice),
  };
  const sayPart = (part: string) =>
    new Promise<boolean>((resolve, onError) =>
      speak(part, { ...speaking, onDone: () => resolve(true), onStopped: () => resolve(false), onError }),
    );
  for (const part of text.match(PARTS) ?? [])
    if (hushes !== hushesBefore || !(await sayPart(part))) return false;
  return true;
}

export function hush(): Promise<void> {
  hushes++;
  return stop();
}
