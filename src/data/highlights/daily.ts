/** One older highlight a day. They come in the order of their ids, which is as good as random and repeats none. */
import { sql } from 'kysely';
import { addDays, dateOn, type Day } from '@/domain/calendar';
import { query } from '../query';
import { LISTED_COLUMNS, type ListedHighlight } from './search';

const MIN_AGE_DAYS = 3;
/** With fewer, the same ones would come back too often. */
const MIN_HIGHLIGHTS = 5;

export interface Shown {
  day: Day;
  id: string;
}

/** The one that was `last` shown, if that was today, and otherwise the next. Null until there are enough. */
export const getDailyHighlight = query(
  ['highlight', 'book'],
  async (db, today: Day, last: Shown | null): Promise<ListedHighlight | null> => {
    const before = dateOn(addDays(today, 1 - MIN_AGE_DAYS), 0).getTime();
    const from = async (id: string, limit: number) =>
      (
        await sql<ListedHighlight>`
          SELECT ${LISTED_COLUMNS} FROM highlight CROSS JOIN book ON book.id = bookId
          WHERE highlight.id >= ${id} AND highlight.deleted = 0 AND book.deleted = 0
            AND createdAt < ${before} AND text != ''
          ORDER BY highlight.id LIMIT ${limit}`.execute(db)
      ).rows;
    const first = await from('', MIN_HIGHLIGHTS);
    if (first.length < MIN_HIGHLIGHTS) return null;
    const following = last ? await from(last.id, 2) : [];
    return following.find(({ id }) => last?.day === today || id !== last?.id) ?? first[0] ?? null;
  },
);
