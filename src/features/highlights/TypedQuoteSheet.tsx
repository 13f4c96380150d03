import { useState, type ReactNode } from 'react';
import { addTypedQuote } from '@/data/highlights/highlights';
import type { LabelId } from '@/domain/labels';
import { MAX_NOTE_CHARS } from '@/domain/limits';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/ids';
import { TextField } from '@/ui';
import { FormSheet, wholeNumberUpTo } from '../FormSheet';
import { useSave } from '../live';
import { Swatches } from './labels';

interface TypedQuoteSheetProps {
  bookId: string;
  lastPage: number;
  onClose(): void;
}

/** Takes down a passage of a book that has no file. */
export function TypedQuoteSheet({ bookId, lastPage, onClose }: TypedQuoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const [id] = useState(newId);
  const [text, setText] = useState('');
  const [typedPage, setTypedPage] = useState('');
  const [note, setNote] = useState('');
  const [labelId, setLabelId] = useState<LabelId>('yellow');
  const [tried, setTried] = useState(false);
  const page = wholeNumberUpTo(typedPage, lastPage);
  const lengthError = (typed: string) =>
    typed.length > MAX_NOTE_CHARS ? t('highlights.noteTooLong', { max: MAX_NOTE_CHARS }) : null;
  const errors = {
    text: text.trim() ? lengthError(text) : t('highlights.typed.needsWords'),
    page: typedPage.trim() && !page ? t('library.paper.pageRule', { max: lastPage }) : null,
    note: lengthError(note),
  };

  async function submit(): Promise<void> {
    setTried(true);
    if (Object.values(errors).some(Boolean)) return;
    const quote = { bookId, text: text.trim(), note: note.trim(), page, labelId };
    if (await save((writer) => addTypedQuote(writer, id, quote, Date.now()))) onClose();
  }

  return (
    <FormSheet
      title={t('highlights.typed.title')}
      changed={Boolean(text || note)}
      onSave={submit}
      onClose={onClose}
    >
      <TextField
        label={t('highlights.typed.words')}
        multiline
        autoFocus
        value={text}
        onChangeText={setText}
        error={tried ? errors.text : null}
      />
      <TextField
        label={t('highlights.typed.page')}
        inputMode="numeric"
        value={typedPage}
        onChangeText={setTypedPage}
        onSubmitEditing={submit}
        error={errors.page}
      />
      <Swatches chosen={labelId} onChoose={setLabelId} />
      <TextField
        label={t('highlights.note')}
        multiline
        value={note}
        onChangeText={setNote}
        error={errors.note}
      />
    </FormSheet>
  );
}
