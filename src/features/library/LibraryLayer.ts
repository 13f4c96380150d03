import { useEffect } from 'react';
import { indexBooks } from '@/data/library/book-index';
import { useStore } from '../live';
import { useIndex } from '../use-index';
import { keepDetailsRead } from './read-details';

const INDEXED_TABLES = ['book', 'bookIndex'] as const;

export function LibraryLayer(): null {
  const store = useStore();
  useIndex(indexBooks, INDEXED_TABLES);
  useEffect(() => keepDetailsRead(store), [store]);
  return null;
}
