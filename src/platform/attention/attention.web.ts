import { SECOND_MS } from '@/domain/duration';

export function watchAttention(report: (attended: boolean) => void): () => void {
  let last = true;
  const check = () => {
    const attended = !document.hidden && document.hasFocus();
    if (attended !== last) report((last = attended));
  };
  // While a book's frame has the focus, no event tells this window that it has gone elsewhere.
  const timer = setInterval(check, SECOND_MS);
  document.addEventListener('visibilitychange', check);
  return () => {
    clearInterval(timer);
    document.removeEventListener('visibilitychange', check);
  };
}
