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
      footer={<Button kind="primary" label={t('importing.password.unlock')} onPress={submit} />}
    >
      <Text tone="quiet">{t('importing.refusals.needsPassword')}</Text>
      <TextField
        label={t('importing.password.field')}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        error={wrong ? t('importing.refusals.wrongPassword') : null}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
      />
    </Sheet>
  );
}
