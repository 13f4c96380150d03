/** A new book opens at page 1, unless it was marked here to open where its text begins. */
import { getMeta, setMeta } from '@/data/meta';
import type { Db } from '@/data/schema';

const keyOf = (bookId: string): string => `opensAtText:${bookId}`;

/** It holds on this device, for as long as the book has no position. */
export const setOpensAtText = (db: Db, bookId: string): Promise<void> => setMeta(db, keyOf(bookId), 'yes');

export const opensAtText = async (db: Db, bookId: string): Promise<boolean> =>
  (await getMeta(db, keyOf(bookId))) !== null;
