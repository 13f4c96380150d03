import { expect, it } from 'vitest';
import { highlightsMarkdown } from '@/domain/highlights-markdown';
import { bookFields, openTestStore } from '@testing/store';
import { addHighlight, getHighlight } from './highlights';
import { setNote } from './notes';
import { findHighlights, indexHighlights } from './search';

const TEXTS = ['Die Straße am Café', 'კარგი წიგნი', '山路を登りながら', 'say "NEAR" 100% * OR'];

async function storeWithHighlights() {
  const store = await openTestStore();
  await store.write(async (writer) => {
    await writer.seed('book', 'b', bookFields());
    for (const text of TEXTS)
      await addHighlight(
        writer,
        text,
        'b',
        { locator: '', page: 1, pagesBefore: 0, chapter: '', text, before: '', after: '' },
        'blue',
        0,
      );
    await indexHighlights(writer);
  });
  return store;
}

it.each([
  ['cafe STRASSE', 0],
  ['წიგნ', 1],
  ['山路', 2],
  ['登りな', 2],
  ['"near" * or', 3],
  ['%', 3],
])('finds %s', async (words, index) => {
  const { db } = await storeWithHighlights();
  expect(
    (await findHighlights(db, { words, bookId: null, labelId: null }, 10)).map(({ text }) => text),
  ).toEqual([TEXTS[index]]);
});

it('keeps a note that arrives while another is being typed', async () => {
  const store = await storeWithHighlights();
  await store.write(async (writer) => {
    await setNote(writer, TEXTS[0], 'From elsewhere', '');
    await setNote(writer, TEXTS[0], 'Typed here', await setNote(writer, TEXTS[0], 'Typed', ''));
  });
  expect((await getHighlight(store.db, TEXTS[0])).note).toBe('Typed here\n\nFrom elsewhere');
});

it('exports markup as text', () => {
  const highlight = {
    bookId: 'b',
    title: '<b>Tom & Jerry</b>',
    author: '',
    chapter: '1. Start',
    caption: 'Page 1',
    text: '# One\n[two](x)',
    note: '- `three`',
  };
  expect(highlightsMarkdown([highlight])).toBe(
    '# \\<b\\>Tom \\& Jerry\\</b\\>\n\n## 1\\. Start\n\n> \\# One\n>\n> \\[two\\](x)\n\n*Page 1*\n\n\\- \\`three\\`\n',
  );
});
