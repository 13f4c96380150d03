import { useState, type ReactNode } from 'react';
import { addBookWithoutFile } from '@/data/library/adding';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/ids';
import { useSave } from '../live';
import { navigation } from '../routes';
import { detailsOf, formOf, type Form } from './book-form';
import { BookFormSheet } from './BookFormSheet';

export function PaperBookSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  // Made once, so that a second tap on Save adds no second book.
  const [bookId] = useState(newId);

  async function add(form: Form): Promise<void> {
    if (!(await save((writer) => addBookWithoutFile(writer, bookId, detailsOf(form), Date.now())))) return;
    onClose();
    navigation.navigate('Book', { bookId });
  }

  return (
    <BookFormSheet
      title={t('library.paper.add')}
      fields={['title', 'author', 'paperPages']}
      initial={formOf({})}
      needsPages
      onSave={add}
      onClose={onClose}
    />
  );
}
