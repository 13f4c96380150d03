import { listBookFiles } from '@/data/library/books';
import type { Store } from '@/data/store';
import { notesIn } from '@/data/sync/notes';
import type { BookFormat } from '@/domain/book';
import {
  bookPath,
  BOOKS_FOLDER,
  coverPath,
  COVERS_FOLDER,
  filesOf,
  INCOMING_FOLDER,
} from '@/domain/book-files';
import type { Files } from '@/platform/files';
import type { RemoteFolder } from '@/platform/remote/types';

export interface LocalFiles extends Files {
  /** The SHA-256 of the file at a URL. */
  hash(url: string): Promise<string>;
}

const FOLDERS = [BOOKS_FOLDER, COVERS_FOLDER];
const sentKey = (path: string): string => `file:${path}`;

async function pathsIn(list: (folder: string) => Promise<Iterable<string>>): Promise<Set<string>> {
  const paths = new Set<string>();
  for (const folder of FOLDERS) for (const name of await list(folder)) paths.add(`${folder}/${name}`);
  return paths;
}

/** Has `fill` put a book's file in a passing place, and keeps it only if its hash is the book's id. */
export async function receiveBook(
  local: LocalFiles,
  book: { id: string; format: BookFormat },
  fill: (draft: string) => Promise<unknown>,
): Promise<boolean> {
  const draft = `${INCOMING_FOLDER}/${book.id}.part`;
  try {
    await fill(draft);
    const url = await local.url(draft);
    const sound = url !== null && (await local.hash(url)) === book.id;
    if (sound) await local.copyIn(url, bookPath(book));
    return sound;
  } finally {
    await local.remove(draft);
  }
}

/** Books are named by their hash, so one that the remote has is never sent again. */
export class BookFiles {
  private readonly fetching = new Map<string, Promise<boolean>>();
  private readonly watchers = new Map<string, (bytes: number) => void>();

  constructor(
    private readonly store: Store,
    private readonly local: LocalFiles,
    private readonly remote: RemoteFolder,
  ) {}

  /** False when the remote has no sound copy. */
  fetch(book: { id: string; format: BookFormat }, onProgress?: (bytes: number) => void): Promise<boolean> {
    if (onProgress) this.watchers.set(book.id, onProgress);
    const download = (draft: string) =>
      this.remote.download(bookPath(book), draft, (bytes) => this.watchers.get(book.id)?.(bytes));
    const fetching =
      this.fetching.get(book.id) ??
      receiveBook(this.local, book, download).finally(() =>
        [this.fetching, this.watchers].forEach((map) => map.delete(book.id)),
      );
    this.fetching.set(book.id, fetching);
    return fetching;
  }

  /** Sends what is only here, and fetches covers and the books that will be read next. False while some have yet to reach the remote. */
  async sync(): Promise<boolean> {
    const notes = notesIn(this.store.db);
    const [books, here] = await Promise.all([
      listBookFiles(this.store.db),
      pathsIn((folder) => this.local.list(folder)),
    ]);
    const mine = books.flatMap(filesOf).filter((path) => here.has(path));
    const sent = await notes.get(mine.map(sentKey));
    const unsent = mine.filter((path) => !sent.has(sentKey(path)));
    const covers = books.flatMap((book) =>
      book.coverId && !here.has(coverPath(book.coverId)) ? coverPath(book.coverId) : [],
    );
    const ahead = books.flatMap(({ edition, wanted, openedAt }, index) =>
      edition && (wanted || (index === 0 && openedAt)) && !here.has(bookPath(edition)) ? edition : [],
    );
    if (unsent.length + covers.length + ahead.length === 0) return true;

    const there = await pathsIn(async (folder) => (await this.remote.list(folder)).keys());
    let complete = true;
    for (const path of covers)
      complete = there.has(path) && (await this.remote.download(path, path, () => {})) && complete;
    for (const book of ahead) complete = there.has(bookPath(book)) && (await this.fetch(book)) && complete;
    for (const path of unsent) {
      if (!there.has(path)) await this.remote.upload(path);
      await notes.set([[sentKey(path), '']]);
    }
    return complete;
  }
}
