import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { getBook } from '@/data/library/books';
import { kindOf } from '@/domain/book';
import { useTranslation } from '@/i18n';
import { BookHeading, Card, EmptyState, IconButton, Screen } from '@/ui';
import { BookTypeface } from '../appearance';
import type { ScreenProps } from '../feature';
import { BookHighlights } from '../highlights';
import { ReplaceFileRow } from '../importing';
import { useLive } from '../live';
import { navigation } from '../routes';
import { BookAbout } from './BookAbout';
import { BookActions } from './BookActions';
import { BookFigures } from './BookFigures';
import { CorrectionSheet } from './CorrectionSheet';
import { CoverRows } from './CoverRows';
import { DeleteRow } from './DeleteRow';
import { Shelving } from './Shelving';

export function BookScreen({
  route: {
    params: { bookId },
  },
}: ScreenProps<'Book'>): ReactNode {
  const { t } = useTranslation();
  const book = useLive(getBook, bookId);
  const [correcting, setCorrecting] = useState(false);

  return (
    <Screen
      title={t('library.detail.title')}
      actions={
        book && (
          <IconButton glyph={Pencil} label={t('library.detail.edit')} onPress={() => setCorrecting(true)} />
        )
      }
    >
      {book === null && (
        <EmptyState glyph={BookOpen} title={t('library.detail.gone')} message={t('library.hints.all')} />
      )}
      {book && (
        <>
          <BookHeading book={book}>
            <BookActions book={book} />
          </BookHeading>
          {kindOf(book) !== 'none' && <BookFigures book={book} />}
          <BookAbout book={book} />
          <Shelving books={[book]} title={t('library.shelves.title')} />
          <BookHighlights book={book} />
          {book.edition?.format === 'epub' && <BookTypeface bookId={book.id} />}
          <Card>
            <CoverRows book={book} />
            {kindOf(book) !== 'none' && <ReplaceFileRow book={book} />}
            <DeleteRow bookIds={[book.id]} onDeleted={() => navigation.goBack()} />
          </Card>
          {correcting && <CorrectionSheet book={book} onClose={() => setCorrecting(false)} />}
        </>
      )}
    </Screen>
  );
}
