import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { getBook } from '@/data/library/books';
import { readAgain } from '@/data/reading/readings';
import { useTranslation } from '@/i18n';
import { BookHeading, Button, Card, EmptyState, IconButton, Screen } from '@/ui';
import { BookTypeface } from '../appearance';
import type { ScreenProps } from '../feature';
import { BookHighlights } from '../highlights';
import { useLive, useSave } from '../live';
import { navigation, openBook } from '../routes';
import { BookFigures } from './BookFigures';
import { CorrectionSheet } from './CorrectionSheet';
import { DeleteRow } from './DeleteRow';
import { Shelving } from './Shelving';

export function BookScreen({
  route: {
    params: { bookId },
  },
}: ScreenProps<'Book'>): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const book = useLive(getBook, bookId);
  const [correcting, setCorrecting] = useState(false);
  const reread = async () =>
    (await save((writer) => readAgain(writer, bookId, Date.now()))) && openBook(bookId);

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
            <Button
              kind="primary"
              glyph={BookOpen}
              label={t('library.read')}
              onPress={() => openBook(bookId)}
            />
            {book.status === 'finished' && <Button label={t('library.readAgain')} onPress={reread} />}
          </BookHeading>
          <BookFigures book={book} />
          <Shelving books={[book]} title={t('library.shelves.title')} />
          <BookHighlights bookId={bookId} />
          {book.edition?.format === 'epub' && <BookTypeface bookId={bookId} />}
          <Card>
            <DeleteRow bookIds={[bookId]} onDeleted={() => navigation.goBack()} />
          </Card>
          {correcting && <CorrectionSheet book={book} onClose={() => setCorrecting(false)} />}
        </>
      )}
    </Screen>
  );
}
