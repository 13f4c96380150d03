import { randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { listen } from '@testing/listen';
import { makeEpub } from '@testing/make-epub';
import { createApp } from './app';
import { ServedCatalog } from './catalog/served';
import { ClassicsShelf } from './classics/shelf';

const book = (title, bytes = 0) =>
  Buffer.from(makeEpub({ title, files: { noise: randomBytes(bytes) } }).bytes);
const BOOK = book('Plain', 200_000);

let folder, mirror, server, asked, answer;
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'classics-'));
  asked = [];
  answer = (_, response) => response.end(BOOK);
  mirror = await listen((request, response) => (asked.push(request.url), answer(request, response)));
  const shelf = new ClassicsShelf({ classicsDir: folder, cacheBytes: 2.5 * BOOK.length, mirror: mirror.url });
  server = await listen(
    createApp({ webDir: folder, host: '127.0.0.1', catalog: new ServedCatalog(), shelf }),
  );
});
afterEach(() => {
  [mirror, server].forEach(({ stop }) => stop());
  rmSync(folder, { recursive: true });
});

const get = (id, headers = {}) => fetch(`${server.url}/classics/${id}.epub`, { headers });
const bytesOf = async (response) => Buffer.from(await (await response).arrayBuffer());
const cached = () => readdirSync(join(folder, 'fetched')).sort();

it('fetches a book once for 200 downloads at a time', async () => {
  const copies = await Promise.all(Array.from({ length: 200 }, () => bytesOf(get(84))));
  expect(copies.filter((copy) => copy.equals(BOOK))).toHaveLength(200);
  expect(asked).toEqual(['/cache/epub/84/pg84-images-3.epub']);
});

it('serves ranges under one ETag, with headers for a CDN', async () => {
  const whole = await get(84);
  const etag = whole.headers.get('etag');
  expect(whole.headers.get('cache-control')).toMatch(/^public, max-age=\d{7}/);
  const rest = await get(84, { range: 'bytes=1000-', 'if-range': etag });
  expect([rest.status, (await bytesOf(rest)).equals(BOOK.subarray(1000))]).toEqual([206, true]);
  expect((await get(84, { range: 'bytes=9999999-' })).status).toBe(416);
});

it('takes the plain edition when the illustrated one is over 10 MB', async () => {
  answer = (request, response) =>
    response.end(request.url.includes('images') ? Buffer.alloc(11 * 1024 * 1024) : BOOK);
  expect((await bytesOf(get(84))).equals(BOOK)).toBe(true);
});

it.each([5200, '084', '..%2F..%2Fsecret', '84.epub%00'])(
  'answers 404 for %s without asking the mirror',
  async (id) => {
    expect([(await get(id)).status, asked]).toEqual([404, []]);
  },
);

it.each([
  ['is down', (_, response) => response.writeHead(503).end()],
  ['sends an error page', (_, response) => response.end('<html>Too many requests</html>')],
  ['ends early', (_, response) => response.end(BOOK.subarray(0, 5000))],
  [
    'cuts the transfer',
    (_, response) =>
      response
        .writeHead(200, { 'content-length': BOOK.length })
        .write(BOOK.subarray(0, 5000), () => response.destroy()),
  ],
])('answers 502 and keeps nothing when the mirror %s', async (_, failing) => {
  answer = failing;
  const response = await get(84);
  expect([response.status, response.headers.get('cache-control'), cached()]).toEqual([502, 'no-store', []]);
});

it.each([
  ['cut short', (bytes) => bytes.subarray(0, 5000)],
  ['emptied', () => ''],
  ['changed in the middle', (bytes) => Buffer.from(bytes).fill(0, 100_000, 100_010)],
])('drops a cached book that was %s, and fetches it again', async (_, damage) => {
  await bytesOf(get(84));
  await bytesOf(get(84));
  writeFileSync(join(folder, 'fetched/84.epub'), damage(BOOK));
  expect([(await bytesOf(get(84))).equals(BOOK), asked.length]).toEqual([true, 2]);
});

/** Has the mirror send the book's first half, and resolves to a reader of it and the mirror's open answer. */
async function halfSent() {
  let sending;
  answer = (_, response) =>
    (sending = response).writeHead(200, { 'content-length': BOOK.length }).write(BOOK.subarray(0, 100_000));
  const response = await get(84);
  return { response, sending };
}

it('passes a book on while a slow mirror is still sending it', async () => {
  const { response, sending } = await halfSent();
  const late = await get(84);
  expect(Number(response.headers.get('content-length'))).toBe(BOOK.length);
  sending.end(BOOK.subarray(100_000));
  expect([(await bytesOf(response)).equals(BOOK), (await bytesOf(late)).equals(BOOK)]).toEqual([true, true]);
  expect([(await bytesOf(get(84))).equals(BOOK), asked.length]).toEqual([true, 1]);
});

it('never completes a damaged book from a slow mirror, and gives the reason when asked again', async () => {
  const { response, sending } = await halfSent();
  sending.end(Buffer.alloc(BOOK.length - 100_000));
  await expect(bytesOf(response)).rejects.toThrow();
  const again = await get(84);
  expect([again.status, await again.text()]).toEqual([502, expect.stringContaining('not a whole EPUB')]);
});

it('keeps the cache under its cap, and leaves the host’s own files', async () => {
  writeFileSync(join(folder, '43.epub'), book('Own'));
  for (const id of [43, 84, 11, 84, 76]) await bytesOf(get(id));
  expect([cached(), asked.length, readdirSync(folder).sort()]).toEqual([
    ['76.epub', '84.epub'],
    3,
    ['43.epub', 'fetched'],
  ]);
});
