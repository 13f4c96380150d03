const ADDED = 'Added on Monday, March 3, 2025 9:14:09 PM';

/** A Kindle's "My Clippings.txt". An entry is `[heading, what and where, text, when?]`. */
export const makeClippings = (entries) =>
  entries
    .map(
      ([heading, what, text, when = ADDED]) =>
        `\ufeff${heading}\n- ${what} | ${when}\n\n${text}\n==========\n`,
    )
    .join('')
    .replaceAll('\n', '\r\n');
