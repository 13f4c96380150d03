import type { ParentNode } from 'domhandler';
import type { BookFacts } from '@/domain/book';
import { firstPages } from '@/domain/pages';
import type { BookFile } from '../../book-file';
import { refusalOf, RefusedError } from '../../refusal';
import type { Outline, SpineItem } from '../outline';
import { resolveLink, type Link } from '../paths';
import { findMainEnd, FIXED_PAGE, measure, type Measure } from '../sections/main-end';
import { pictureMarkup, readSection, sectionsFrom, type Sections } from '../sections/read';
import { readEncryption } from './encryption';
import { BACK_MATTER, closingNotes, NOTES, readLandmarks, readNav, readNcx } from './navigation';
import { IMAGE_NAME, Package } from './package';
import { attribute, decodeText, named, parseXml, textOf } from './xml';
import { openZip, type Zip } from './zip';

const COVER_NAME = /(^|\/)[^/]*cover[^/]*$/i;

export interface Container extends Sections {
  outline(): Outline;
  /** Reads every section, so it also proves that the text is whole. */
  facts(): Promise<Omit<BookFacts, 'format' | 'coverColor' | 'fileBytes'>>;
  cover(): Promise<Blob | null>;
  /** Null when the book has no such file. It fails when the file can't be read. */
  stylesheet(path: string): Promise<string | null>;
  /** Null when the book has no such file, or it is damaged. */
  blob(path: string): Promise<Blob | null>;
}

/** For a file that the book can do without. A failure that is not the book's fault is passed on. */
function unlessDamaged(error: unknown): undefined {
  if (!refusalOf(error)) throw error;
}

const shortest = (paths: string[]) => paths.sort((a, b) => a.length - b.length)[0];

/** The book may lie in a folder of the zip, and may have lost its container file. */
async function findPackage(zip: Zip): Promise<{ root: string; path: string }> {
  const container = shortest(zip.paths.filter((path) => /(^|\/)META-INF\/container\.xml$/i.test(path)));
  const root = container?.replace(/META-INF\/container\.xml$/i, '') ?? '';
  const rootfiles = container ? named(parseXml(decodeText(await zip.read(container))), 'rootfile') : [];
  const declared = rootfiles.map((rootfile) =>
    zip.find(root + attribute(rootfile, 'full-path').replace(/^\//, '')),
  );
  const path =
    declared.find((found) => found && !/\.pdf$/i.test(found)) ??
    shortest(zip.paths.filter((name) => /\.opf$/i.test(name)));
  if (!path) throw new RefusedError(container ? 'damaged' : 'unsupported');
  return { root, path };
}

export async function openContainer(file: BookFile): Promise<Container> {
  const zip = await openZip(file);
  const { root, path: packagePath } = await findPackage(zip);
  const find = (path: string) => zip.find(path) ?? zip.find(root + path);
  const text = async (path: string) => decodeText(await zip.read(path));
  const optionalXml = async (path: string | null | undefined): Promise<ParentNode | undefined> =>
    path ? text(path).then(parseXml, unlessDamaged) : undefined;

  const book = new Package(parseXml(await text(packagePath)), packagePath, zip);
  const deobfuscate = readEncryption(
    await optionalXml(find('META-INF/encryption.xml')),
    find,
    book.identifiers(),
  );
  const displayOptions = named(
    await optionalXml(find('META-INF/com.apple.ibooks.display-options.xml')),
    'option',
  );
  const layout = book.layout(
    displayOptions.some(
      (option) => attribute(option, 'name') === 'fixed-layout' && textOf(option) === 'true',
    ),
  );
  if (layout.spine.length === 0) throw new RefusedError('damaged');

  const navPath = book.manifest.find((item) => item.properties.includes('nav'))?.path ?? '';
  const ncxPath =
    book.manifest.find((item) => item.type.includes('dtbncx') || item.path?.endsWith('.ncx'))?.path ?? '';
  const nav = await optionalXml(navPath);
  let contents = nav ? readNav(nav, navPath) : [];
  const ncx = contents.length === 0 && (await optionalXml(ncxPath));
  if (ncx) contents = readNcx(ncx, ncxPath);
  const exact = (link: Link): Link => ({ ...link, path: find(link.path) ?? link.path });
  const landmarks = (types: string[]): Link[] =>
    [
      ...(nav ? readLandmarks(nav, navPath, types) : []),
      ...readLandmarks(book.document, packagePath, types),
    ].map(exact);
  const notes = [...landmarks(NOTES), ...closingNotes(contents).map(exact)];

  /** The picture that the guide names as the cover, or the one on the page that it names. */
  async function coverOfGuide(): Promise<string | null> {
    const [page] = readLandmarks(book.document, packagePath, ['cover']).map(exact);
    if (!page) return null;
    if (IMAGE_NAME.test(page.path)) return find(page.path);
    const [picture] = named(await optionalXml(page.path), 'img', 'image');
    const href = attribute(picture, 'src') || attribute(picture, 'href');
    return href ? find(resolveLink(href, page.path)?.path ?? '') : null;
  }

  const types = new Map(book.manifest.map((item) => [item.path, item.type]));
  const fallbacks = book.imageFallbacks();
  async function blob(wanted: string): Promise<Blob | null> {
    const path = fallbacks.get(find(wanted))?.path ?? find(wanted);
    const bytes = path && (await zip.read(path).catch(unlessDamaged));
    if (!bytes) return null;
    await deobfuscate(path, bytes);
    // Browsers tell every other kind of picture by its bytes.
    return new Blob([bytes], { type: /\.svg$/i.test(path) ? 'image/svg+xml' : types.get(path) });
  }

  /** An SVG that is drawn as a picture loads nothing, so what it shows of the book's files has to be inside it. */
  async function selfContained(path: string): Promise<Blob | null> {
    if (!/\.svg$/i.test(path)) return blob(path);
    let markup = (await text(path).catch(unlessDamaged)) ?? '';
    for (const [reference, href = ''] of markup.matchAll(/href="([^"#]+\.(?:jpe?g|png|gif|webp))"/gi)) {
      const picture = await blob(resolveLink(href, path)?.path ?? '');
      if (picture)
        markup = markup.replace(reference, `href="${new FileReaderSync().readAsDataURL(picture)}"`);
    }
    return new Blob([markup.replace(/^<\?xml.*?\?>/, '')], { type: 'image/svg+xml' });
  }

  const sourceOf = async (item: SpineItem) => (item.kind === 'image' ? pictureMarkup(item) : text(item.path));

  return {
    ...sectionsFrom(sourceOf),
    outline: () => ({
      ...layout,
      notes,
      textStart: landmarks(['bodymatter', 'text', 'start'])[0],
      contents: contents.map((entry) => ({ ...entry, link: entry.link && exact(entry.link) })),
    }),
    async facts() {
      const backMatter = [...landmarks(BACK_MATTER), ...notes];
      const measures: Measure[] = [];
      for (const item of layout.spine) {
        const isCounted = !item.fixed && item.kind === 'document';
        const bytes = await zip.read(item.path);
        measures.push(isCounted ? measure(readSection(item, decodeText(bytes))) : FIXED_PAGE);
      }
      const sectionLengths = measures.map(({ characters }) => characters);
      return {
        ...book.describe(),
        language: layout.language,
        identifiers: [...new Set(book.identifiers().filter(Boolean))],
        sectionLengths,
        totalPages: (firstPages(sectionLengths).at(-1) ?? 1) - 1,
        mainEndPage: findMainEnd(layout.spine, measures, backMatter),
      };
    },
    async cover() {
      const path =
        book.declaredCover()?.path ??
        shortest(zip.paths.filter((name) => IMAGE_NAME.test(name) && COVER_NAME.test(name))) ??
        (await coverOfGuide());
      return path && !book.isGeneratedCover(path) ? selfContained(path) : null;
    },
    stylesheet: async (path) => (find(path) ? text(find(path) ?? path) : null),
    blob: (path) => selfContained(find(path) ?? path),
  };
}

declare class FileReaderSync {
  readAsDataURL(blob: Blob): string;
}
