import { createReadStream } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createInflateRaw } from 'node:zlib';
import { extract } from 'tar-stream';
import { formatCatalog, type CatalogEntry } from '@/domain/catalog/entry';
import { readRdf } from './read-rdf';

const ZIP_SIGNATURE = 0x04034b50;
const ZIP_HEADER_BYTES = 30;
const PROGRESS_RECORDS = 5000;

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

/** Streams the RDF archive at a URL or path into a catalogue file. A failure leaves the old file as it was. */
export async function buildCatalog(
  source: string,
  path: string,
  report: (records: number) => void,
): Promise<number> {
  const entries: CatalogEntry[] = [];
  const tar = extract();
  const collect = async () => {
    let records = 0;
    for await (const file of tar) {
      const xml = await text(file);
      const entry = /\/\d+\/[^/]*\.rdf$/.test(file.header.name) && readRdf(xml);
      if (entry) entries.push(entry);
      if (++records % PROGRESS_RECORDS === 0) report(records);
    }
  };
  await Promise.all([pipeline(skipZipHeader(await open(source)), createInflateRaw(), tar), collect()]);
  if (entries.length === 0) throw new Error('The archive holds no books');

  await mkdir(dirname(path), { recursive: true });
  const draft = `${path}.${process.pid}.part`;
  await writeFile(draft, formatCatalog(entries.sort((a, b) => b.popularity - a.popularity || a.id - b.id)));
  await rename(draft, path);
  return entries.length;
}
