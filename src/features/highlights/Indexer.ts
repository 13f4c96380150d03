import { useEffect } from 'react';
import { indexHighlights } from '@/data/highlights/highlights';
import { useStore } from '../live';

/** Keeps the search index in step with the highlights, a batch at a time, whether they changed here or by sync. */
export function Indexer(): null {
  const store = useStore();
  useEffect(() => {
    const index = () => void store.write(indexHighlights).catch(console.error);
    index();
    // A batch touches the index, which calls for the next.
    return store.subscribe(
      ({ tables }) => (tables.has('highlight') || tables.has('highlightSearch')) && index(),
    );
  }, [store]);
  return null;
}
