/** Every way to start a Focus leads here. */
import { noteAppWasClosed, startFocus } from '@/data/focus/state';
import type { Book } from '@/data/library/books';
import { getBookToRead } from '@/data/library/next';
import type { Store } from '@/data/store';
import type { FocusPlan } from '@/domain/focus';
import { blocking } from '@/platform/blocking';
import { newId } from '@/platform/ids';
import { reportFailedAutosave, reportFailedSave } from '../live';
import { openListed } from '../open-listed';
import { askForNotices } from './notice-access';
import { deepSetting, usualMinutes } from './preferences';
import { bookInFocus, isPaper } from './return-to-book';

export type Length = Pick<FocusPlan, 'plannedMinutes' | 'chapter'>;

const caughtUp = new WeakSet<Store>();

/** Once a run, and before anything can end a Focus of the run before: records that the app was closed. */
export function catchUpOnLaunch(store: Store): void {
  if (caughtUp.has(store)) return;
  caughtUp.add(store);
  store.write((writer) => noteAppWasClosed(writer, Date.now())).catch(reportFailedAutosave);
}

/** Resolves to whether a Focus is running now. */
export function start(store: Store, book: Book, length: Length): Promise<boolean> {
  catchUpOnLaunch(store);
  // A browser asks only straight after a click.
  void askForNotices();
  // Access can read as unasked just after a launch, so only a refusal rules the block out.
  const deep = deepSetting.get() && blocking.access() !== 'denied';
  const plan = { id: newId(), bookId: book.id, deep, paper: isPaper(book), ...length };
  return store
    .write((writer) => startFocus(writer, plan, Date.now()))
    .then(
      () => true,
      (error: unknown) => (reportFailedSave(error), false),
    );
}

/** One tap: opens the book to read, if there is one, with a Focus running. During a Focus it only leads back. */
export async function readWithFocus(store: Store, minutes?: number): Promise<void> {
  const book = (await bookInFocus(store)) ?? (await getBookToRead(store.db));
  if (!book) return;
  openListed(book);
  await start(store, book, { plannedMinutes: minutes ?? usualMinutes() });
}
