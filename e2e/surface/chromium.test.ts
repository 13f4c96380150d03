import { strToU8, unzipSync } from 'fflate';
import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { epubFiles, makeEpub, xhtml, zipFiles } from '@testing/make-epub';
import { samplePath } from '@testing/requirements';
import { behavesAsAReader } from './both-engines';
import { openSurface } from './harness';

let surface;
beforeAll(async () => void (surface = await openSurface()));
afterAll(() => surface.close());

behavesAsAReader(() => surface);

const TEXT = '<p>Grüße aus Köln</p>';
const files = epubFiles({ title: 'Untidy', chapters: [{ title: 'One', markup: xhtml(TEXT) }] });
const renamed = (rename) =>
  Object.fromEntries(Object.entries(files).map(([path, content]) => [rename(path), content]));
const changed = (path, change) => ({ ...files, [path]: change(files[path]) });

it.each([
  ['backslashes in its paths', renamed((path) => path.replaceAll('/', '\\'))],
  ['no container file', renamed((path) => path.replace('container', 'lost'))],
  ['macOS litter', { '__MACOSX/book/._package.opf': 'junk', ...renamed((path) => `My Book/${path}`) }],
  ['a chapter in UTF-16', changed('book/c1.xhtml', (text) => Buffer.from(`\ufeff${text}`, 'utf16le'))],
  [
    'a chapter in Latin-1',
    changed('book/c1.xhtml', (text) => Buffer.from(text.replace('utf-8', 'ISO-8859-1'), 'latin1')),
  ],
  [
    'blank lines and a byte order mark',
    changed('book/package.opf', (text) => `\ufeff\r\n\r\n<?xml version="1.0"?>${text}`),
  ],
  [
    'tag soup',
    changed(
      'book/c1.xhtml',
      () => `<HTML><head><title/></head><BODY><a id=x /><P>Gr&uuml;&szlig;e aus K&#246;ln<br>`,
    ),
  ],
  [
    'a wrong media type',
    changed('book/package.opf', (text) => text.replaceAll('application/xhtml+xml', 'text/plain')),
  ],
  [
    'a spine entry without a file',
    changed('book/package.opf', (text) => text.replace('<spine>', '<spine><itemref idref="gone"/>')),
  ],
  [
    'prefixed package elements',
    changed('book/package.opf', (text) =>
      text.replace(/<(\/?)(package|manifest|item|spine|metadata)/g, '<$1opf:$2'),
    ),
  ],
])('opens a book with %s as it would a clean one', async (_, untidy) => {
  const { facts } = await surface.open({ name: 'untidy.epub', bytes: zipFiles(untidy) });
  expect(facts).toMatchObject({ title: 'Untidy', sectionLengths: [14] });
  expect(await surface.textInView()).toBe('Grüße aus Köln');
});

it('opens a book at the limit of entries, and of unpacked size, and refuses one past either', async () => {
  const withEntries = (count) =>
    makeEpub({
      chapters: [{ title: 'One', markup: xhtml(TEXT) }],
      files: Object.fromEntries(
        Array.from({ length: count - 5 }, (_, index) => [`x${index}`, new Uint8Array()]),
      ),
    });
  expect(await surface.inspect(withEntries(50_000))).toMatchObject({ totalPages: 1 });
  expect(await surface.inspect(withEntries(50_001))).toEqual({ refusal: 'tooManyEntries' });

  // The last entry is a film that no page shows, and the directory states its size.
  const unpackingTo = (total) => {
    const bytes = Buffer.from(zipFiles({ ...files, 'book/film.bin': new Uint8Array(1) }));
    const others = Object.values(files).reduce((sum, content) => sum + Buffer.byteLength(content), 0);
    bytes.writeUInt32LE(total - others, bytes.lastIndexOf('PK\x01\x02') + 24);
    return { name: 'film.epub', bytes };
  };
  expect(await surface.inspect(unpackingTo(2 ** 31))).toMatchObject({ totalPages: 1 });
  expect(await surface.inspect(unpackingTo(2 ** 31 + 1))).toEqual({ refusal: 'unpackedTooLarge' });
});

const samples = [
  'epub/idpf-wasteland.epub',
  'epub/epub2-pandoc-georgian-udhr.epub',
  'classics/1080.epub',
].map((name) => samplePath('books', name));

it.skipIf(!samples[0])('opens or refuses with a cause each of many mutated books', async () => {
  const outcomes = new Set();
  const mutation = fc.record({
    path: fc.constantFrom(...samples),
    inside: fc.boolean(),
    entry: fc.nat(),
    at: fc.nat(),
    length: fc.nat(300),
    junk: fc.constantFrom('', '<', '&', '"', '\0\0\0', '</html>'),
  });
  const property = fc.asyncProperty(mutation, async ({ path, inside, entry, at, length, junk }) => {
    const splice = (bytes) =>
      Buffer.concat([
        bytes.subarray(0, at % bytes.length),
        strToU8(junk),
        bytes.subarray((at % bytes.length) + length),
      ]);
    const entries = unzipSync(readFileSync(path));
    const names = Object.keys(entries).filter((name) => /\.(x?html|opf|ncx|xml|css)$/.test(name));
    const name = names[entry % names.length];
    const file = {
      name: 'mutant.epub',
      bytes: inside ? zipFiles({ ...entries, [name]: splice(entries[name]) }) : splice(readFileSync(path)),
    };
    const { refusal } = await surface.inspect(file);
    outcomes.add(refusal ?? 'opens');
    // A first page that has lost its words is passed over.
    if (!refusal) expect((await surface.open(file)).place.page).toBeLessThanOrEqual(2);
  });
  await fc.assert(property, { seed: 9, numRuns: 50, endOnFailure: true });
  expect([...outcomes].filter((outcome) => outcome !== 'unsupported').sort()).toEqual(['damaged', 'opens']);
});
