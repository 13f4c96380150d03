import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { indexBooks } from '@/data/library/book-index';
import { useStore } from '../live';
import { useIndex } from '../use-index';
import { loadHome } from './home';
import { keepDetailsRead } from './read-details';

const INDEXED_TABLES = ['book'] as const;

/** Opening a book comes first. */
const CATCH_UP_MS = 700;

/** A covered screen is not kept current, and the tab would come back from a book with the card of the one before. */
function useCardKeptCurrent(): void {
  const store = useStore();
  const queries = useQueryClient();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = store.subscribe(({ tables }) => {
      if (!tables.has('book')) return;
      clearTimeout(timer);
      timer = setTimeout(() => loadHome(store, queries), CATCH_UP_MS);
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [store, queries]);
}

export function LibraryLayer(): null {
  const store = useStore();
  useIndex(indexBooks, INDEXED_TABLES);
  useEffect(() => keepDetailsRead(store), [store]);
  useCardKeptCurrent();
  return null;
}
