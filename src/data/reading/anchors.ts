/** The highlights and bookmarks of a book that have yet to find their words in its edition. */
import { anchorOf, type Anchor } from '@/domain/anchor';
import type { Db } from '../schema';
import type { Writer } from '../writer';

const ENTITIES = ['highlight', 'bookmark'] as const;

export interface Mark {
  entity: (typeof ENTITIES)[number];
  id: string;
  anchor: Anchor;
}

/** Those that were made in another edition or in none, and those whose place within their page is not known. */
export async function getMarksToPlace(db: Db, bookId: string, editionId: string): Promise<Mark[]> {
  const found = await Promise.all(
    ENTITIES.map(async (entity) => {
      const rows = await db
        .selectFrom(entity)
        .selectAll()
        .where('bookId', '=', bookId)
        .where('deleted', '=', (eb) => eb.lit(0))
        .where((eb) => eb.or([eb('editionId', 'is not', editionId), eb('pagesBefore', 'is', null)]))
        .execute();
      return rows.map((row) => ({ entity, id: row.id, anchor: anchorOf(row) }));
    }),
  );
  return found.flat();
}

/** A mark keeps its own words, so that it can still be found in a later edition. */
export async function placeMark(writer: Writer, { entity, id }: Mark, place: Anchor): Promise<void> {
  const { editionId, locator, page, pageLabel, pagesBefore, chapter } = place;
  await writer.updateTogether(entity, id, { editionId, locator, page, pageLabel, pagesBefore, chapter });
}
