import type { BookWithFile } from '@/data/library/books';
import { addBookmark } from '@/data/reading/bookmarks';
import { newId } from '@/platform/ids';
import { useSave } from '../live';
import type { Reading } from './reading';
import { screenOf } from './sitting';

export function useBookmarkToggle(book: BookWithFile, reading: Reading): () => void {
  const save = useSave();
  return () => {
    const { place } = reading.state.getState();
    if (!place) return;
    void save(async (writer) => {
      for (const id of place.bookmarks) await writer.remove('bookmark', id);
      if (place.bookmarks.length > 0) return;
      await addBookmark(writer, newId(), book.id, screenOf(book.edition.id, place), Date.now());
    });
  };
}
