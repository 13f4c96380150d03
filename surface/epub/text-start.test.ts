import { expect, it } from 'vitest';
import { firstEntryOfText } from './text-start';

const LONG = 'Some words of prose. '.repeat(40);
const STORIES = ['The Door in the Wall', 'The Country Doctor', 'A Winter Evening', 'The Last Ferry'];

/** An entry is a title, or a title with the text that stands under it. */
async function startOf(...entries) {
  const pairs = entries.map((entry) => (typeof entry === 'string' ? [entry, ''] : entry));
  const titles = pairs.map(([title]) => title);
  return titles[await firstEntryOfText(titles, async (index) => pairs[index].join(' '))];
}

it('passes over the title, the contents and prefaces in any of the usual languages', async () => {
  expect(await startOf('A Novel', ['Inhalt', LONG], ['Préface de l’Éditeur', LONG], ['Ankunft', LONG])).toBe(
    'Ankunft',
  );
});

it('passes over a list of the chapters, and over the subtitle of a preface', async () => {
  const stories = STORIES.map((title) => [title, LONG]);
  expect(
    await startOf(['Tales', LONG + STORIES.join(' ')], 'Extracts', ['(By a Librarian)', LONG], ...stories),
  ).toBe(STORIES[0]);
});

it('begins at a prologue or a first part, however short, and at the first chapter behind an unlisted preface', async () => {
  expect(await startOf('Title', 'Prologue', ['Chapter 1', LONG])).toBe('Prologue');
  expect(await startOf('Title', 'Erster Theil', ['1.', LONG])).toBe('Erster Theil');
  expect(await startOf(['Title', LONG], ['Chapter I.', LONG])).toBe('Chapter I.');
});

it('does not take a later first act, or a number in another script’s title, for the beginning', async () => {
  expect(await startOf(['The Sonnets', LONG], 'A Comedy', 'Act I')).toBe('The Sonnets');
  expect(await startOf(['პრეამბულა', LONG], ['მუხლი 1.', LONG])).toBe('პრეამბულა');
});
