import { indexBooks } from '@/data/library/book-index';
import { useIndex } from '../use-index';

const INDEXED_TABLES = ['book', 'bookIndex'] as const;

export function LibraryLayer(): null {
  useIndex(indexBooks, INDEXED_TABLES);
  return null;
}
