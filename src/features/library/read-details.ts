/** Reads series and the like from the files of books that lack them, one at a time and never while a page is open. */
import { listUndescribed, takeDetails } from '@/data/library/details';
import type { Store } from '@/data/store';
import { bookPath } from '@/domain/book-files';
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
  /** Editions whose file is not here or could not be read. They are tried again when it changes, or at the next launch. */
  const skipped = new Set<string>();

  const readAll = inTurn(async () => {
    if (isReading()) return;
    for (const { bookId, id } of await listUndescribed(store.db)) {
      if (running.signal.aborted || isReading()) return;
      const path = bookPath({ id, format: 'epub' });
      if (skipped.has(path)) continue;
      skipped.add(path);
      const url = await files.url(path);
      const facts = url && (await bookSurface.call('inspect', { url, fileName: '' }));
      // Opening a book whose file is refused tells the reader why.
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
    onFileChange((path) => skipped.delete(path) && soon()),
    navigation.addListener('state', soon),
  ];
  return () => {
    running.abort();
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
