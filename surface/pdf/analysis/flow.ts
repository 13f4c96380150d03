/** Joins the blocks of neighbouring pages into the paragraphs that they were set from. */
import type { Span } from '../../reading/text-map';
import { floats } from './blocks';
import { joinOf } from './hyphens';
import { continues, endsSentence } from './paragraphs';
import type { Block, PageText } from './types';

/** What one page holds of a block. `glue` stands between it and the part before it. */
export interface Part extends Span {
  page: PageText;
  glue: string;
}

export interface Joined {
  /** Its beginning, which says what it is. */
  block: Block;
  parts: [Part, ...Part[]];
}

type Text = keyof PageText['edges'];

export const blocksOf = ({ blocks }: PageText, which: Text): Block[] =>
  blocks.filter(({ note }) => (note === null) === (which === 'main'));

/** How the running text of a page goes on from that of an earlier one. Null if it begins afresh. */
export function seamOf(
  before: PageText,
  page: PageText,
  which: Text = 'main',
): { cut: boolean; glue: string } | null {
  const [above, below] = [before.edges[which]?.last, page.edges[which]?.first];
  if (!above || !below || (which === 'notes' && blocksOf(page, which)[0]?.note)) return null;
  const interrupted = before.number < page.number - 1;
  if (!continues(above, below, page.setting) || (interrupted && endsSentence(above))) return null;
  return above.kind === 'code' ? { cut: false, glue: '\n' } : joinOf(above.text, below.text, page.setting);
}

/** The main text or the footnotes of some pages in a row. A figure that cut a paragraph comes after it. */
export function joinPages(pages: PageText[], which: Text): Joined[] {
  const joined: Joined[] = [];
  for (const page of pages) {
    const blocks = blocksOf(page, which);
    const first = blocks.find((block) => !floats(block));
    const open = joined.findLast(({ block }) => !floats(block));
    const last = open?.parts.at(-1);
    for (const block of blocks) {
      const part = { page, start: block.start, end: block.end, glue: '' };
      const seam = block === first && last ? seamOf(last.page, page, which) : null;
      if (!seam || !last) joined.push({ block, parts: [part] });
      else {
        last.end -= Number(seam.cut);
        open?.parts.push({ ...part, glue: seam.glue });
      }
    }
  }
  return joined;
}

export const wordsOf = (parts: Part[]): string =>
  parts.map(({ page, start, end, glue }) => glue + page.text.slice(start, end)).join('');
