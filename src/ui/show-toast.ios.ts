import { alert, toast } from 'burnt';
import type { Toast } from './show-toast';

/** About as much as the one line of a toast holds. */
const LINE_CHARS = 32;

/** Longer words go into burnt's alert, which wraps them and also passes by itself. */
export function showToast(options: Toast): void {
  const fits = Math.max(options.title.length, options.message?.length ?? 0) <= LINE_CHARS;
  void (fits ? toast : alert)(options);
}
