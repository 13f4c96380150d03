import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Button, Sheet, Text, TextField } from '@/ui';

interface PasswordSheetProps {
  name: string;
  wrong: boolean;
  /** Null when the reader gives up. */
  answer(password: string | null): void;
}

export function PasswordSheet({ name, wrong, answer }: PasswordSheetProps): ReactNode {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const submit = () => password !== '' && answer(password);
  return (
    <Sheet
      title={name}
      onClose={() => answer(null)}
      footer={<Button kind="primary" label={t('library.password.unlock')} onPress={submit} />}
    >
      <Text tone="quiet">{t('library.refusals.needsPassword')}</Text>
      <TextField
        label={t('library.password.field')}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        error={wrong ? t('library.refusals.wrongPassword') : null}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
      />
    </Sheet>
  );
}
