import type { Presentation } from '@protocol';
import type { FlowSource, TextPoint } from '../../epub/flow-source';
import { countUpTo } from '../../reading/text-map';
import type { PageText } from '../analysis/types';
import type { PdfBook } from '../book';
import { guessLanguage } from '../language';

import { chooseCuts, type Cut } from './cuts';

import { writeSection, type Section } from './markup';
import { pictureCutter } from './pictures';
import { offsetInSection, inSection, type Run } from './runs';
import { gather } from './section';

/** Sections further than this from the one that was asked for last are forgotten. */
const KEPT_AROUND = 3;

const lookOf = ({ appearance: { theme, contrast } }: Presentation): string => `${theme} ${contrast}`;

/** A PDF's text as the sections that the paginator asks for, each worked out from its own few pages. */
export class Sections implements FlowSource {
  readonly sectionCount: number;
  readonly language: string | null;
  readonly direction: 'ltr' | 'rtl';
  /** The runs of the sections that have been written. */
  readonly runs = new Map<number, Run[]>();
  /** Those that must not be forgotten, since they are on screen. */
  inUse = (_section: number): boolean => false;
  file: FlowSource['file'];
  onWritten = (): void => {};
  private readonly cuts: Cut[];
  private readonly written = new Map<number, Promise<Section>>();

  constructor(
    readonly id: string,
    private readonly book: PdfBook,
    place: Cut,
    page: PageText,
    private presentation: Presentation,
  ) {
    this.file = pictureCutter(book, presentation);
    this.cuts = chooseCuts(
      book.count,
      book.starts.map(({ position }) => position),
      place,
    );
    this.sectionCount = this.cuts.length;
    this.language = guessLanguage(page.text);
    this.direction = page.rightToLeft ? 'rtl' : 'ltr';
  }

  async section(number: number): Promise<string> {
    return (await this.write(number)).markup;
  }

  /** True if the pictures have to be asked for again, in another theme's colours. */
  present(presentation: Presentation): boolean {
    const recoloured = lookOf(presentation) !== lookOf(this.presentation);
    this.presentation = presentation;
    if (recoloured) this.file = pictureCutter(this.book, presentation);
    return recoloured && [...this.runs.values()].flat().some(({ kind }) => kind === 'picture');
  }

  /** Where an offset of a page stands, or the first text after it. */
  async locate(page: PageText, offset: number): Promise<TextPoint> {
    const own = this.beginningBy(page.number);
    const span = { page, start: offset, end: offset };
    const { runs } = await this.write(own);
    const mayBeEarlier =
      own > 0 && this.cuts[own]?.page === page.number && inSection(runs, span).length === 0;
    const [earlier] = mayBeEarlier ? inSection((await this.write(own - 1)).runs, span) : [];
    if (earlier) return { section: own - 1, offset: earlier.start };
    const found = offsetInSection(runs, page, offset);
    if (found === null && own + 1 < this.sectionCount) return { section: own + 1, offset: 0 };
    return { section: own, offset: found ?? runs.at(-1)?.at ?? 0 };
  }

  private beginningBy(page: number): number {
    return (
      countUpTo(
        this.cuts.map((cut) => cut.page),
        page,
      ) - 1
    );
  }

  private write(number: number): Promise<Section> {
    const known = this.written.get(number);
    if (known) return known;
    const { book, cuts } = this;
    const from = cuts[number] as Cut;

    const writing = gather(book.texts.of, book.count, from, cuts[number + 1]).then((gathered) => {
      const section = writeSection(gathered, this.presentation.labels, this.direction);
      for (const other of this.runs.keys())
        if (Math.abs(other - number) > KEPT_AROUND && !this.inUse(other))
          [this.runs, this.written].forEach((map) => map.delete(other));
      this.runs.set(number, section.runs);
      this.onWritten();
      return section;
    });
    this.written.set(number, writing);
    return writing;
  }
}
