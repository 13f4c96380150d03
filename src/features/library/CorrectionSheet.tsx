import type { ReactNode } from 'react';
import type { Book } from '@/data/library/books';
import { kindOf } from '@/domain/book';
import { useTranslation } from '@/i18n';
import { useSave } from '../live';
import { changesOf, FORM_FIELDS, formOf } from './book-form';
import { BookFormSheet } from './BookFormSheet';

export function CorrectionSheet({ book, onClose }: { book: Book; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  return (
    <BookFormSheet
      title={t('library.detail.edit')}
      fields={FORM_FIELDS.filter((field) => field !== 'paperPages' || !book.edition)}
      initial={formOf(book)}
      needsPages={kindOf(book) === 'paper'}
      onSave={async (form, initial) =>
        // Every changed field is stamped, so that emptying one is a correction too.
        (await save((writer) => writer.updateTogether('book', book.id, changesOf(form, initial)))) &&
        onClose()
      }
      onClose={onClose}
    />
  );
}
