import { readdirSync, readFileSync, statSync } from 'node:fs';
import { beforeAll, expect, it } from 'vitest';
import { buildDictionary } from '../../../scripts/build/dictionary';
import { sentenceOf, termOf } from './selection';
import { WordNet } from './wordnet';

const FOLDER = 'public/dictionary';
beforeAll(buildDictionary);

function open() {
  const read = [];
  const wordNet = new WordNet(async (name) => (read.push(name), readFileSync(`${FOLDER}/${name}`)));
  return { read, lookUp: (selected) => wordNet.lookUp(termOf(selected)) };
}

it('takes under 8 MB, of which a word needs a piece or two', async () => {
  const bytes = readdirSync(FOLDER).reduce((sum, name) => sum + statSync(`${FOLDER}/${name}`).size, 0);
  expect(bytes).toBeLessThan(8_000_000);
  const { read, lookUp } = open();
  await lookUp('happiest');
  expect(read.length).toBeLessThanOrEqual(2);
});

it('gives senses in order of use, with an example that has the word', async () => {
  const [first, second] = await open().lookUp('burned');
  expect([first.kind, first.senses[0], second.kind]).toEqual([
    'verb',
    { meaning: 'destroy by fire', example: expect.stringContaining('burned') },
    'adjective',
  ]);
});

it.each(
  Object.entries({
    geese: 'goose',
    happiest: 'happy',
    '“Stopped,”': 'stop',
    was: 'be',
    women: 'woman',
    cities: 'city',
    'whale’s': 'whale',
    "belov'd": 'beloved',
    'to-morrow': 'tomorrow',
    'won\u00adder\u00adful': 'wonderful',
    knoweth: 'know',
    café: 'cafe',
    'gave up': 'give up',
    owner: 'owner',
    bed: 'bed',
    turkey: 'turkey',
    constructor: 'constructor',
    he: undefined,
    'can’t': undefined,
    zzzq: undefined,
  }),
)('finds %s under %s', async (selected, headword) => {
  expect((await open().lookUp(selected))[0]?.headword).toBe(headword);
});

it('looks up three words at most, and no bare punctuation', () => {
  expect(['a b c', 'a b c d', '—', '„Wort“.'].map(termOf)).toEqual(['a b c', '', '', 'Wort']);
});

it.each([
  ['It rained. “Mr. Hyde ', 'burned', ' it!” she said. Then', '“Mr. Hyde burned it!” she said.'],
  ['A heading\n', 'Geese', ' flew.\nNext', 'Geese flew.'],
  ['One. They saw ', 'geese.', ' Two more.', 'They saw geese.'],
])('cuts %j down to the word’s sentence', (before, text, after, sentence) => {
  expect(Object.values(sentenceOf({ before, text, after })).join('')).toBe(sentence);
});
