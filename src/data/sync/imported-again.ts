import { sql } from 'kysely';
import { timeOf } from '@/domain/stamp';
import { stampOf } from '../codec';
import { JOIN_READING, startReading } from '../reading/readings';
import type { Writer } from '../writer';

/**
 * A device that had not heard of a book's deletion imports its file as a new book. Once the two meet, the book is as fresh
 * as if that device had known: a reading that had ended before the deletion is no longer its own.
 */
export async function settleImportedAgain(writer: Writer): Promise<void> {
  const deletion = sql.raw(stampOf('book', 'removedWith'));
  const { rows } = await sql<{ id: string; rank: number; imported: string; openedStamp: string | null }>`
    SELECT book.id, rank, ${sql.raw(stampOf('book', 'deleted'))} AS imported, openedStamp FROM book ${sql.raw(JOIN_READING)}
    WHERE book.deleted = 0 AND ${deletion} > ${sql.raw(stampOf('book', 'firstRank'))} AND imported > ${deletion}
      AND outcome IS NOT NULL AND ${sql.raw(stampOf('reading', 'outcome'))} < ${deletion}`.execute(writer.db);
  for (const { id, rank, imported, openedStamp } of rows) {
    await writer.update('book', id, { firstRank: rank + 1, addedAt: timeOf(imported) });
    if (openedStamp && openedStamp > imported) await startReading(writer, id, timeOf(imported));
  }
}
