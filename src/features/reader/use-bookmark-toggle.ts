import { newId } from '@/platform/ids';
import { useSave } from '../live';
import type { Reading } from './reading';

export function useBookmarkToggle(bookId: string, reading: Reading): () => void {
  const save = useSave();
  return () => {
    const { place } = reading.state.getState();
    if (!place) return;
    void save(async (writer) => {
      for (const id of place.bookmarks) await writer.remove('bookmark', id);
      if (place.bookmarks.length > 0) return;
      const { locator, page, lastLines: text } = place;
      await writer.put('bookmark', newId(), {
        bookId,
        locator,
        page,
        text,
        chapter: place.chapter?.title ?? '',
        createdAt: Date.now(),
      });
    });
  };
}
