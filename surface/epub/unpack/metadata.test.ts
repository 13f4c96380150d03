import { expect, it } from 'vitest';
import { describeBook } from './metadata';
import { Package } from './package';
import { parseXml } from './xml';

const packageWith = (metadata) => parseXml(`<package><metadata>${metadata}</metadata></package>`);
const collection = (
  id,
  name,
  type,
  position,
) => `<meta property="belongs-to-collection" id="${id}">${name}</meta>
  <meta refines="#${id}" property="collection-type">${type}</meta><meta refines="#${id}" property="group-position">${position}</meta>`;

it('reads calibre’s series, sort names, subjects and description', () => {
  const description =
    '&lt;p&gt;Tom &amp;amp; &lt;b&gt;Jerry&lt;/b&gt;.&lt;/p&gt;&lt;script&gt;x()&lt;/script&gt;&lt;p&gt;Again.&lt;/p&gt;';
  expect(
    describeBook(
      packageWith(`<dc:title>The Lamp</dc:title><dc:creator opf:file-as="Roe Smith, Ann">Ann Roe Smith</dc:creator>
        <dc:subject>Sea</dc:subject><dc:subject>Sea</dc:subject><dc:subject/><dc:description>${description}</dc:description>
        <meta name="calibre:series" content="Salt &amp; Light"/><meta name="calibre:series_index" content="2.50"/>
        <meta name="calibre:title_sort" content="Lamp, The"/>`),
    ),
  ).toMatchObject({
    series: 'Salt & Light',
    seriesNumber: 2.5,
    titleSort: 'Lamp, The',
    authorSort: 'Roe Smith, Ann',
    subjects: ['Sea'],
    description: 'Tom & Jerry.\n\nAgain.',
  });
});

it('reads EPUB 3’s series and sort names, and takes no publisher’s set for a series', () => {
  const names = `<dc:title id="t">The Lamp</dc:title><meta refines="#t" property="file-as">Lamp, The</meta>
    <dc:creator id="a">Mao Dun</dc:creator><meta refines="#a" property="file-as">Mao, Dun</meta>`;
  const set = collection('s', 'Best Novels', 'set', 71);
  expect(describeBook(packageWith(names + set + collection('c', 'Saga', 'series', 0)))).toMatchObject({
    series: 'Saga',
    seriesNumber: 0,
    titleSort: 'Lamp, The',
    authorSort: 'Mao, Dun',
  });
  expect(describeBook(packageWith(set))).toMatchObject({ series: '', seriesNumber: null });
});

it.each(['Ann Roe', 'Unknown', ''])('works out the surname where the sort name is "%s"', (fileAs) => {
  expect(
    describeBook(packageWith(`<dc:creator opf:file-as="${fileAs}">Ann Roe</dc:creator>`)).authorSort,
  ).toBe('Roe, Ann');
});

it('tells Gutenberg’s generated covers from real ones', () => {
  const isGenerated = (identifier, path) =>
    new Package(packageWith(`<dc:identifier>${identifier}</dc:identifier>`), 'a.opf', null).isGeneratedCover(
      path,
    );
  expect(isGenerated('http://www.gutenberg.org/7', 'OEBPS/7-cover.png')).toBe(true);
  expect(isGenerated('converted', 'OEBPS/1234567890123_7-cover.png')).toBe(true);
  expect(isGenerated('http://www.gutenberg.org/7', 'OEBPS/1234567890123_cover.png')).toBe(false);
  expect(isGenerated('own', 'images/01-cover.png')).toBe(false);
});
