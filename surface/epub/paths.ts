const ROOT = 'https://book.invalid/';

export const isExternal = (href: string): boolean => /^\s*([a-z][a-z\d+.-]*:|\/\/)/i.test(href);

/** Undoes percent-encoding, and leaves a bare % as it is. */
function decode(text: string): string {
  return text.replace(/(%[\da-f]{2})+/gi, (run) =>
    new TextDecoder().decode(Uint8Array.from(run.slice(1).split('%'), (hex) => parseInt(hex, 16))),
  );
}

export interface Link {
  path: string;
  fragment: string;
}

/** Where a reference in the file `base` leads. It can't leave the book. Null for a URL outside the book. */
export function resolveLink(href: string, base: string): Link | null {
  if (isExternal(href)) return null;
  try {
    const url = new URL(href, ROOT + base.split('/').map(encodeURIComponent).join('/'));
    return url.href.startsWith(ROOT)
      ? { path: decode(url.pathname.slice(1)), fragment: decode(url.hash.slice(1)) }
      : null;
  } catch {
    // What is no URL leads nowhere.
    return null;
  }
}

/** Names that differ only in ways that some file systems ignore have the same key. */
export const pathKey = (path: string): string =>
  decode(path)
    .replaceAll('\\', '/')
    .replace(/^\.?\/+/, '')
    .replace(/\/+/g, '/')
    .normalize()
    .toLowerCase();
