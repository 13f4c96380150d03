import { dayOf } from '@/domain/calendar';
import { query } from '../query';
import type { Writer } from '../writer';
import type { Book } from './books';

/** One reading has one id, so finishing it on two devices is one finish. */
const finishId = (book: Book): string => `${book.id}:${book.startedAt ?? 0}`;

export async function finishBook(writer: Writer, id: string, now: number): Promise<void> {
  const book = await writer.get('book', id);
  if (!book || book.status === 'finished') return;
  await writer.put('finish', finishId(book), {
    bookId: id,
    startedAt: book.startedAt,
    finishedAt: now,
    day: dayOf(now),
  });
  await writer.update('book', id, { status: 'finished', finishedAt: now });
}

export async function undoFinish(writer: Writer, id: string): Promise<void> {
  const book = await writer.get('book', id);
  if (book?.status !== 'finished') return;
  await writer.remove('finish', finishId(book));
  await writer.update('book', id, { status: book.openedAt ? 'reading' : 'none', finishedAt: null });
}

/** Starts a new reading from the first page. The earlier one keeps its dates. */
export async function readAgain(writer: Writer, id: string, now: number): Promise<void> {
  await writer.update('book', id, { status: 'reading', startedAt: now, finishedAt: null });
  await writer.remove('position', id);
}

export async function setWanted(writer: Writer, id: string, wanted: boolean): Promise<void> {
  const book = await writer.get('book', id);
  if (!book || wanted === (book.status === 'want')) return;
  const unwanted = book.finishedAt ? 'finished' : book.openedAt ? 'reading' : 'none';
  await writer.update('book', id, { status: wanted ? 'want' : unwanted });
}

export const getFinishes = query(['finish'], (db, bookId: string) =>
  db
    .selectFrom('finish')
    .select(['id', 'startedAt', 'finishedAt', 'day'])
    .where('bookId', '=', bookId)
    .where('deleted', '=', 0)
    .orderBy('finishedAt', 'desc')
    .execute(),
);
