/** A CBZ is a zip of pictures. Each becomes a fixed page. */
import { IMAGE_NAME } from '../epub/unpack/package';
import { attribute, decodeText, named, parseXml, textOf } from '../epub/unpack/xml';
import type { Zip } from '../epub/unpack/zip';
import { RefusedError } from '../refusal';
import { page, type ContentsLink, type Description, type EpubWriter } from './epub-writer';
import { mediaTypeOf } from './media-type';

const PAGE_STYLE = '<style>body { margin: 0 } img { display: block; width: 100%; height: 100% }</style>';
/** What comics carry beside their pages. */
const EXTRA = /(^|\/)(\.[^/]*|ComicInfo\.xml|Thumbs\.db|desktop\.ini|[^/]*\.(txt|nfo|sfv|json|acbf|url))$/i;

/** "page 10" comes after "page 9". */
const byNumbers = new Intl.Collator('en', { numeric: true }).compare;

/** The pages in order. None if the zip holds other things too, as a Word document does. */
export function comicPages({ paths }: Zip): string[] {
  const pages = paths.filter((path) => !EXTRA.test(path));
  return pages.every((path) => IMAGE_NAME.test(path) || /\.bmp$/i.test(path)) ? pages.sort(byNumbers) : [];
}

async function sizeOf(picture: Blob): Promise<{ width: number; height: number }> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(picture) });
  try {
    await new Promise((onload, reject) =>
      Object.assign(image, { onload, onerror: () => reject(new RefusedError('damaged')) }),
    );
    return { width: image.naturalWidth, height: image.naturalHeight };
  } finally {
    URL.revokeObjectURL(image.src);
  }
}

const folderOf = (path: string): string => path.split('/').at(-2) ?? '';

export async function convertComic(zip: Zip, writer: EpubWriter): Promise<Description> {
  const paths = comicPages(zip);
  const infoPath = zip.paths.find((path) => /ComicInfo\.xml$/i.test(path));
  const info = infoPath ? parseXml(decodeText(await zip.read(infoPath))) : undefined;
  const field = (name: string) => textOf(named(info, name)[0]);
  const bookmarks = new Map(
    named(info, 'page').map((mark) => [attribute(mark, 'image'), attribute(mark, 'bookmark')]),
  );

  const pictures: string[] = [];
  const contents: ContentsLink[] = [];
  for (const [index, path] of paths.entries()) {
    const bytes = await zip.read(path);
    const type = /\.svg$/i.test(path) ? 'image/svg+xml' : mediaTypeOf(bytes);
    const { width, height } = await sizeOf(new Blob([bytes], { type }));
    pictures.push(writer.addFile(bytes, type));
    const viewport = `<meta name="viewport" content="width=${width}, height=${height}"/>`;
    const href = writer.addChapter(page(`<img src="${pictures[index]}" alt=""/>`, viewport + PAGE_STYLE));
    const opensChapter = folderOf(path) !== folderOf(paths[index - 1] ?? '');
    const title = bookmarks.get(String(index)) || (opensChapter ? folderOf(path) : '');
    if (title) contents.push({ title, href, children: [] });
  }
  return {
    title: field('title') || [field('series'), field('number')].join(' ').trim(),
    authors: field('writer')
      .split(/\s*,\s*/)
      .filter(Boolean),
    language: field('languageiso'),
    summary: field('summary'),
    series: { name: field('series'), number: field('number') },
    cover: pictures[0],
    fixed: true,
    rightToLeft: field('manga') === 'YesAndRightToLeft',
    contents,
  };
}
