/** Checks the files of StarDict and dictd dictionaries, and makes of each the two files that a look-up reads. */
import { strFromU8 } from 'fflate';
import { languageNamedIn, languageOf } from '../languages';
import type { AddedDictionary } from './added-dictionary';
import { placeOf } from './article';
import { dictdPointers, NAME_WORD } from './dictd';
import { isDictzip, openArticles, readableBytes } from './dictzip';
import { DictionaryRefusal, parsing } from './refusal';
import { readIfo, stardictPointers } from './stardict';
import { gunzipped, type NamedBytes } from './unpack';
import { pointersFor, WordIndexWriter } from './word-index';

/** A dictionary's files by their extension, and the name that they share. */
export interface FileSet {
  base: string;
  files: Partial<Record<string, NamedBytes>>;
}

const WORDS_AT_A_TIME = 5000;
const MAX_NAME_CHARS = 100;

export function fileSets(files: NamedBytes[]): FileSet[] {
  const sets = new Map<string, FileSet>();
  for (const file of files) {
    const [, path = '', extension = ''] = /^(.*?)\.(\w+)(\.[dg]z)?$/i.exec(file.name) ?? [];
    const set = sets.get(path) ?? { base: path.replace(/.*\//, ''), files: {} };
    set.files[extension.toLowerCase()] = file;
    sets.set(path, set);
  }
  return [...sets.values()];
}

/** `onProgress` is awaited now and then with the number of words read, so that a screen can be drawn. */
export async function prepareDictionary(
  { base, files }: FileSet,
  onProgress: (words: number) => Promise<void>,
): Promise<{ dictionary: AddedDictionary; index: Uint8Array; articles: Uint8Array }> {
  function need(extension: string): NamedBytes {
    const file = files[extension];
    if (!file)
      throw new DictionaryRefusal('incomplete', `${base}.${extension === 'dict' ? 'dict.dz' : extension}`);
    return file;
  }
  const isStarDict = Boolean(files.ifo ?? files.idx);
  const ifo = isStarDict ? parsing(`${base}.ifo`, () => readIfo(need('ifo').bytes)) : undefined;
  const [list, body] = [need(ifo ? 'idx' : 'index'), need('dict')];
  const listed = gunzipped(list);
  if (ifo?.idxfilesize && listed.length < Number(ifo.idxfilesize))
    throw new DictionaryRefusal('damaged', list.name);
  const articles = isDictzip(body.bytes) ? body.bytes : gunzipped(body);
  const damaged = (cause?: unknown): never => {
    throw new DictionaryRefusal('damaged', body.name, { cause });
  };
  const content = await openArticles(readableBytes(articles)).catch(damaged);

  const pointers = ifo
    ? stardictPointers(listed, files.syn && gunzipped(files.syn), Number(ifo.idxoffsetbits))
    : dictdPointers(listed);
  const writer = new WordIndexWriter();
  for (let read = 1; ; read++) {
    const { done, value } = parsing(list.name, () => pointers.next());
    if (done) break;
    if (Number.isNaN(value.offset + value.size)) throw new DictionaryRefusal('damaged', list.name);
    if (value.offset + value.size > content.size) damaged();
    writer.add(value);
    if (read % WORDS_AT_A_TIME === 0) await onProgress(read);
  }
  if (writer.count === 0) throw new DictionaryRefusal('damaged', list.name);
  const index = writer.finish();

  const [own] = await pointersFor(NAME_WORD, readableBytes(index));
  const start = await content
    .read(own?.offset ?? 0, Math.min(own?.size ?? 1, 2 * MAX_NAME_CHARS))
    .catch(damaged);
  const named = own ? strFromU8(start).replace(/^00-?database-?short/, '') : ifo?.bookname;
  const name = named?.replace(/\s+/g, ' ').trim().slice(0, MAX_NAME_CHARS) || base;
  return {
    dictionary: {
      // The same files give the same id, so adding them again replaces them.
      id: `${placeOf(name, Infinity)}-${writer.count}-${articles.length}`,
      name,
      language: languageOf(ifo?.lang) ?? languageNamedIn(base, name),
      words: writer.count,
      fieldTypes: ifo ? (ifo.sametypesequence?.trim() ?? '') : null,
    },
    index,
    articles,
  };
}
