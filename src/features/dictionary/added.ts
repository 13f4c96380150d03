/** The dictionaries that the reader has added. They stay on the device, as two files each. */
import * as v from 'valibot';
import { AddedDictionarySchema, type AddedDictionary } from '@/domain/dictionary/added-dictionary';
import { deviceSetting } from '@/platform/device-settings';
import { files } from '@/platform/files';

export const addedDictionaries = deviceSetting('dictionary.added', v.array(AddedDictionarySchema), []);

export const pathsOf = (id: string): { index: string; articles: string } => ({
  index: `dictionaries/${id}.index`,
  articles: `dictionaries/${id}.articles`,
});

export function setLanguage(id: string, language: AddedDictionary['language']): void {
  addedDictionaries.set(addedDictionaries.get().map((one) => (one.id === id ? { ...one, language } : one)));
}

export async function removeDictionary(id: string): Promise<void> {
  for (const path of Object.values(pathsOf(id))) await files.remove(path);
  addedDictionaries.set(addedDictionaries.get().filter((one) => one.id !== id));
}
