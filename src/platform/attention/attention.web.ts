import { SECOND_MS } from '@/domain/duration';

export const isAttended = (): boolean => !document.hidden && document.hasFocus();

export function watchAttention(report: (attended: boolean) => void): () => void {
  let last = true;
  const check = () => {
    const attended = isAttended();
    if (attended !== last) report((last = attended));
  };
  // While a book's frame has the focus, no event tells this window that it has gone elsewhere.
  const timer = setInterval(check, SECOND_MS);
  const watching = new AbortController();
  document.addEventListener('visibilitychange', check, { signal: watching.signal });
  addEventListener('focus', check, { signal: watching.signal });
  // Some browsers say that the focus is gone while it is only passing to a book's frame.
  addEventListener('blur', () => setTimeout(check), { signal: watching.signal });
  return () => {
    clearInterval(timer);
    watching.abort();
  };
}
