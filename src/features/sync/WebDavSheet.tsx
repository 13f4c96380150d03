import { useState, type ReactNode } from 'react';
import { BOOKS_FOLDER } from '@/domain/book-files';
import { checkAddress } from '@/domain/sync-address';
import { useTranslation } from '@/i18n';
import { SyncPausedError } from '@/platform/remote';
import { Button, Sheet, TextField } from '@/ui';
import { useStore } from '../live';
import { openWebDav, setProvider, type Provider } from './provider';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function WebDavSheet({ provider, onClose }: { provider: Provider; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const [address, setAddress] = useState(provider.kind === 'webdav' ? provider.place : '');
  const [user, setUser] = useState(provider.user);
  const [password, setPassword] = useState('');
  const [busy, setBusy] = useState(false);
  const [errors, setErrors] = useState<{ address?: string; password?: string }>({});

  async function connect(): Promise<void> {
    const checked = checkAddress(address);
    if ('problem' in checked) return setErrors({ address: t(`sync.form.${checked.problem}`) });
    setBusy(true);
    try {
      const account = { url: checked.url, user: user.trim(), password };
      await (await openWebDav(store, account)).list(BOOKS_FOLDER);
      await setProvider(store, { kind: 'webdav', place: account.url, user: account.user }, password);
      onClose();
    } catch (error) {
      const reason = error instanceof SyncPausedError ? error.reason : 'server';
      setErrors({ [reason === 'credentials' ? 'password' : 'address']: t(`sync.reasons.${reason}`) });
      setBusy(false);
    }
  }

  return (
    <Sheet
      title={t('sync.kinds.webdav')}
      onClose={onClose}
      footer={<Button kind="primary" label={t('sync.form.connect')} busy={busy} onPress={connect} />}
    >
      <TextField
        label={t('sync.form.address')}
        placeholder="https://"
        inputMode="url"
        value={address}
        onChangeText={setAddress}
        error={errors.address}
        {...VERBATIM}
      />
      <TextField
        label={t('sync.form.user')}
        autoComplete="username"
        value={user}
        onChangeText={setUser}
        {...VERBATIM}
      />
      <TextField
        label={t('sync.form.password')}
        autoComplete="current-password"
        secureTextEntry
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={connect}
        error={errors.password}
        {...VERBATIM}
      />
    </Sheet>
  );
}
