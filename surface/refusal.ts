import type { Refusal } from '@protocol';

/** Thrown where a file can't be opened for a cause that the reader should be told. */
export class RefusedError extends Error {
  override name = 'RefusedError';

  constructor(
    readonly refusal: Refusal,
    options?: ErrorOptions,
  ) {
    super(refusal, options);
  }
}

/** Goes by the name, which is all that is left of the class after a worker or another script threw it. */
export function refusalOf(error: unknown): Refusal | null {
  return error instanceof Error && error.name === 'RefusedError' ? (error.message as Refusal) : null;
}
