/** The container of a Kindle book: https://wiki.mobileread.com/wiki/MOBI */
import type { BookFile } from '../book-file';
import { RefusedError } from '../refusal';
import { bytewise } from './media-type';

const NAME_BYTES = 32;
const RECORD_COUNT_AT = 76;
const RECORD_LIST_AT = 78;
const RECORD_ENTRY_BYTES = 8;
/** In the first record. */
const AT = {
  textRecords: 8,
  encryption: 12,
  magic: 16,
  encoding: 28,
  version: 36,
  title: 84,
  pictures: 108,
  index: 244,
};
const MOBI_HEADER_BYTES = 248;
const NONE = 0xffffffff;

export interface KindleHeader {
  isProtected: boolean;
  /** 0 for PalmDOC, the form from before MOBI had a header of its own. */
  version: number;
}

const viewOf = async (file: BookFile, start: number, length: number): Promise<DataView<ArrayBuffer>> =>
  new DataView(await file.slice(start, start + length).arrayBuffer());

export async function readKindleHeader(file: BookFile): Promise<KindleHeader> {
  const list = await viewOf(file, RECORD_COUNT_AT, 2 + 0xffff * RECORD_ENTRY_BYTES);
  const lastEntry = list.byteLength > 2 ? 2 + (list.getUint16(0) - 1) * RECORD_ENTRY_BYTES : -1;
  // A file that was cut short lacks its last record.
  if (lastEntry < 0 || lastEntry + 4 > list.byteLength || list.getUint32(lastEntry) > file.size)
    throw new RefusedError('damaged');
  const first = await viewOf(file, list.getUint32(2), AT.version + 4);
  if (first.byteLength < AT.magic) throw new RefusedError('damaged');
  const isMobi = bytewise(new Uint8Array(first.buffer).subarray(AT.magic, AT.magic + 4)) === 'MOBI';
  return {
    isProtected: [1, 2].includes(first.getUint16(AT.encryption)),
    version: isMobi ? first.getUint32(AT.version) : 0,
  };
}

/** A PalmDOC with the header that a MOBI parser asks for in place of its first record's. */
export async function withMobiHeader(file: BookFile): Promise<Blob> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const list = new DataView(bytes.buffer);
  const entryOf = (record: number) => RECORD_LIST_AT + record * RECORD_ENTRY_BYTES;
  const [start, end] = [list.getUint32(entryOf(0)), list.getUint32(entryOf(1))];
  const name = bytes.subarray(0, Math.min(NAME_BYTES, bytes.indexOf(0)));

  const record = new Uint8Array(MOBI_HEADER_BYTES + name.length);
  const header = new DataView(record.buffer);
  record.set(bytes.subarray(start, start + AT.encryption));
  record.set(new TextEncoder().encode('MOBI'), AT.magic);
  record.set(name, MOBI_HEADER_BYTES);
  header.setUint32(AT.encoding, 1252);
  header.setUint32(AT.title, MOBI_HEADER_BYTES);
  header.setUint32(AT.title + 4, name.length);
  header.setUint32(AT.pictures, header.getUint16(AT.textRecords) + 1);
  header.setUint32(AT.index, NONE);

  for (let index = 1; index < list.getUint16(RECORD_COUNT_AT); index++)
    list.setUint32(entryOf(index), list.getUint32(entryOf(index)) + record.length - (end - start));
  return new Blob([bytes.subarray(0, start), record, bytes.subarray(end)]);
}
