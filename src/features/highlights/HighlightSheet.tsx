import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { getHighlight, type Highlight } from '@/data/highlights/highlights';
import { setNote } from '@/data/highlights/notes';
import { MAX_NOTE_CHARS } from '@/domain/limits';
import { useTranslation } from '@/i18n';
import { Button, Confirm, Sheet, Text, TextField } from '@/ui';
import { useLive, useSave } from '../live';
import { Swatches, useLabelName } from './labels';
import { PassageActions } from './PassageActions';

/** A note is saved while it is typed, so that a kill takes at most a moment's typing. */
const AUTOSAVE_MS = 400;

interface HighlightSheetProps {
  id: string;
  /** Puts the cursor in the note. */
  writing?: boolean;
  onClose(): void;
}

export function HighlightSheet({ id, ...props }: HighlightSheetProps): ReactNode {
  const highlight = useLive(getHighlight, id);
  return highlight && <Editor highlight={highlight} {...props} />;
}

function Editor({
  highlight,
  writing,
  onClose,
}: Omit<HighlightSheetProps, 'id'> & { highlight: Highlight }): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const nameOf = useLabelName();
  const { id } = highlight;
  const [typed, setTyped] = useState<string | null>(null);
  const [deleting, setDeleting] = useState(false);
  /** The stored note that the typing started from. */
  const base = useRef(highlight.note);
  const note = typed ?? highlight.note;
  const tooLong = note.length > Math.max(MAX_NOTE_CHARS, highlight.note.length);

  const store = async () =>
    typed === null ||
    (!tooLong && save(async (writer) => (base.current = await setNote(writer, id, typed, base.current))));
  useEffect(() => {
    const timer = setTimeout(store, AUTOSAVE_MS);
    return () => clearTimeout(timer);
  });
  const close = async () => (await store()) && onClose();
  const remove = async () => (await save((writer) => writer.remove('highlight', id))) && onClose();

  return (
    <Sheet
      title={nameOf(highlight.labelId)}
      onClose={close}
      footer={<Button kind="primary" label={t('common.done')} onPress={close} />}
    >
      <Text variant="quote" numberOfLines={4}>
        {highlight.text}
      </Text>
      <Swatches
        chosen={highlight.labelId}
        onChoose={(labelId) => save((writer) => writer.update('highlight', id, { labelId }))}
      />
      <TextField
        label={t('highlights.note')}
        multiline
        autoFocus={writing}
        value={note}
        onChangeText={(text) => {
          if (typed === null) base.current = highlight.note;
          setTyped(text);
        }}
        error={tooLong ? t('highlights.noteTooLong', { max: MAX_NOTE_CHARS }) : null}
      />
      <PassageActions
        text={highlight.text}
        bookId={highlight.bookId}
        first={{ glyph: Trash, label: t('common.delete'), act: () => (note ? setDeleting(true) : remove()) }}
        onDone={close}
      />
      {deleting && (
        <Confirm
          title={t('highlights.delete.title')}
          message={t('highlights.delete.body')}
          action={t('common.delete')}
          onConfirm={remove}
          onCancel={() => setDeleting(false)}
        />
      )}
    </Sheet>
  );
}
