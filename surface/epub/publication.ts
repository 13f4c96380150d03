import type { Remote } from 'comlink';
import { firstPages } from '@/domain/pages';
import type { BookFile } from '../book-file';
import { once, pause } from '../load';
import { countUpTo } from '../reading/text-map';
import { searchable, type Searchable } from '../reading/text-search';
import { worker } from '../worker';
import { flattenCss } from './css-links';
import type { IndexStore } from './index-store';
import type { Outline, SpineItem } from './outline';
import { pathKey, type Link } from './paths';
import { buildSection, pictureMarkup, type Section } from './section';
import type { Container } from './unpack/container';

/** How many parts' markup is held in memory. The rest is in the index. */
const MAX_HELD_PARTS = 40;
const INDEXING_PAUSE_MS = 8;

const openContainer = async (file: () => Promise<BookFile>): Promise<Remote<Container>> =>
  (await worker()).openEpub(await file());

function remembered<Key, Value>(
  cache: Map<Key, Promise<Value>>,
  key: Key,
  load: () => Promise<Value>,
): Promise<Value> {
  const value = cache.get(key) ?? load();
  cache.set(key, value);
  value.catch(() => cache.delete(key));
  return value;
}

/** One book's sections, styles and files, from the index where it has them and from the file otherwise. */
export class Publication {
  /** The sections that have been read so far. */
  readonly known = new Map<number, Section>();
  readonly firstPages: number[];
  private readonly byPath: Map<string, number>;
  private readonly sections = new Map<number, Promise<Section>>();
  private readonly held = new Map<string, string>();
  private readonly texts = new Map<number, Promise<Searchable>>();
  private readonly styles = new Map<string, Promise<string>>();
  private readonly container = once(async () => (this.opened ??= await openContainer(this.file)));

  private constructor(
    readonly id: string,
    readonly outline: Outline,
    sectionLengths: number[],
    private readonly index: IndexStore,
    /** Each opening brings its own, since a file's URL lasts only until the file is replaced. */
    public file: () => Promise<BookFile>,
    private opened: Remote<Container> | undefined,
  ) {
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
    return new Publication(id, outline, sectionLengths, index, file, container);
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
      const section =
        (await this.index.get<Section>(`section/${number}`)) ?? (await this.build(number)).section;
      this.known.set(number, section);
      return section;
    });
  }

  async markup(number: number, part: number): Promise<string> {
    const key = `markup/${number}/${part}`;
    return (
      this.held.get(key) ??
      (await this.index.get<string>(key)) ??
      (await this.build(number)).markup[part] ??
      ''
    );
  }

  text(number: number): Promise<Searchable> {
    return remembered(this.texts, number, async () => {
      await this.section(number);
      const stored = await this.index.get<Searchable | string>(`text/${number}`);
      if (typeof stored === 'object') return stored;
      const text = searchable(stored ?? (await this.build(number)).text);
      void this.index.set({ [`text/${number}`]: text });
      return text;
    });
  }

  /** A section's styles as one sheet. */
  async css(number: number): Promise<string> {
    const read = (path: string) =>
      remembered(this.styles, path, async () => {
        const stored = await this.index.get<string>(`style/${path}`);
        const css = stored ?? (await (await this.container()).text(path)) ?? '';
        if (stored === undefined) void this.index.set({ [`style/${path}`]: css });
        return css;
      });
    const sheets = (await this.section(number)).styles.map(async (style) =>
      'css' in style
        ? flattenCss(style.css, this.item(number).path, read)
        : flattenCss(await read(style.path), style.path, read),
    );
    return (await Promise.all(sheets)).join('\n');
  }

  async blob(path: string): Promise<Blob | null> {
    return (await this.container()).blob(path);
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
      if (this.texts.has(number)) continue;
      await this.text(number);
      await pause(INDEXING_PAUSE_MS);
    }
  }

  private async build(number: number): Promise<ReturnType<typeof buildSection>> {
    const item = this.item(number);
    const built = buildSection(
      item,
      item.kind === 'image' ? pictureMarkup(item) : ((await (await this.container()).text(item.path)) ?? ''),
    );
    const parts = built.markup.map((markup, part) => [`markup/${number}/${part}`, markup] as const);
    for (const key of [...this.held.keys()].slice(0, -MAX_HELD_PARTS)) this.held.delete(key);
    for (const [key, markup] of parts) this.held.set(key, markup);
    void this.index.set({
      [`section/${number}`]: built.section,
      [`text/${number}`]: built.text,
      ...Object.fromEntries(parts),
    });
    return built;
  }
}
