import { firstPages } from '@/domain/pages';
import type { BookFile } from '../book-file';
import { pause } from '../load';
import { countUpTo } from '../reading/text-map';
import type { Searchable } from '../reading/text-search';
import { worker } from '../worker';
import type { FlowSource } from './flow-source';
import { IndexStore } from './index-store';
import type { Outline, SpineItem } from './outline';
import { pathKey, type Link } from './paths';
import { remembered } from './remembered';
import type { Section } from './section';
import type { Sheet } from './style/css-links';
import { Stylesheets } from './stylesheets';
import type { Container } from './unpack/container';

/** How many sections' markup is held in memory. */
const MAX_HELD_SECTIONS = 6;
const INDEXING_PAUSE_MS = 8;

type Files = Pick<Container, 'markup' | 'text' | 'stylesheet' | 'blob'>;

const openContainer = async (file: () => Promise<BookFile>) => (await worker()).openEpub(await file());

/** One book's sections, styles and files, from the index where it has them and from the file otherwise. */
export class Publication {
  /** The sections that have been read so far. */
  readonly known = new Map<number, Section>();
  readonly firstPages: number[];
  private readonly byPath: Map<string, number>;
  private readonly sections = new Map<number, Promise<Section>>();
  private readonly held = new Map<number, Promise<string[]>>();
  private readonly texts = new Map<number, Promise<Searchable>>();
  private readonly stylesheets: Stylesheets;

  private constructor(
    readonly id: string,
    readonly outline: Outline,
    sectionLengths: number[],
    private readonly index: IndexStore,
    private openFiles: () => Promise<Files>,
    private files: Promise<Files> | undefined,
    /** Whether it is no EPUB, but made up by a `FlowSource`. */
    readonly generated = false,
  ) {
    this.stylesheets = new Stylesheets(index, (path) => this.read((from) => from.stylesheet(path)));
    this.firstPages = firstPages(sectionLengths);
    this.byPath = new Map(
      outline.spine.map(({ path }, section) => [pathKey(path), section] as const).reverse(),
    );
  }

  static async open(
    id: string,
    file: () => Promise<BookFile>,
    sectionLengths: number[],
    index: IndexStore,
  ): Promise<Publication> {
    const stored = await index.get<Outline>('outline');
    const container = stored ? undefined : await openContainer(file);
    const outline = (await container?.outline()) ?? (stored as Outline);
    void index.touch().then(() => (stored ? undefined : index.set({ outline })));
    return new Publication(
      id,
      outline,
      sectionLengths,
      index,
      () => openContainer(file),
      container && Promise.resolve(container),
    );
  }

  static of(source: FlowSource, id: string): Publication {
    const spine = Array.from({ length: source.sectionCount }, (_, section): SpineItem => ({
      path: String(section),
      kind: 'document',
      step: 2 * (section + 1),
      linear: true,
      fixed: false,
      side: null,
      spreads: false,
    }));
    const { direction, language } = source;
    const files: Files = {
      markup: async (item) => (await worker()).markupOf(item, await source.section(Number(item.path))),
      text: async (item) => (await worker()).textOf(item, await source.section(Number(item.path))),
      stylesheet: async () => null,
      blob: (path) => source.file(`/${path}`),
    };
    const outline = { spine, contents: [], direction, language };
    return new Publication(id, outline, [], new IndexStore(null), async () => files, undefined, true);
  }

  /** Each opening brings its own, since a file's URL lasts only until the file is replaced. */
  useFile(file: () => Promise<BookFile>): void {
    this.openFiles = () => openContainer(file);
  }

  /** The first section that a link's file stands for. */
  sectionOf(link: Link | null): number | undefined {
    return link ? this.byPath.get(pathKey(link.path)) : undefined;
  }

  item(section: number): SpineItem {
    const item = this.outline.spine[section];
    if (!item) throw new RangeError(`The book has no section ${section}`);
    return item;
  }

  section(number: number): Promise<Section> {
    return remembered(this.sections, number, async () => {
      const stored = this.known.get(number) ?? (await this.index.get<Section>(`section/${number}`));
      if (stored) this.known.set(number, stored);
      else await this.partsOf(number);
      return this.known.get(number) as Section;
    });
  }

  /** The index keeps the parts that were shown, so that the book opens there again without being unpacked. */
  async markup(number: number, part: number): Promise<string> {
    const key = `markup/${number}/${part}`;
    const stored = this.held.has(number) ? undefined : await this.index.get<string>(key);
    if (stored !== undefined) return stored;
    const markup = (await this.partsOf(number))[part] ?? '';
    void this.index.set({ [key]: markup });
    return markup;
  }

  text(number: number): Promise<Searchable> {
    return remembered(this.texts, number, async () => {
      const { section, text } = await this.read((files) => files.text(this.item(number)));
      this.learn(number, section);
      return text;
    });
  }

  async css(number: number): Promise<Sheet[]> {
    return this.stylesheets.of(this.item(number), await this.section(number));
  }

  /** Null for a picture or font that is missing or damaged, which is no reason to withhold the text. */
  blob(path: string): Promise<Blob | null> {
    return this.read((files) => files.blob(path));
  }

  /** The page of an offset. It is exact once the section is known. */
  pageAt(section: number, offset: number): number {
    const page =
      (this.firstPages[section] ?? 1) +
      Math.max(0, countUpTo(this.known.get(section)?.pageStarts ?? [], offset) - 1);
    return Math.min(page, this.lastPageOf(section));
  }

  lastPageOf(section: number): number {
    return (this.firstPages[section + 1] ?? 2) - 1;
  }

  /** Reads the whole book into the index, a little at a time, for as long as `wanted` holds. */
  async indexAll(wanted: () => boolean): Promise<void> {
    for (let number = 0; number < this.outline.spine.length && wanted(); number++) {
      if (this.sections.has(number)) continue;
      await this.section(number);
      await pause(INDEXING_PAUSE_MS);
    }
  }

  /** After a failure the file is opened anew, since it may have been repaired. */
  private async read<Value>(from: (files: Files) => Promise<Value>): Promise<Value> {
    try {
      return await from(await (this.files ??= this.openFiles()));
    } catch (error) {
      this.files = undefined;
      throw error;
    }
  }

  private partsOf(number: number): Promise<string[]> {
    const load = async () => {
      const { section, markup } = await this.read((files) => files.markup(this.item(number)));
      this.learn(number, section);
      return markup;
    };
    return remembered(this.held, number, load, MAX_HELD_SECTIONS);
  }

  private learn(number: number, section: Section): void {
    if (this.known.has(number)) return;
    this.known.set(number, section);
    void this.index.set({ [`section/${number}`]: section });
  }
}
