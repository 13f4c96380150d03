import type { ContentsEntry } from '@protocol';
import { once } from '../load';
import { chapterOn, type ChapterStart } from '../reading/chapters';
import type { TextPoint } from './flow-source';
import type { NavEntry } from './outline';
import type { Publication } from './publication';
import { findTextStart } from './text-start';

/** More than any section's length, so that a section and an offset make one number. */
const SECTION_SPAN = 2 ** 32;

const pointAt = (position: number): TextPoint => ({
  section: Math.floor(position / SECTION_SPAN),
  offset: position % SECTION_SPAN,
});

export class Contents {
  readonly textStart = once(() => findTextStart(this.book, this.entries));
  private readonly sections: number[];
  private starts: ChapterStart[] = [];
  private sectionsKnown = -1;

  constructor(
    private readonly book: Publication,
    readonly entries: NavEntry[],
  ) {
    this.sections = entries.map(({ link }) => book.sectionOf(link) ?? -1);
  }

  /** A book without contents has an entry for each section with a heading. */
  static async of(book: Publication): Promise<Contents> {
    const { contents, spine } = book.outline;
    if (contents.some(({ link }) => book.sectionOf(link) !== undefined)) return new Contents(book, contents);
    const entries: NavEntry[] = [];
    for (const [index, { path, fixed }] of spine.entries()) {
      const title = fixed ? '' : (await book.section(index)).heading;
      if (title && title !== entries.at(-1)?.title)
        entries.push({ title, depth: 0, link: { path, fragment: '' } });
    }
    return new Contents(book, entries);
  }

  async list(): Promise<ContentsEntry[]> {
    await Promise.all(
      this.sections.flatMap((section, id) =>
        section >= 0 && this.entries[id]?.link?.fragment ? this.book.section(section) : [],
      ),
    );
    return this.entries.map(({ title, depth }, id) => {
      const section = this.sections[id] ?? -1;
      return { id, title, depth, page: section < 0 ? null : this.book.pageAt(section, this.offsetOf(id)) };
    });
  }

  /** The chapter of some text, where it begins, and where the next one does. */
  around(
    from: TextPoint,
    to: TextPoint,
  ): { chapter: ReturnType<typeof chapterOn>['chapter']; start: TextPoint; next: TextPoint | null } {
    if (this.sectionsKnown !== this.book.known.size) {
      this.sectionsKnown = this.book.known.size;
      this.starts = this.entries.flatMap(({ title }, id) => {
        const at = this.sections[id] ?? -1;
        return at < 0 ? [] : { id, title, position: at * SECTION_SPAN + this.offsetOf(id) };
      });
    }
    const { chapter, next } = chapterOn(
      this.starts,
      from.section * SECTION_SPAN + from.offset,
      to.section * SECTION_SPAN + to.offset,
    );
    return {
      chapter,
      start: pointAt(this.starts.find(({ id }) => id === chapter?.id)?.position ?? 0),
      next: next ? pointAt(next.position) : null,
    };
  }

  chapterAt(point: TextPoint): ReturnType<typeof chapterOn>['chapter'] {
    return this.around(point, point).chapter;
  }

  private offsetOf(id: number): number {
    return (
      this.book.known.get(this.sections[id] ?? -1)?.anchors.get(this.entries[id]?.link?.fragment ?? '')
        ?.offset ?? 0
    );
  }
}
