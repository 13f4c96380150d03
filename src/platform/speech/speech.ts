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

/** A phone never answers for a voice that it no longer has, and Android knows a region only through a voice. */
function chooseVoice(
  language: string | undefined,
  wanted: string | undefined,
): { language?: string; voice?: string } {
  const voice = known.find(({ identifier }) => identifier === wanted)?.identifier;
  if (Platform.OS !== 'android' || !language) return { language, voice };
  const regional = known.find((each) => tagOf(each.language) === tagOf(language));
  return { language: codeOf(language), voice: voice ?? regional?.identifier };
}

/** Resolves to whether it was said to its end, and rejects when the system can't say it. */
export async function say(
  text: string,
  options: { language?: string; voice?: string; rate: number },
): Promise<boolean> {
  const hushesBefore = hushes;
  if (known.length === 0) known = await installedVoices();
  const speaking = { rate: options.rate, ...chooseVoice(options.language, options.voice) };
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
