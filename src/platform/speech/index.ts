import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

export interface Voice {
  identifier: string;
  name: string;
}

/** Resolves once it has been said, and rejects when the system can't say it. */
export function say(
  text: string,
  options: { language?: string; voice?: string; rate: number },
): Promise<void> {
  return new Promise((resolve, reject) =>
    speak(text, { ...options, onDone: resolve, onStopped: resolve, onError: reject }),
  );
}

export const hush = (): Promise<void> => stop();

export async function voicesFor(language: string): Promise<Voice[]> {
  const [code = ''] = language.toLowerCase().split('-');
  return (await getAvailableVoicesAsync()).filter((voice) => voice.language.toLowerCase().startsWith(code));
}
