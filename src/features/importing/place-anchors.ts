/** Anchors from another edition, or from none, find their words in a book's file. */
import type { Source } from '@protocol';
import { getEdition, type BookWithFile } from '@/data/library/books';
import { getMarksToPlace, placeMark } from '@/data/reading/anchors';
import { getPosition, savePosition } from '@/data/reading/positions';
import type { Store } from '@/data/store';
import { anchorOf, pagesBefore, type Anchor } from '@/domain/anchor';
import { bookPath } from '@/domain/book-files';
import { seenWith } from '@/domain/sitting';
import { files } from '@/platform/files';
import { bookSurface } from '@/platform/surface';
import { passwords } from './passwords';

export interface Located {
  found: boolean;
  /** Where its words are, or where they would be by how far into the book they lay. */
  anchor: Anchor;
}

export const sourceOf = ({ edition: { id, format, sectionLengths } }: BookWithFile, url: string): Source => ({
  editionId: id,
  format,
  sectionLengths,
  url,
  password: passwords.get(id),
});

/** Null while the file is not on this device or can't be opened. Opening the book then tells the reader why. */
export async function locateAnchors(
  store: Store,
  book: BookWithFile,
  anchors: Anchor[],
): Promise<Located[] | null> {
  if (anchors.length === 0) return [];
  const url = await files.url(bookPath(book.edition));
  if (!url) return null;
  const lengths = new Map<string | null, number>();
  for (const id of new Set(anchors.map(({ editionId }) => editionId)))
    lengths.set(id, (await getEdition(store.db, id))?.totalPages ?? book.paperPages ?? book.totalPages);
  const quotes = anchors.map(({ before, text, after, ...anchor }) => ({
    before,
    text,
    after,
    progression: Math.max(0, pagesBefore(anchor)) / (lengths.get(anchor.editionId) || 1),
  }));
  const results = await bookSurface.call('locate', { source: sourceOf(book, url), quotes });
  if ('refusal' in results) return null;
  return results.map(({ found, passage }) => ({
    found,
    anchor: anchorOf({ ...passage, editionId: book.edition.id }),
  }));
}

/**
 * Places the book's highlights and bookmarks that are not yet in its edition. A highlight whose words are gone is kept,
 * with no locator. Null if that has to wait for the file.
 */
export async function placeMarks(
  store: Store,
  book: BookWithFile,
): Promise<{ placed: number; unplaced: number } | null> {
  const marks = await getMarksToPlace(store.db, book.id, book.edition.id);
  const located = await locateAnchors(
    store,
    book,
    marks.map(({ anchor }) => anchor),
  );
  if (!located) return null;
  let unplaced = 0;
  await store.write(async (writer) => {
    await writer.preload(
      'highlight',
      marks.map(({ id }) => id),
    );
    for (const [index, mark] of marks.entries()) {
      const { found, anchor } = located[index] as Located;
      if (mark.anchor.editionId === book.edition.id) {
        // It has its place, and lacked only its order on the page.
        const order = found && anchor.page === mark.anchor.page ? anchor : mark.anchor;
        await placeMark(writer, mark, {
          ...mark.anchor,
          pageLabel: order.pageLabel,
          pagesBefore: pagesBefore(order),
        });
      } else if (found || mark.entity === 'bookmark') await placeMark(writer, mark, anchor);
      else {
        await placeMark(writer, mark, { ...anchor, locator: '', chapter: mark.anchor.chapter });
        unplaced++;
      }
    }
  });
  return { placed: marks.length - unplaced, unplaced };
}

/** Carries the position over into the book's new edition. */
export async function placePosition(store: Store, book: BookWithFile): Promise<void> {
  const position = await getPosition(store.db, book.id);
  if (!position || position.editionId === book.edition.id) return;
  const [located] = (await locateAnchors(store, book, [position])) ?? [];
  if (!located) return;
  const spot = { ...located.anchor, lastLines: position.lastLines };
  await store.write((writer) =>
    savePosition(writer, book.id, spot, seenWith([], position), position.updatedAt),
  );
}
