import { refusalOf } from '../refusal';
import type { IndexStore } from './index-store';
import type { SpineItem } from './outline';
import { remembered } from './remembered';
import type { Section } from './section';
import { withImports, type Sheet } from './style/css-links';
import { adaptSheets, withEpubPrefix } from './style/publisher-css';

/** How many sections' adapted styles are held. Most books give all their sections the same. */
const MAX_HELD = 8;

/** A book's stylesheets, adapted to the reader except on fixed pages. */
export class Stylesheets {
  private readonly held = new Map<string, Promise<Sheet[]>>();

  constructor(
    private readonly index: IndexStore,
    private readonly readFile: (path: string) => Promise<string | null>,
  ) {}

  of({ path: base, fixed }: SpineItem, { styles }: Section): Promise<Sheet[]> {
    const key = `sheets/${JSON.stringify([styles, fixed, base.slice(0, base.lastIndexOf('/') + 1)])}`;
    const load = async () => (await this.index.get<Sheet[]>(key)) ?? this.read(key, styles, base, fixed);
    return remembered(this.held, key, load, MAX_HELD);
  }

  private async read(key: string, styles: Section['styles'], base: string, fixed: boolean): Promise<Sheet[]> {
    let isDamaged = false;
    // The text can be read without a stylesheet that is damaged.
    const read = (path: string) =>
      this.readFile(path).then(
        (css) => css ?? '',
        (error: unknown) => (refusalOf(error) ? ((isDamaged = true), '') : Promise.reject(error)),
      );
    const nested = styles.map(async (style) =>
      'css' in style
        ? withImports({ css: style.css, media: '' }, base, read)
        : withImports({ css: await read(style.path), media: '' }, style.path, read),
    );
    const found = (await Promise.all(nested)).flat();
    const sources = found.map(({ css }) => css);
    const adapted = fixed ? sources.map(withEpubPrefix) : adaptSheets(sources);
    const sheets = found.map(({ media }, index) => ({ media, css: adapted[index] ?? '' }));
    if (!isDamaged) void this.index.set({ [key]: sheets });
    return sheets;
  }
}
