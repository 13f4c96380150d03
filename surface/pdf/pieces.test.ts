import { expect, it } from 'vitest';
import { typeset } from '@testing/make-typeset-pdf';
import { wordsOf } from './analysis/flow';
import { pieceOf, spansOfPiece } from './pieces';
import { readPdf } from './testing/read-pdf';

it('finds a word that the end of a page cuts, once, and on both pages', async () => {
  const { bytes } = await typeset([
    ({ lines }) => lines(['The ferry left the harbour at dawn, and the crossing was remark-'], 50, 300),
    ({ lines }) => lines(['able for its calm. Nobody spoke of it afterwards.'], 50, 200),
  ]);
  const {
    pages: [first, second],
  } = await readPdf(bytes);
  const pieces = [pieceOf(null, first, second), pieceOf(first, second, null)];
  const texts = pieces.map(wordsOf);
  expect(texts.map((text) => text.trim())).toEqual([
    'The ferry left the harbour at dawn, and the crossing was remarkable for its calm.',
    'Nobody spoke of it afterwards.',
  ]);
  const start = texts[0].indexOf('remarkable');
  const spans = spansOfPiece(pieces[0], { start, end: start + 10 });
  expect(spans.map(({ page, start, end }) => [page.number, page.text.slice(start, end)])).toEqual([
    [1, 'remark'],
    [2, 'able'],
  ]);
});
