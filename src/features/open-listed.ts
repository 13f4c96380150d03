import { kindOf } from '@/domain/book';
import { navigation, openBook } from './routes';

/** Opens a book's file, or a paper book's timer, or the details of a book that is neither. */
export function openListed(book: { id: string } & Parameters<typeof kindOf>[0]): void {
  const kind = kindOf(book);
  if (kind === 'file') openBook(book.id);
  else navigation.navigate(kind === 'paper' ? 'Paper' : 'Book', { bookId: book.id });
}
