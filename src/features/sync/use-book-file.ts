import { useEffect, useState } from 'react';
import type { Book } from '@/data/library/books';
import { bookPath } from '@/domain/book-files';
import { files } from '@/platform/files';

type BookFile =
  | { state: 'looking' }
  | { state: 'here'; url: string }
  | { state: 'fetching'; share: number }
  | { state: 'missing'; retry(): void };

export function useBookFile(book: Book): BookFile {
  const path = bookPath(book);
  const [file, setFile] = useState<BookFile>({ state: 'looking' });
  useEffect(() => {
    const look = (): void =>
      void files
        .url(path)
        .then((url) => setFile(url ? { state: 'here', url } : { state: 'missing', retry: look }));
    look();
  }, [path]);
  return file;
}
