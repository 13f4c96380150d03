import type { Presentation } from '@protocol';
import type { FlowSource, TextPoint } from '../../epub/flow-source';
import { countUpTo } from '../../reading/text-map';
import type { PageText } from '../analysis/types';
import type { PdfBook } from '../book';
import { guessLanguage } from '../language';
import { parseLocator } from '../locators';
import { paintThemed } from '../themed';
import { chooseCuts, type Cut } from './cuts';
import { failureNotice } from './failure-notice';
import { writeSection, type Section } from './markup';
import { offsetInSection, inSection, type Run } from './runs';
import { gather } from './section';

/** The first screen waits for only so many pages. */
const FIRST_PAGES = 2;
/** Sections further than this from the one that was asked for last are forgotten. */
const KEPT_AROUND = 3;
const PIXELS_PER_POINT = 4;
const MAX_PICTURE_PIXELS = 2200;

/** A PDF's text as the sections that the paginator asks for, each worked out from its own few pages. */
export class Sections implements FlowSource {
  readonly sectionCount: number;
  readonly language: string | null;
  readonly direction: 'ltr' | 'rtl';
  /** The runs of the sections that have been written. */
  readonly runs = new Map<number, Run[]>();
  /** Those that must not be forgotten, since they are on screen. */
  inUse = (_section: number): boolean => false;
  onWritten = (): void => {};
  private readonly cuts: Cut[];
  private readonly written = new Map<number, Promise<Section>>();
  /** The section that ends early for now, and where. */
  private shortened: { section: number; end: Cut } | null = null;

  constructor(
    readonly id: string,
    private readonly book: PdfBook,
    place: Cut,
    page: PageText,
    public presentation: Presentation,
  ) {
    this.cuts = chooseCuts(
      book.count,
      book.starts.map(({ position }) => position),
      place,
    );
    this.sectionCount = this.cuts.length;
    this.language = guessLanguage(page.text);
    this.direction = page.rightToLeft ? 'rtl' : 'ltr';
    const section = this.beginningBy(place.page);
    const end = { page: place.page + FIRST_PAGES, offset: 0 };
    if (end.page < (this.cuts[section + 1]?.page ?? book.count)) this.shortened = { section, end };
  }

  get isWhole(): boolean {
    return this.shortened === null;
  }

  /** Gives the first section its full length. False if it had that already. */
  async lengthen(): Promise<boolean> {
    if (!this.shortened) return false;
    const { section } = this.shortened;
    this.shortened = null;
    this.written.delete(section);
    await this.write(section);
    return true;
  }

  async section(number: number): Promise<string> {
    return (await this.write(number)).markup;
  }

  async file(path: string): Promise<Blob | null> {
    const [at] = parseLocator(decodeURIComponent(path).replace(/^.*\/|\.png$/g, ''));
    const [box] = at?.rects ?? [];
    if (!at || !box) return null;
    const { width, height } = await this.book.texts.of(at.page);
    const scale = Math.min(
      PIXELS_PER_POINT,
      MAX_PICTURE_PIXELS / Math.max(box.width * width, box.height * height),
    );
    const { appearance } = this.presentation;
    // A picture that can't be drawn says so, in its place.
    const painted = await paintThemed(this.book, at.page, box, scale * box.height * height, {
      ...appearance,
      originalColours: false,
    }).catch(() => null);
    const canvas = painted?.complete
      ? painted.canvas
      : failureNotice(box.width * width, box.height * height, this.presentation);
    return new Promise((resolve) => canvas.toBlob(resolve));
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
    const end = this.shortened?.section === number ? this.shortened.end : cuts[number + 1];
    const writing = gather(book.texts.of, book.count, from, end).then((gathered) => {
      const section = writeSection(gathered, this.presentation.labels, this.direction);
      for (const other of this.runs.keys())
        if (Math.abs(other - number) > KEPT_AROUND && !this.inUse(other))
          [this.runs, this.written].forEach((map) => map.delete(other));
      if (this.written.get(number) === writing) this.runs.set(number, section.runs);
      this.onWritten();
      return section;
    });
    this.written.set(number, writing);
    return writing;
  }
}
