/** Reads series and the like from the files of books that lack them, one at a time and never while a page is open. */
import { listUndescribed, takeDetails } from '@/data/library/details';
import type { Store } from '@/data/store';
import { bookPath, BOOKS_FOLDER } from '@/domain/book-files';
import { files, onFileChange } from '@/platform/files';
import { bookSurface } from '@/platform/surface';
import { inTurn } from '../in-turn';
import { navigation } from '../routes';

/** The reader's next tap comes first, after a launch as after leaving a book. */
const DELAY_MS = 1500;

const isReading = (): boolean => navigation.getCurrentRoute()?.name === 'Reader';

/** Returns the way to stop. */
export function keepDetailsRead(store: Store): () => void {
  const running = new AbortController();
  /** Files that could not be read. They are tried again when they change, or at the next launch. */
  const skipped = new Set<string>();

  let interrupted = false;

  const readAll = inTurn(async () => {
    const books = await listUndescribed(store.db);
    if (books.length === 0) return;
    const present = new Set((await files.list(BOOKS_FOLDER)).map((name) => `${BOOKS_FOLDER}/${name}`));
    for (const { bookId, id } of books) {
      if (running.signal.aborted || (interrupted = isReading())) return;
      const path = bookPath({ id, format: 'epub' });
      if (skipped.has(path) || !present.has(path)) continue;
      skipped.add(path);
      const url = await files.url(path);
      const facts = url && (await bookSurface.call('inspect', { url, fileName: '' }).catch(console.error));
      // Opening a book whose file can't be read tells the reader why.
      if (!facts || 'refusal' in facts || facts.id !== id) continue;
      await store.write((writer) => takeDetails(writer, bookId, facts));
      skipped.delete(path);
    }
  }, running.signal);

  let timer: ReturnType<typeof setTimeout> | undefined;
  const soon = () => {
    clearTimeout(timer);
    timer = setTimeout(readAll, DELAY_MS);
  };
  soon();
  const stops = [
    store.subscribe(({ tables }) => tables.has('book') && soon()),
    onFileChange((path) => {
      skipped.delete(path);
      soon();
    }),
    navigation.addListener('state', () => interrupted && soon()),
  ];
  return () => {
    running.abort();
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
