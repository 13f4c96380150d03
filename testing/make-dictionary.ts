import { Buffer } from 'node:buffer';
import { constants, crc32, deflateRawSync } from 'node:zlib';

const u16 = (value) => Buffer.from([value & 255, value >> 8]);
const u32 = (value) => Buffer.from(new Uint32Array([value]).buffer);
const bigU32 = (value) => u32(value).reverse();
const base64 = (value) =>
  (value >= 64 ? base64(value >> 6) : '') +
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/'[value & 63];

/** The chunks are tiny, so that most articles lie across several. */
function dictzip(content, chunkBytes = 50) {
  const chunks = [];
  for (let at = 0; at < content.length; at += chunkBytes)
    chunks.push(
      deflateRawSync(content.subarray(at, at + chunkBytes), { finishFlush: constants.Z_FULL_FLUSH }),
    );
  const table = Buffer.concat([1, chunkBytes, chunks.length, ...chunks.map(({ length }) => length)].map(u16));
  return Buffer.concat([
    Buffer.from([0x1f, 0x8b, 8, 4 | 8, 0, 0, 0, 0, 2, 3]),
    ...[u16(table.length + 4), Buffer.from('RA'), u16(table.length), table, Buffer.from('name\0')],
    ...chunks,
    ...[Buffer.from([3, 0]), u32(crc32(content)), u32(content.length)],
  ]);
}

function layOut(articles) {
  let offset = 0;
  const spans = articles.map(([word, text]) => {
    const size = Buffer.byteLength(text);
    return { word, size, offset: (offset += size) - size };
  });
  return { spans, body: dictzip(Buffer.concat(articles.map(([, text]) => Buffer.from(text)))) };
}

/** Each article is `[word, text]`. Gives files as `{ name, bytes }`. */
export function makeDictd(base, title, articles) {
  const { spans, body } = layOut([['00databaseshort', `00-database-short\n ${title}\n`], ...articles]);
  const lines = spans.map(
    ({ word, offset, size }) => `${word.toLowerCase()}\t${base64(offset)}\t${base64(size)}\n`,
  );
  return [
    { name: `${base}.index`, bytes: Buffer.from(lines.join('')) },
    { name: `${base}.dict.dz`, bytes: body },
  ];
}

/** `synonyms` gives the number of each one's article. */
export function makeStarDict(base, title, articles, { types = 'h', synonyms = {} } = {}) {
  const { spans, body } = layOut(articles);
  const record = (word, ...numbers) => Buffer.concat([Buffer.from(`${word}\0`), ...numbers.map(bigU32)]);
  const idx = Buffer.concat(spans.map(({ word, offset, size }) => record(word, offset, size)));
  const ifo = [
    "StarDict's dict ifo file",
    'version=3.0.0',
    `bookname=${title}`,
    `wordcount=${spans.length}`,
    `idxfilesize=${idx.length}`,
    ...(types ? [`sametypesequence=${types}`] : []),
  ];
  return [
    { name: `${base}.ifo`, bytes: Buffer.from(ifo.join('\r\n')) },
    { name: `${base}.idx`, bytes: idx },
    { name: `${base}.dict.dz`, bytes: body },
    { name: `${base}.syn`, bytes: Buffer.concat(Object.entries(synonyms).map((pair) => record(...pair))) },
  ];
}
