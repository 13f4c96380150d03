import { resolveLink } from './paths';

/** A file of the book, in CSS that has left the file it came from. */
export const BOOK_URL = /url\("book:([^"]*)"\)/g;

const URL_TOKEN = /url\(\s*(?:"([^"]*)"|'([^']*)'|([^)]*?))\s*\)/gi;
const IMPORT = /@import\s+(?:url\(\s*)?["']?([^"');]+)["']?\s*\)?([^;]*);/gi;
const MAX_IMPORT_DEPTH = 4;

/** Points every URL at the book's root, drops those that lead outside, and gives prefixed properties their names of today. */
export function anchorCss(css: string, base: string): string {
  return css
    .replace(URL_TOKEN, (token: string, double?: string, single?: string, bare?: string) => {
      const href = double ?? single ?? bare ?? '';
      if (/^(data:|#)/i.test(href)) return token;
      const link = resolveLink(href, base);
      return link ? `url("book:${encodeURIComponent(link.path)}")` : 'url("data:,")';
    })
    .replace(/-epub-text-combine(-horizontal)?\s*:\s*(horizontal|all)/gi, 'text-combine-upright: all')
    .replaceAll('-epub-fullwidth', 'full-width')
    .replace(/(?<![\w-])-epub-/g, '');
}

/** A stylesheet with its imports inside it. */
export async function flattenCss(
  source: string,
  base: string,
  read: (path: string) => Promise<string | null>,
  depth = 0,
): Promise<string> {
  const css = source.replace(/\/\*[^]*?\*\/|@(charset|namespace)[^;]*;/g, '');
  const imported: string[] = [];
  for (const [, href = '', media = ''] of depth < MAX_IMPORT_DEPTH ? css.matchAll(IMPORT) : []) {
    const path = resolveLink(href.trim(), base)?.path;
    const sheet = path ? await flattenCss((await read(path)) ?? '', path, read, depth + 1) : '';
    imported.push(media.trim() ? `@media ${media} { ${sheet} }` : sheet);
  }
  return [...imported, anchorCss(css.replace(IMPORT, ''), base)].join('\n');
}
