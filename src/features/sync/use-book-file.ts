import { useEffect, useState } from 'react';
import type { Edition } from '@/data/library/books';
import { bookPath } from '@/domain/book-files';
import { files } from '@/platform/files';
import { useSync } from './state';

type BookFile =
  | { state: 'looking' }
  | { state: 'here'; url: string }
  | { state: 'fetching'; share: number }
  | { state: 'missing'; retry(): void };

/** A book's file, fetched from the reader's cloud if it is not on this device. */
export function useBookFile({ id, format, fileBytes }: Edition): BookFile {
  const runner = useSync((state) => state.runner);
  const [file, setFile] = useState<BookFile>({ state: 'looking' });

  useEffect(() => {
    let wanted = true;
    const show = (next: BookFile) => wanted && setFile(next);
    async function look(): Promise<void> {
      const path = bookPath({ id, format });
      let url = await files.url(path);
      if (!url && runner) {
        show({ state: 'fetching', share: 0 });
        await runner.files
          .fetch({ id, format }, (bytes) => show({ state: 'fetching', share: bytes / fileBytes }))
          .catch(console.warn);
        url = await files.url(path);
      }
      if (url) show({ state: 'here', url });
      else if (runner !== undefined) show({ state: 'missing', retry: () => void look() });
    }
    void look();
    return () => void (wanted = false);
  }, [id, format, fileBytes, runner]);
  return file;
}
