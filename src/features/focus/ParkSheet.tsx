import { useState, type ReactNode } from 'react';
import { addThought } from '@/data/focus/thoughts';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/ids';
import { Button, Sheet, Text, TextField } from '@/ui';
import { useSave } from '../live';
import { usePage } from './presence';

const MAX_THOUGHT_LENGTH = 500;

/** Opens the sheet over the page. Outside a Focus it does nothing. */
export const parkThought = (): void => usePage.setState({ parking: true });

/** However it is closed, what was typed is kept. */
export function ParkSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  // One id, so that a second tap saves the same thought.
  const [id] = useState(newId);
  const [typed, setTyped] = useState('');

  async function park(): Promise<void> {
    const text = typed.trim();
    if (!text || (await save((writer) => addThought(writer, { id, text }, Date.now())))) onClose();
  }

  return (
    <Sheet
      title={t('focus.park.title')}
      onClose={park}
      footer={<Button kind="primary" label={t('focus.park.save')} onPress={park} />}
    >
      <TextField
        label={t('focus.park.field')}
        placeholder={t('focus.park.example')}
        autoFocus
        enterKeyHint="done"
        maxLength={MAX_THOUGHT_LENGTH}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={park}
      />
      <Text variant="small" tone="quiet">
        {t('focus.park.help')}
      </Text>
    </Sheet>
  );
}
