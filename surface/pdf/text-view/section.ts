/** Gathers what a section of the text view holds, from the pages that it runs over. */
import { blocksOf, joinPages, type Joined, type Part } from '../analysis/flow';
import type { PageText } from '../analysis/types';
import type { Cut } from './cuts';

export interface Footnote {
  page: PageText;
  label: string;
  blocks: Joined[];
}

export interface Gathered {
  /** A block that began in the section before is `continued`. Footnotes that no mark leads to stand among them. */
  blocks: (Joined & { continued?: boolean })[];
  notes: Footnote[];
}

type Texts = (page: number) => Promise<PageText>;

/** How many pages a footnote is followed over. */
const MAX_NOTE_PAGES = 4;

const offsetOf = ({ offset }: Cut, page: PageText): number =>
  offset === 'heading' ? (blocksOf(page, 'main').find(({ kind }) => kind === 'heading')?.start ?? 0) : offset;

function footnotesOf(pages: PageText[]): Footnote[] {
  const notes: Footnote[] = [];
  for (const joined of joinPages(pages, 'notes')) {
    const [{ page }] = joined.parts;
    const label = joined.block.note ?? '';
    const open = notes.at(-1);
    const reached = open?.blocks.at(-1)?.parts.at(-1)?.page.number ?? -1;
    const goesOn = label === '' ? reached >= page.number - 1 : open?.page === page && open.label === label;
    if (goesOn) open?.blocks.push(joined);
    else notes.push({ page, label, blocks: [joined] });
  }
  return notes;
}

/** `to` is where the next section begins. A paragraph belongs to the section in which it starts, up to that page's end. */
export async function gather(
  texts: Texts,
  pageCount: number,
  from: Cut,
  to: Cut | undefined,
): Promise<Gathered> {
  const last = to?.page ?? pageCount;
  const numbers = Array.from({ length: last - from.page + 2 }, (_, index) => from.page - 1 + index).filter(
    (number) => number >= 1,
  );
  const pages = await Promise.all(numbers.map(texts));
  const [first, final] = [pages[0], pages.at(-1)] as [PageText, PageText];
  // A paragraph may go on after a page that has only a figure.
  if (first.number < from.page && first.number > 1 && !first.edges.main)
    pages.unshift(await texts(first.number - 1));
  const later: PageText[] = [];
  for (
    let page = final;
    page.edges.notes && page.number < pageCount && later.length < MAX_NOTE_PAGES;
    later.push(page)
  ) {
    page = await texts(page.number + 1);
    if (blocksOf(page, 'notes')[0]?.note !== '') break;
  }

  const isBefore = ({ page, start }: Part, cut: Cut) =>
    page.number < cut.page || (page.number === cut.page && start < offsetOf(cut, page));
  const blocks: Gathered['blocks'] = joinPages(pages, 'main').flatMap(({ block, parts }) => {
    if (!isBefore(parts[0], from)) return to && !isBefore(parts[0], to) ? [] : { block, parts };
    const [rest, ...others] = parts.filter(({ page }) => page.number > from.page);
    return rest ? { block, parts: [{ ...rest, glue: '' }, ...others], continued: true } : [];
  });
  const notes = footnotesOf([...pages, ...later]);
  for (const { page, label, blocks: own } of notes) {
    const isMine = page.number >= from.page && (!to || page.number < to.page);
    if (!isMine || page.marks.some((mark) => mark.label === label)) continue;
    const next = blocks.findIndex(
      ({ block, parts }) => block.note === null && parts[0].page.number > page.number,
    );
    blocks.splice(next < 0 ? blocks.length : next, 0, ...own);
  }
  return { blocks, notes };
}
