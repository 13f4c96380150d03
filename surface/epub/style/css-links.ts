/** The first pass over a book's CSS, token by token: what the browser's own parser would drop or resolve wrongly. */
import { tokenize, TokenType, type CSSToken } from '@csstools/css-tokenizer';
import { resolveLink } from '../paths';

/** A file of the book, in CSS that has left the file it came from. */
export const BOOK_URL = /(?<=url\("?)book:([\w%.~*!-]*)/g;

const MAX_IMPORT_DEPTH = 4;
const RENAMED: Record<string, string> = {
  '-epub-text-combine': 'text-combine-upright',
  '-epub-text-combine-horizontal': 'text-combine-upright',
  '-epub-fullwidth': 'full-width',
};

export interface Sheet {
  css: string;
  media: string;
}

function bookUrl(href: string, base: string): string {
  if (/^(data:|#)/i.test(href)) return `url("${href.replace(/["\\\n]/g, encodeURIComponent)}")`;
  const path = resolveLink(href, base)?.path;
  if (!path) return 'url("data:,")';
  return `url("book:${encodeURIComponent(path).replace(/['()]/g, (sign) => `%${sign.charCodeAt(0).toString(16)}`)}")`;
}

/** The URL that begins at a token, and the index of its last token. */
function urlAt(tokens: CSSToken[], index: number): { href: string; end: number } | null {
  const token = tokens[index];
  if (token?.[0] === TokenType.URL) return { href: token[4].value, end: index };
  if (token?.[0] !== TokenType.Function || token[4].value.toLowerCase() !== 'url') return null;
  let href = '';
  let end = index;
  for (let next; (next = tokens[end]) && next[0] !== TokenType.CloseParen; end++)
    if (next[0] === TokenType.String) href = next[4].value;
  return { href, end };
}

function readImport(rule: CSSToken[]): { href: string; media: string } {
  const start = rule.findIndex(([type]) => type !== TokenType.Whitespace);
  const first = rule[start];
  const { href = '', end = start } =
    urlAt(rule, start) ?? (first?.[0] === TokenType.String ? { href: first[4].value } : {});
  const media = rule.slice(end + 1).map(([, text]) => text);
  return { href, media: media.join('').trim() };
}

/**
 * Points every URL at the book's root, drops those that lead outside, gives prefixed properties their names of
 * today, and takes the imports out.
 */
export function anchorCss(
  source: string,
  base: string,
): { css: string; imports: { href: string; media: string }[] } {
  const tokens = tokenize({ css: source }).filter(([type]) => type !== TokenType.Comment);
  const imports = [];
  let css = '';
  let property = '';
  for (let index = 0, token; (token = tokens[index]); index++) {
    const url = urlAt(tokens, index);
    const keyword = token[0] === TokenType.AtKeyword ? token[4].value.toLowerCase() : '';
    if (['import', 'namespace', 'charset'].includes(keyword)) {
      const start = index;
      while (tokens[index] && tokens[index]?.[0] !== TokenType.Semicolon) index++;
      const rule = tokens.slice(start, index + 1);
      if (keyword === 'import') imports.push(readImport(rule.slice(1, -1)));
      if (keyword === 'namespace') css += rule.map(([, text]) => text).join('');
    } else if (url) {
      css += bookUrl(url.href, base);
      index = url.end;
    } else if (token[0] === TokenType.Ident) {
      const name = token[4].value.toLowerCase();
      if (property === 'text-combine-upright' && name === 'horizontal') css += 'all';
      // `all: initial` would undo the reader's typeface and colours.
      else if (name === 'all' && tokens[index + 1]?.[0] === TokenType.Colon) css += 'dropped';
      else if (name.startsWith('-epub-')) css += property = RENAMED[name] ?? name.slice('-epub-'.length);
      else css += property = token[1];
    } else css += token[1];
  }
  return { css, imports };
}

/** A stylesheet, after those that it imports. */
export async function withImports(
  sheet: Sheet,
  base: string,
  read: (path: string) => Promise<string>,
  depth = 0,
): Promise<Sheet[]> {
  const { css, imports } = anchorCss(sheet.css, base);
  const imported = (depth < MAX_IMPORT_DEPTH ? imports : []).map(async ({ href, media }) => {
    const path = resolveLink(href, base)?.path;
    return path
      ? withImports({ css: await read(path), media: media || sheet.media }, path, read, depth + 1)
      : [];
  });
  return [...(await Promise.all(imported)).flat(), { css, media: sheet.media }];
}
