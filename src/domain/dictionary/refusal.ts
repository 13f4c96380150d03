export const MAX_DICTIONARY_MEGABYTES = 300;

export type Reason = 'notADictionary' | 'incomplete' | 'damaged' | 'tooLarge' | 'packed';

/** Files that can't be added as a dictionary. `file` names the one that is at fault, or missing. */
export class DictionaryRefusal extends Error {
  override name = 'DictionaryRefusal';

  constructor(
    readonly reason: Reason,
    readonly file: string,
    options?: ErrorOptions,
  ) {
    super(`${file}: ${reason}`, options);
  }
}

export function checkSize(bytes: number, file: string): void {
  if (bytes > MAX_DICTIONARY_MEGABYTES * 1024 * 1024) throw new DictionaryRefusal('tooLarge', file);
}

/** Runs a parser, and takes whatever it throws as a sign that the file is damaged. */
export function parsing<Result>(file: string, parse: () => Result): Result {
  try {
    return parse();
  } catch (cause) {
    throw cause instanceof DictionaryRefusal ? cause : new DictionaryRefusal('damaged', file, { cause });
  }
}
