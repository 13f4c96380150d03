import { useState, type ReactNode } from 'react';
import type { Book } from '@/data/library/books';
import { useTranslation } from '@/i18n';
import { Button, Sheet, TextField } from '@/ui';
import { useSave } from '../live';

export function CorrectionSheet({ book, onClose }: { book: Book; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const [title, setTitle] = useState(book.title);
  const [author, setAuthor] = useState(book.author);
  const valid = title.trim() !== '';

  async function submit(): Promise<void> {
    if (
      valid &&
      (await save((writer) => writer.update('book', book.id, { title: title.trim(), author: author.trim() })))
    )
      onClose();
  }

  return (
    <Sheet
      title={t('library.detail.edit')}
      onClose={onClose}
      footer={<Button kind="primary" label={t('common.save')} onPress={submit} />}
    >
      <TextField
        label={t('library.sort.title')}
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={submit}
        error={valid ? null : t('library.detail.needsTitle')}
      />
      <TextField
        label={t('library.sort.author')}
        value={author}
        onChangeText={setAuthor}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
