import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { zipFiles } from '@testing/make-epub';
import { samplePath } from '@testing/requirements';
import { convert } from './support/conversion';
import { openSurface } from './surface/harness';

let surface;
beforeAll(async () => void (surface = await openSurface()));
afterAll(() => surface.close());

async function textOf(epub) {
  const { facts } = await surface.open(epub);
  const sentences = [];
  for (
    let next;
    (next = await surface.call('sentences', { after: sentences.at(-1)?.locator ?? null })).length > 0;
  )
    sentences.push(...next);
  const contents = await surface.call('contents');
  return { facts, contents, text: sentences.map(({ text }) => text).join(' ') };
}

const folder = samplePath('books/formats');

describe.skipIf(!folder)('real books of other formats', () => {
  it.each([
    ['alice.azw3', 'AZW3'],
    ['alice.mobi', 'MOBI'],
  ])('converts %s with its title, author, cover, contents and words', async (name, otherFormat) => {
    expect(await surface.inspect(`${folder}/${name}`)).toEqual({ refusal: 'unsupported', otherFormat });
    const { facts, contents, text } = await textOf(await convert(surface, `${folder}/${name}`));
    expect(facts).toMatchObject({
      title: "Alice's Adventures in Wonderland",
      authors: ['Lewis Carroll'],
      cover: expect.any(String),
    });
    expect(text).toContain('we’re all mad here');
    const place = await surface.call('goTo', {
      chapter: contents.find(({ title }) => /Mad Tea-Party/.test(title)).id,
    });
    expect(place.quote.text).toMatch(/^CHAPTER VII\.\s+A Mad Tea-Party/);
  });

  it('converts an FB2, zipped or not, to the same bytes', async () => {
    const [plain, zipped] = [
      await convert(surface, `${folder}/verwandlung.fb2`),
      await convert(surface, `${folder}/verwandlung.fb2.zip`),
    ];
    expect([zipped.sourceId, zipped.bytes.equals(plain.bytes)]).toEqual([plain.sourceId, true]);
    const { facts, contents, text } = await textOf(plain);
    expect(facts).toMatchObject({ title: 'Die Verwandlung', authors: ['Franz Kafka'], language: 'de' });
    expect(text).toContain('aus unruhigen Träumen erwachte');
    expect(contents.map(({ title }) => title)).toEqual(expect.arrayContaining(['I.', 'II.', 'III.']));
  });

  it('converts a CBZ with page 10 after page 9', async () => {
    const [comic, { bytes }] = [
      readFileSync(`${folder}/peter-rabbit.cbz`),
      await convert(surface, `${folder}/peter-rabbit.cbz`),
    ];
    expect((await surface.inspect({ name: 'comic', bytes })).totalPages).toBe(12);
    const pictures = Object.entries(unzipSync(bytes)).filter(([path]) => path.endsWith('.jpg'));
    const pages = unzipSync(comic);
    expect(pictures.map(([, content]) => content.length)).toEqual(
      pictures.map((_, index) => pages[`Peter Rabbit/page ${index + 1}.jpg`].length),
    );
  });

  it('converts every kind of MOBI, and refuses one that is protected or cut short', async () => {
    for (const kind of ['cp1252', 'ncx', 'obfuscated-fonts', 'textread', 'unicode-huffdic']) {
      const { text } = await textOf(await convert(surface, `${folder}/libmobi-${kind}.mobi`));
      expect(text, kind).toMatch(/^[^\ufffd]{50,}$/);
    }
    expect(await surface.inspect(`${folder}/libmobi-drm-v1.mobi`)).toEqual({ refusal: 'protected' });
    const cut = { name: 'cut.mobi', bytes: readFileSync(`${folder}/alice.mobi`).subarray(0, 90_000) };
    expect(await surface.inspect(cut)).toEqual({ refusal: 'damaged' });
  });
});

it('keeps every word and note of an untidy FB2 in an old encoding', async () => {
  const markup = `<?xml version="1.0" encoding="windows-1252"?><FictionBook xmlns:x="http://www.w3.org/1999/xlink">
    <description><title-info><book-title>Salt & &lt;Light&gt;</book-title></title-info></description>
    <body><section><title><p>One</p></title><annotation><p>Résumé.</p></annotation>
      <poem><title><p>Ode.</p></title><stanza><v>A line.<a x:href="#n" type="note">1</a></v></stanza></poem>
      <section><title><p>Inner</p></title><p>Fish & <unknown>chips.</unknown></p></section></section></body>
    <body name="notes"><section id="n"><p>The <emphasis>note</emphasis>.</p></section></body></FictionBook>`;
  const file = { name: 'untidy', bytes: Buffer.from(markup, 'latin1') };
  const epub = await convert(surface, file);
  const { facts, contents, text } = await textOf(epub);
  expect(facts.title).toBe('Salt & <Light>');
  expect(text.replace(/\s/g, '')).toBe('OneRésumé.Ode.Aline.1InnerFish&chips.Thenote.');
  expect(contents.map(({ title, depth }) => [title, depth])).toEqual([
    ['One', 0],
    ['Inner', 1],
    ['notes', 0],
  ]);
  const files = Object.values(unzipSync(epub.bytes))
    .map((content) => Buffer.from(content).toString())
    .join();
  const [, id] = /href="text-2\.xhtml#([^"]+)" epub:type="noteref"/.exec(files);
  expect(files).toContain(
    `<aside id="${id}" epub:type="endnote"><p>The <em class="emphasis">note</em>.</p></aside>`,
  );

  expect(await convert(surface, { ...file, bytes: file.bytes.subarray(0, 400) })).toEqual({
    refusal: 'damaged',
  });
  const document = zipFiles({ 'word/document.xml': '<w/>', 'word/media/picture.png': 'x' });
  expect(await surface.inspect({ name: 'letter.docx', bytes: document })).toEqual({ refusal: 'unsupported' });
});
