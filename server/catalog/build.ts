import { createReadStream } from 'node:fs';
import { mkdir, open as openFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createInflateRaw } from 'node:zlib';
import { extract } from 'tar-stream';
import { authorKey, formatCatalog, type CatalogEntry } from '@/domain/catalog/entry';
import { describe } from './describe';
import { detailsPathFor, formatDetails } from './details';
import { markEditions } from './editions';
import { readRdf } from './read-rdf';

const ZIP_SIGNATURE = 0x04034b50;
const ZIP_HEADER_BYTES = 30;
const PROGRESS_RECORDS = 5000;
/** The subjects of all books would make the catalogue two thirds larger. */
const BOOKS_WITH_SUBJECTS = 6000;

async function open(source: string): Promise<AsyncIterable<Uint8Array>> {
  if (!/^https?:/.test(source)) return createReadStream(source);
  const response = await fetch(source);
  if (!response.ok || !response.body) throw new Error(`${source} answered ${response.status}`);
  return response.body;
}

/** The zip holds one file, so its data follows the first header and can be unpacked as it arrives. */
async function* skipZipHeader(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  let head: Buffer | null = Buffer.alloc(0);
  for await (const chunk of chunks) {
    if (!head) yield chunk;
    else if ((head = Buffer.concat([head, chunk])).length >= ZIP_HEADER_BYTES) {
      if (head.readUInt32LE(0) !== ZIP_SIGNATURE) throw new Error('The source is not a zip file');
      const start = ZIP_HEADER_BYTES + head.readUInt16LE(26) + head.readUInt16LE(28);
      if (head.length < start) continue;
      yield head.subarray(start);
      head = null;
    }
  }
}

/** Sorts the entries, marks editions, and drops what the catalogue has no room for. */
function arrange(entries: CatalogEntry[]): CatalogEntry[] {
  entries.sort((a, b) => b.popularity - a.popularity || a.id - b.id);
  markEditions(entries);
  const seen = new Set<string>();
  entries.forEach((entry, rank) => {
    if (rank >= BOOKS_WITH_SUBJECTS || !entry.subjects?.length) delete entry.subjects;
    for (const author of entry.authors) {
      if (seen.has(authorKey(author))) delete author.aliases;
      seen.add(authorKey(author));
    }
  });
  return entries;
}

/**
 * Streams the RDF archive at a URL or path into a catalogue file, with the details in a file beside it.
 * A failure leaves the old files as they were.
 */
export async function buildCatalog(
  source: string,
  path: string,
  report: (records: number) => void,
): Promise<number> {
  const draftOf = (file: string) => `${file}.${process.pid}.part`;
  const paths = [detailsPathFor(path), path];
  await mkdir(dirname(path), { recursive: true });
  const detailsFile = await openFile(draftOf(detailsPathFor(path)), 'w');
  const entries: CatalogEntry[] = [];
  const tar = extract();

  async function collect(): Promise<void> {
    let records = 0;
    for await (const file of tar) {
      const xml = await text(file);
      if (++records % PROGRESS_RECORDS === 0) report(records);
      const record = /\/\d+\/[^/]*\.rdf$/.test(file.header.name) && readRdf(xml);
      if (!record) continue;
      const { entry, details } = describe(record);
      entries.push({ ...entry, subjects: details.subjects });
      if (details.summary || details.subjects.length > 0)
        await detailsFile.appendFile(formatDetails(entry.id, details));
    }
  }

  try {
    await Promise.all([pipeline(skipZipHeader(await open(source)), createInflateRaw(), tar), collect()]);
    if (entries.length === 0) throw new Error('The archive holds no books');
    await writeFile(draftOf(path), formatCatalog(arrange(entries)));
    await detailsFile.close();
    for (const file of paths) await rename(draftOf(file), file);
    return entries.length;
  } finally {
    await detailsFile.close();
    for (const file of paths) await rm(draftOf(file), { force: true });
  }
}
