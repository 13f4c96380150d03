import type { Passage } from '@protocol';
import type { Writer } from '@/data/writer';
import { addHighlight } from '@/data/highlights/highlights';

const MAX_MEANING_CHARS = 500;

/** A kept word is a highlight that has a meaning. Keeping it again changes the meaning. */
export async function keepWord(
  writer: Writer,
  newId: string,
  bookId: string,
  passage: Passage,
  meaning: string,
  now: number,
): Promise<void> {
  const id = await addHighlight(writer, newId, bookId, passage, 'blue', now);
  const letters = [...meaning];
  await writer.update('highlight', id, {
    meaning:
      letters.length > MAX_MEANING_CHARS ? `${letters.slice(0, MAX_MEANING_CHARS).join('')}…` : meaning,
  });
}
