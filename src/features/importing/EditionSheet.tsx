import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Button, Card, Row, Sheet, Text } from '@/ui';
import type { EditionQuestion, OpenQuestion } from './questions';

interface EditionSheetProps {
  question: EditionQuestion & OpenQuestion;
  /** This question and the others of its kind that wait behind it. */
  waiting: OpenQuestion[];
}

/** Asks whether a file takes the place of a book's edition. */
export function EditionSheet({ question, waiting }: EditionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { book, file, fileName, looksAlike, heldBy, answer } = question;
  const action = book.edition ? 'replace' : 'add';
  const ifAlike = book.edition ? 'alike' : 'firstFile';
  const likeness = looksAlike ? ifAlike : 'unlike';
  const outcome = book.edition ? 'carriesOver' : 'findsPlaces';
  const pages = (count: number) => (count > 0 ? t('importing.edition.pages', { count }) : undefined);
  return (
    <Sheet
      testID="edition-question"
      title={t(`importing.edition.${heldBy === undefined ? likeness : 'held'}`)}
      onClose={() => answer(null)}
      footer={
        <>
          <Button
            kind="primary"
            label={t(`importing.edition.${action}`)}
            onPress={() => answer({ editionOf: book.id })}
          />
          <Button label={t('importing.edition.keepBoth')} onPress={() => answer({ editionOf: null })} />
          {waiting.length > 1 && (
            <Button
              kind="plain"
              label={t('importing.edition.keepAll', { count: waiting.length })}
              onPress={() => waiting.forEach((each) => each.answer({ editionOf: null }))}
            />
          )}
        </>
      }
    >
      <Card>
        <Row label={book.title} detail={t('importing.edition.inLibrary')} value={pages(book.totalPages)} />
        <Row label={heldBy ?? file.title} detail={fileName} value={pages(file.totalPages)} />
      </Card>
      <Text tone="quiet">{t(`importing.edition.${heldBy === undefined ? outcome : 'joins'}`)}</Text>
    </Sheet>
  );
}
