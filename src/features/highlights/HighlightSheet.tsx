import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { getHighlight, type Highlight } from '@/data/highlights/highlights';
import { MAX_NOTE_CHARS } from '@/domain/limits';
import { useTranslation } from '@/i18n';
import { Button, Sheet, Text, TextField } from '@/ui';
import { DefinitionSheet, KeptWord } from '../dictionary';
import { reportFailedSave, useLive, useSave, useStore } from '../live';
import { Swatches, useLabelName } from './labels';
import { isTooLong, saveNotes, typeNote, useNoteDrafts } from './note-drafts';
import { PassageActions } from './PassageActions';
import { offerUndo } from './UndoBanner';

interface HighlightSheetProps {
  id: string;
  /** Puts the cursor in the note. */
  writing?: boolean;
  onClose(): void;
}

export function HighlightSheet({ id, ...props }: HighlightSheetProps): ReactNode {
  const highlight = useLive(getHighlight, id);
  return highlight && <Editor key={id} highlight={highlight} {...props} />;
}

function Editor({
  highlight,
  writing,
  onClose,
}: Omit<HighlightSheetProps, 'id'> & { highlight: Highlight }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const save = useSave();
  const nameOf = useLabelName();
  const { id } = highlight;
  const draft = useNoteDrafts((drafts) => drafts[id]);
  const [typed, setTyped] = useState(draft?.typed);
  const [lookingUp, setLookingUp] = useState(false);
  const note = typed ?? highlight.note;
  const problem =
    draft && isTooLong(draft)
      ? t('highlights.noteTooLong', { max: MAX_NOTE_CHARS })
      : draft?.held && t('highlights.noteHeld');

  async function close(): Promise<void> {
    const failure = await saveNotes(store);
    onClose();
    if (failure) reportFailedSave(failure);
  }
  async function remove(): Promise<void> {
    // What was typed last is part of what Undo brings back.
    await saveNotes(store);
    if (!(await save((writer) => writer.remove('highlight', id)))) return;
    onClose();
    offerUndo(highlight);
  }

  return (
    <Sheet
      title={nameOf(highlight.labelId)}
      onClose={close}
      footer={<Button kind="primary" label={t('common.done')} onPress={close} />}
    >
      {highlight.meaning !== '' && <KeptWord quote={highlight} meaning={highlight.meaning} />}
      {highlight.text !== '' && !highlight.meaning && (
        <Text variant="quote" selectable numberOfLines={highlight.locator ? 4 : undefined}>
          {highlight.text}
        </Text>
      )}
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
          typeNote(store, id, text, note);
          setTyped(text);
        }}
        error={problem || null}
      />
      <PassageActions
        text={highlight.text || note}
        bookId={highlight.bookId}
        first={{ glyph: Trash, label: t('common.delete'), act: remove }}
        onLookUp={() => setLookingUp(true)}
        onDone={close}
      />
      {lookingUp && (
        <DefinitionSheet
          bookId={highlight.bookId}
          passage={{ text: highlight.text || note }}
          onClose={() => setLookingUp(false)}
        />
      )}
    </Sheet>
  );
}
