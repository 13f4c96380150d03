import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactNode } from 'react';
import type { Book } from '@/data/library/books';
import { readAgain, resumeReading } from '@/data/reading/readings';
import type { Writer } from '@/data/writer';
import { kindOf } from '@/domain/book';
import { useTranslation } from '@/i18n';
import { Button, Card, Text } from '@/ui';
import { PageReachedSheet } from '../focus';
import { ReplaceFileRow } from '../importing';
import { useSave } from '../live';
import { openListed } from '../open-listed';

/** The ways to read a book, under its cover. */
export function BookActions({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const [askingPage, setAskingPage] = useState(false);
  const openAfter = async (work: (writer: Writer) => Promise<unknown>) =>
    (await save(work)) && openListed(book);

  if (kindOf(book) === 'none')
    return (
      <>
        <Text variant="small" tone="quiet" centred>
          {t('library.detail.noFile')}
        </Text>
        <Card>
          <ReplaceFileRow book={book} />
        </Card>
      </>
    );
  return (
    <>
      {book.status === 'setAside' ? (
        <Button
          kind="primary"
          glyph={BookOpen}
          label={t('library.resume')}
          onPress={() => openAfter((writer) => resumeReading(writer, book.id, 'setAside'))}
        />
      ) : (
        <Button kind="primary" glyph={BookOpen} label={t('library.read')} onPress={() => openListed(book)} />
      )}
      {kindOf(book) === 'paper' && !book.reading?.outcome && (
        <Button label={t('focus.paper.update')} onPress={() => setAskingPage(true)} />
      )}
      {askingPage && <PageReachedSheet book={book} onClose={() => setAskingPage(false)} />}
      {book.reading?.outcome && (
        <Button
          label={t(book.status === 'finished' ? 'library.readAgain' : 'library.startOver')}
          onPress={() => openAfter((writer) => readAgain(writer, book.id, Date.now()))}
        />
      )}
    </>
  );
}
