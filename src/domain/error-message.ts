const MAX_CHARS = 200;

/** An error's own words, short enough to show. */
export const messageOf = (error: unknown): string =>
  (error instanceof Error ? error.message || error.name : String(error)).slice(0, MAX_CHARS);
