/** Finds the books in what was dropped on the window, folders included. */
import { zipSync } from 'fflate';
import { MAX_BOOK_BYTES } from '@/domain/limits';
import { outsideFile } from '../file-picker/outside-file.web';
import type { OutsideFile } from '../file-picker/types';

/** In a folder only the names tell books from the covers and notes that lie beside them. */
const BOOK_NAME = /\.(epub|pdf|mobi|azw3?|prc|fb2|cbz)(\.zip)?$/i;
/** A zip holds local time, so with a local date the same folder gives the same bytes in every zone. */
const ZIP_OPTIONS = { level: 0, mtime: new Date(2000, 0, 1, 12) } as const;

const isFolder = (entry: FileSystemEntry): entry is FileSystemDirectoryEntry => entry.isDirectory;
const fileOf = (entry: FileSystemEntry): Promise<File> =>
  new Promise((resolve, reject) => (entry as FileSystemFileEntry).file(resolve, reject));

/** In the order of their names, without hidden ones. */
async function entriesOf(folder: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = folder.createReader();
  const entries: FileSystemEntry[] = [];
  for (let more; (more = await new Promise<FileSystemEntry[]>(reader.readEntries.bind(reader))).length > 0;)
    entries.push(...more);
  return entries.filter(({ name }) => !name.startsWith('.')).sort((a, b) => (a.name < b.name ? -1 : 1));
}

async function filesUnder(entry: FileSystemEntry): Promise<FileSystemEntry[]> {
  return isFolder(entry) ? (await Promise.all((await entriesOf(entry)).map(filesUnder))).flat() : [entry];
}

/** Apple Books keeps an EPUB unpacked, as a folder. */
async function packed(folder: FileSystemDirectoryEntry): Promise<OutsideFile> {
  const entries = await filesUnder(folder);
  const contents = await Promise.all(entries.map(fileOf));
  if (contents.reduce((sum, { size }) => sum + size, 0) > MAX_BOOK_BYTES)
    return { url: '', name: folder.name, failure: 'fileTooLarge' };
  // An EPUB's first entry is its type.
  const zip: Record<string, Uint8Array> = { mimetype: new TextEncoder().encode('application/epub+zip') };
  for (const [index, file] of contents.entries())
    zip[entries[index]?.fullPath.slice(folder.fullPath.length + 1) ?? ''] = new Uint8Array(
      await file.arrayBuffer(),
    );
  return outsideFile(new File([zipSync(zip, ZIP_OPTIONS) as Uint8Array<ArrayBuffer>], folder.name));
}

async function booksIn(entry: FileSystemEntry): Promise<OutsideFile[]> {
  try {
    if (!isFolder(entry)) return BOOK_NAME.test(entry.name) ? [outsideFile(await fileOf(entry))] : [];
    const entries = await entriesOf(entry);
    if (entries.some(({ name }) => name.toUpperCase() === 'META-INF')) return [await packed(entry)];
    const books: OutsideFile[] = [];
    for (const child of entries) books.push(...(await booksIn(child)));
    return books;
  } catch (error) {
    console.error(error);
    return [{ url: '', name: entry.name, failure: 'unreadable' }];
  }
}

/** It has to be called while the drop's event is being handled. */
export async function droppedFiles({ items }: DataTransfer): Promise<OutsideFile[]> {
  const dropped = Array.from(items, async (item): Promise<OutsideFile[]> => {
    const [entry, file] = [item.webkitGetAsEntry(), item.getAsFile()];
    if (!entry?.isDirectory) return file ? [outsideFile(file)] : [];
    const books = await booksIn(entry);
    return books.length > 0 ? books : [{ url: '', name: entry.name, failure: 'noBooks' }];
  });
  return (await Promise.all(dropped)).flat();
}
