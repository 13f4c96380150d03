import { gunzipSync, gzipSync, zipSync } from 'fflate';
import { createTar } from 'nanotar';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { makeDictd, makeStarDict } from '@testing/make-dictionary';
import { filePath } from '@testing/requirements';
import { languageNamedIn, languageOf } from '../languages';
import { dictionariesFor } from './added-dictionary';
import { openArticles, readableBytes } from './dictzip';
import { lookUpIn } from './look-up';
import { fileSets, prepareDictionary } from './prepare';
import { unpack } from './unpack';

async function open(picked) {
  const files = (await Promise.all(picked.map((file) => unpack(file, null)))).flat();
  const { dictionary, index, articles } = await prepareDictionary(fileSets(files)[0], async () => {});
  const opened = {
    ...dictionary,
    index: readableBytes(index),
    articles: await openArticles(readableBytes(articles)),
  };
  return { ...dictionary, lookUp: (word) => lookUpIn(opened, word, dictionary.language) };
}

const entry = (word, label, text) => [word, `${word} /x/ <${label}>\n${text}\n`];
const GERMAN = makeDictd('freedict-deu-eng', 'A German list', [
  entry('Haus', 'neut, n, sg', '[astrol.] sign <n>\n see: {Häuser}'),
  entry('Haus', 'neut, n, sg', 'house <n>\n   "ein altes Haus"  - an old house\n Synonym: {Heim}'),
  entry('Dünne', 'n', 'thinness'),
  entry('Tür', 'n', 'door'),
  entry('Kind', 'n', 'child'),
  ...['schön', 'dünn', 'dunkel', 'groß'].map((word) => entry(word, 'adj', 'an adjective')),
  ...['machen', 'aufstehen', 'wandern', 'arbeiten'].map((word) => entry(word, 'v', 'a verb')),
  entry('schon', 'adv', 'already'),
]);

it('reads a dictd dictionary, with its name, language, parts of speech and examples', async () => {
  const german = await open(GERMAN);
  expect(german).toMatchObject({ name: 'A German list', language: 'de' });
  expect(await german.lookUp('Haus')).toEqual([
    {
      headword: 'Haus',
      kind: 'noun',
      senses: [{ meaning: 'house', example: 'ein altes Haus — an old house' }, { meaning: '[astrol.] sign' }],
    },
  ]);
  expect(await german.lookUp('Quatsch')).toEqual([]);
});

it('tries German endings, umlauts, old spellings and compounds', async () => {
  const german = await open(GERMAN);
  const forms = {
    Haus: 'Hauses Häuser Häusern Gartenhaus',
    Kind: 'Kindern',
    Tür: 'Thüren',
    schön: 'schön schönen schönste Schöner',
    schon: 'schon',
    dünn: 'dünnen',
    dunkel: 'dunkle',
    groß: 'grossen größer',
    machen: 'macht machte gemacht machend',
    aufstehen: 'aufzustehen',
    wandern: 'wanderte',
    arbeiten: 'arbeitete gearbeitet',
  };
  for (const [headword, words] of Object.entries(forms))
    for (const word of words.split(' '))
      expect([word, (await german.lookUp(word))[0]?.headword]).toEqual([word, headword]);
});

const MARKUP = makeStarDict(
  'words',
  'English - Georgian',
  [
    [
      'whale',
      '<style>p{}</style><b>whale</b><div>/weɪl/</div><i>noun</i><ol><li>ვეშაპი<img src="x" onerror="alert(1)"></li><li>a &lt;big&gt;\n<a href="javascript:alert(1)">Thing</a><script>alert(1)</script></li></ol>',
    ],
  ],
  { synonyms: { leviathan: 0 } },
);

it('keeps only the text of a StarDict article, and follows synonyms and English endings', async () => {
  const english = await open(MARKUP);
  for (const word of ['whale', 'Whales', 'leviathan'])
    expect(await english.lookUp(word)).toEqual([
      { headword: 'whale', kind: 'noun', senses: [{ meaning: 'ვეშაპი' }, { meaning: 'a <big> Thing' }] },
    ]);
});

it('reads StarDict fields that carry their own types, and skips sounds', async () => {
  const typed = await open(
    makeStarDict('x', 'X', [['a', 'W\0\0\0\x02hitay\0mfirst letter\0']], { types: '' }),
  );
  expect((await typed.lookUp('a'))[0].senses).toEqual([{ meaning: 'first letter' }]);
});

const inFolder = MARKUP.map(({ name, bytes }) => ({ name: `folder/${name}`, data: bytes }));
const changed = (files, ending, change) =>
  files.map((file) => (file.name.endsWith(ending) ? { ...file, ...change(file) } : file));

it.each([
  [
    'a zip',
    [{ name: 'a.zip', bytes: zipSync(Object.fromEntries(inFolder.map(({ name, data }) => [name, data]))) }],
  ],
  ['a tar.gz', [{ name: 'a.tar.gz', bytes: gzipSync(createTar(inFolder)) }]],
  [
    'a gzipped index',
    changed(MARKUP, '.idx', ({ bytes }) => ({ name: 'words.idx.gz', bytes: gzipSync(bytes) })),
  ],
  [
    'plain articles',
    changed(MARKUP, '.dz', ({ bytes }) => ({ name: 'words.dict', bytes: gunzipSync(bytes) })),
  ],
  ['an ordinary gzip', changed(MARKUP, '.dz', ({ bytes }) => ({ bytes: gzipSync(gunzipSync(bytes)) }))],
])('gives the same from %s', async (_, files) => {
  expect(await (await open(files)).lookUp('whale')).toEqual(await (await open(MARKUP)).lookUp('whale'));
});

const cut = ({ bytes }) => ({ bytes: bytes.subarray(0, bytes.length - 12) });
const huge = Buffer.from(gzipSync(new Uint8Array(1)));
huge.writeUInt32LE(2 ** 31, huge.length - 4);

it.each([
  ['incomplete', 'freedict-deu-eng.dict.dz', GERMAN.slice(0, 1)],
  ['incomplete', 'words.ifo', MARKUP.slice(1)],
  ['damaged', 'words.dict.dz', changed(MARKUP, '.dz', cut)],
  ['damaged', 'words.idx', changed(MARKUP, '.idx', cut)],
  ['damaged', 'freedict-deu-eng.index', changed(GERMAN, '.index', () => ({ bytes: Buffer.from('<html>') }))],
  ['damaged', 'a.zip', [{ name: 'a.zip', bytes: Buffer.from('no zip') }]],
  ['tooLarge', 'a.tgz', [{ name: 'a.tgz', bytes: huge }]],
  ['packed', 'a.tar.xz', [{ name: 'a.tar.xz', bytes: huge }]],
])('refuses files as %s, naming %s', async (reason, file, files) => {
  await expect(open(files)).rejects.toMatchObject({ reason, file });
});

it('lets the book’s language pick the dictionaries', () => {
  const added = [null, 'de', 'fr'].map((language) => ({ language }));
  const picked = (tag) => dictionariesFor(languageOf(tag), added).map(({ language }) => language);
  expect(['de-AT', 'ger', 'EN', 'und', ''].map(picked)).toEqual([
    ['de', null],
    ['de', null],
    [null],
    ['de', 'fr', null],
    ['de', 'fr', null],
  ]);
  expect(
    ['dict-fr-en', 'Deutsch-Englisch', 'My words as a list'].map((name) => languageNamedIn(name)),
  ).toEqual(['fr', 'de', null]);
});

const FREEDICT = '/usr/share/dictd/freedict-deu-eng';

it.skipIf(!filePath(`${FREEDICT}.index`))('reads Debian’s dict-freedict-deu-eng', async () => {
  const german = await open(
    ['.index', '.dict.dz'].map((end) => ({ name: FREEDICT + end, bytes: readFileSync(FREEDICT + end) })),
  );
  const meanings = async (word) => (await german.lookUp(word))[0].senses.map(({ meaning }) => meaning).join();
  expect(await Promise.all(['Ungeziefer', 'Häusern', 'dünnen', 'dachte'].map(meanings))).toEqual(
    ['vermin', 'houses', 'thin', 'thought'].map((word) => expect.stringContaining(word)),
  );
});
