import { useEffect, useState } from 'react';
import type { EventData } from '@protocol';
import { bookSurface } from '@/platform/surface';
import { useSurfaceEvent } from './use-surface-event';

/** A search has ended once its `share` is 1. `failed` is one that ended early, at a part that could not be read. */
export type Found = EventData<'searching'> & { failed?: boolean };

/** What the open book has of a query, growing while the search goes on. It may still be that of an earlier query. */
export function useSearch(query: string, limit: number): Found | undefined {
  const [found, setFound] = useState<Found>();
  // Asking for more hits searches from the start again, and what is shown must not go back meanwhile.
  useSurfaceEvent('searching', (next) => {
    if (next.query === query)
      setFound((last) => (last?.query === query && last.share > next.share ? last : next));
  });
  useEffect(() => {
    let wanted = true;
    const sofar = (last: Found | undefined) => (last?.query === query ? last : { query, hits: [], total: 0 });
    bookSurface.call('search', { query, limit }).then(
      (result) => wanted && setFound({ ...result, query, share: 1 }),
      () => wanted && setFound((last) => ({ ...sofar(last), share: 1, failed: true })),
    );
    return () => void (wanted = false);
  }, [query, limit]);
  // A search for nothing ends the one under way.
  useEffect(() => () => void bookSurface.call('search', { query: '', limit: 0 }), []);
  return found;
}
