/** Writes and reads the files of added dictionaries. It brings parsers along, so it is loaded when first needed. */
import type { AddedDictionary } from '@/domain/dictionary/added-dictionary';
import type { Article } from '@/domain/dictionary/article';
import { openArticles, type Readable } from '@/domain/dictionary/dictzip';
import { lookUpIn } from '@/domain/dictionary/look-up';
import { fileSets, prepareDictionary } from '@/domain/dictionary/prepare';
import { checkSize, DictionaryRefusal } from '@/domain/dictionary/refusal';
import { unpack, type NamedBytes } from '@/domain/dictionary/unpack';
import { unxz } from '@/platform/dictionary';
import { readableOf, type OutsideFile } from '@/platform/file-picker';
import { files } from '@/platform/files';
import { addedDictionaries, pathsOf, removeDictionary } from './added';

async function readFiles(picked: OutsideFile[]): Promise<NamedBytes[]> {
  const found: NamedBytes[] = [];
  for (const { url, name } of picked) {
    const file = await readableOf(url);
    checkSize(file.size, name);
    found.push(...(await unpack({ name, bytes: await file.read(0, file.size) }, unxz)));
  }
  if (found.length === 0) throw new DictionaryRefusal('notADictionary', picked[0]?.name ?? '');
  return found;
}

async function store({
  dictionary,
  ...content
}: Awaited<ReturnType<typeof prepareDictionary>>): Promise<void> {
  const paths = pathsOf(dictionary.id);
  const earlier = addedDictionaries.get().find(({ id }) => id === dictionary.id);
  try {
    await files.write(paths.articles, content.articles as Uint8Array<ArrayBuffer>);
    await files.write(paths.index, content.index as Uint8Array<ArrayBuffer>);
  } catch (error) {
    if (!earlier) await removeDictionary(dictionary.id);
    throw error;
  }
  const others = addedDictionaries.get().filter(({ id }) => id !== dictionary.id);
  addedDictionaries.set([...others, earlier ?? dictionary]);
}

/** Adds each dictionary among some files. One that is refused does not stop the others. */
export async function addDictionaries(
  picked: OutsideFile[],
  onProgress: (words: number) => void,
): Promise<{ added: AddedDictionary[]; failures: unknown[] }> {
  const outcome = { added: [] as AddedDictionary[], failures: [] as unknown[] };
  const report = (words: number) => new Promise<void>((resolve) => (onProgress(words), setTimeout(resolve)));
  for (const set of fileSets(await readFiles(picked))) {
    try {
      const prepared = await prepareDictionary(set, report);
      await store(prepared);
      outcome.added.push(prepared.dictionary);
    } catch (error) {
      outcome.failures.push(error);
    }
  }
  return outcome;
}

async function open(path: string): Promise<Readable> {
  const url = await files.url(path);
  if (!url) throw new Error(`There is no file ${path}`);
  return readableOf(url);
}

export async function lookUpAdded(
  { id, fieldTypes, language }: AddedDictionary,
  term: string,
  bookLanguage: string | null,
): Promise<Article[]> {
  const paths = pathsOf(id);
  const [index, articles] = await Promise.all([open(paths.index), open(paths.articles).then(openArticles)]);
  return lookUpIn({ index, articles, fieldTypes }, term, language ?? bookLanguage);
}
