import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore as useStateOf } from 'zustand';
import type { Target } from '@protocol';
import type { Book } from '@/data/library/books';
import { getBookmarks } from '@/data/reading/bookmarks';
import { useTranslation } from '@/i18n';
import { GUTTER, Segmented, Sheet, space } from '@/ui';
import { HighlightList } from '../../highlights';
import { useLive } from '../../live';
import type { Reading } from '../reading';
import { Chapters } from './Chapters';
import { GoToPage } from './GoToPage';
import { Places } from './Places';

const LISTS = ['title', 'bookmarks', 'highlights', 'recent'] as const;

interface ContentsSheetProps {
  book: Book;
  reading: Reading;
  onClose(): void;
}

/** Every way to a place in the book: chapters, bookmarks, highlights, the places that were left, and page numbers. */
export function ContentsSheet({ book, reading, onClose }: ContentsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LISTS)[number]>('title');
  const { recent, pageLabels: labels } = useStateOf(reading.state);
  const bookmarks = useLive(getBookmarks, book.id);
  function go(target: Target): void {
    onClose();
    void reading.jump(target);
  }
  function visit(locator: string): void {
    onClose();
    void reading.look(locator);
  }

  return (
    <Sheet
      title={book.title}
      scrolls={false}
      onClose={onClose}
      footer={<GoToPage totalPages={book.totalPages} labels={labels} go={go} />}
    >
      <View style={styles.switch}>
        <Segmented
          label={t('reader.contents.title')}
          value={list}
          onChange={setList}
          options={LISTS.map((value) => ({ value, label: t(`reader.contents.${value}`) }))}
        />
      </View>
      <View style={styles.list}>
        {list === 'title' && <Chapters reading={reading} go={go} />}
        {list === 'bookmarks' && (
          <Places places={bookmarks} labels={labels} empty={t('reader.contents.noBookmarks')} go={go} />
        )}
        {list === 'highlights' && <HighlightList bookId={book.id} onOpen={visit} />}
        {list === 'recent' && (
          <Places places={recent} labels={labels} empty={t('reader.contents.noRecent')} go={go} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  switch: { paddingHorizontal: GUTTER, paddingBottom: space.s },
});
