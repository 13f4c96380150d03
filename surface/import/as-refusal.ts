import type { Refusal } from '@protocol';
import { refusalOf } from '../refusal';

/** Only a refusal is the file's fault. Any other error is ours, and reaches the app as an error. */
export function asRefusal(error: unknown): { refusal: Refusal } {
  const refusal = refusalOf(error);
  if (!refusal) throw error;
  return { refusal };
}
