/** The index of books that were opened lately. It is only a cache: whatever fails here is built again from the file. */
import { createStore, get, promisifyRequest, setMany, update } from 'idb-keyval';

/** Raise it whenever the shape or the making of anything in the index changes. */
const VERSION = 6;
const MAX_BOOKS = 12;
const BOOKS_KEY = 'books';

const store = createStore('book-index', 'entries');

export class IndexStore {
  private readonly prefix: string;

  /** Without an id, as for a generated book, it keeps nothing. */
  constructor(private readonly bookId: string | null) {
    this.prefix = `${VERSION}/${bookId}/`;
  }

  get<Value>(key: string): Promise<Value | undefined> {
    return this.quietly(() => get<Value>(this.prefix + key, store));
  }

  /** Stores them all or none. */
  async set(entries: Record<string, unknown>): Promise<void> {
    await this.quietly(() =>
      setMany(
        Object.entries(entries).map(([key, value]) => [this.prefix + key, value]),
        store,
      ),
    );
  }

  /** Counts this book as the latest, and drops the ones that have fallen behind. */
  async touch(): Promise<void> {
    await this.quietly(async () => {
      let stale: string[] = [];
      await update<string[]>(
        BOOKS_KEY,
        (known = []) => {
          const books = [this.prefix, ...known.filter((prefix) => prefix !== this.prefix)];
          stale = books.splice(MAX_BOOKS);
          return books;
        },
        store,
      );
      for (const prefix of stale) {
        await store('readwrite', (entries) =>
          promisifyRequest(entries.delete(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
        );
      }
    });
  }

  private async quietly<Value>(work: () => Promise<Value>): Promise<Value | undefined> {
    try {
      return this.bookId === null ? undefined : await work();
    } catch {
      // Whatever is missing from the index is read from the file.
      return undefined;
    }
  }
}
