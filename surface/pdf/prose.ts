/** What is read aloud, and quoted as the last lines: a page's main text, without its pictures and footnotes. */
import type { Sentence } from '@protocol';
import { lastLines, sentencesFrom } from '../reading/passages';
import { BLOCK_BREAK } from '../reading/text-map';
import { floats } from './analysis/blocks';
import { seamOf, wordsOf } from './analysis/flow';
import type { Block, PageText } from './analysis/types';
import { partsOf, type PdfBook } from './book';
import { isPicture, type PageSpan } from './geometry';
import { guessLanguage } from './language';
import { locatorOf } from './locators';

/** The main text, with some blocks blanked, so that offsets stay as they are. */
function without({ text, blocks, mainEnd }: PageText, isLeftOut: (block: Block) => boolean): string {
  return blocks
    .filter((block) => block.end <= mainEnd)
    .map((block) =>
      isLeftOut(block) ? ' '.repeat(block.end - block.start) : text.slice(block.start, block.end),
    )
    .join(BLOCK_BREAK);
}

const isUnspoken = (block: Block): boolean => isPicture(block) && block.box.width * block.box.height < 1;

export function lastLinesOf(shown: PageSpan[]): string {
  const isLeftOut = (block: Block) => floats(block) || isPicture(block) || block.kind === 'code';
  const [first, last] = [shown[0], shown.at(-1)];
  const pages = partsOf(shown.map(({ page }) => ({ page, start: 0, end: page.mainEnd })));
  const text = pages.map(({ page, end, glue }) => glue + without(page, isLeftOut).slice(0, end)).join('');
  const prose = text.trimEnd();
  const end = text.length - (last ? last.page.mainEnd - last.end : 0);
  // The page's last sentence may go on overleaf.
  return lastLines(`${prose} …`, { start: first?.start ?? 0, end: text.slice(0, end).trimEnd().length });
}

/** The next few sentences from an offset of a page on. One that runs over the page's end is whole. */
export async function sentencesAt(book: PdfBook, number: number, offset: number): Promise<Sentence[]> {
  for (; number <= book.count; number++, offset = 0) {
    const page = await book.texts.of(number);
    const prose = without(page, isUnspoken);
    const sentences = sentencesFrom(prose, offset).map(({ start, end }): PageSpan[] => [
      { page, start, end },
    ]);
    const last = sentences.at(-1);
    if (!last) continue;
    const next =
      number < book.count && last[0]?.end === prose.trimEnd().length ? await book.texts.of(number + 1) : null;
    if (next && seamOf(page, next) && !/[.!?。]\W*$/.test(prose.slice(-8))) {
      const [rest] = sentencesFrom(without(next, floats), 0);
      if (rest) last.push({ page: next, start: rest.start, end: rest.end });
    }
    const language = guessLanguage(page.text);
    return sentences.map((spans) => ({
      locator: locatorOf(
        ...spans.map(({ page: { number: on }, start, end }) => ({ page: on, span: { start, end } })),
      ),
      text: wordsOf(partsOf(spans)).replace(/[\s\ufffd]+/g, ' '),
      language,
      chapter: book.chapterAt(number)?.id ?? null,
      pagesBefore: number - 1 + (spans[0]?.start ?? 0) / page.text.length,
    }));
  }
  return [];
}
