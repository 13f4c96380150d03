import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { checkAddress } from '@/domain/sync-address';
import { useTranslation } from '@/i18n';
import { asPause } from '@/sync/failure';
import { Button, Sheet, TextField } from '@/ui';
import { useStore } from '../live';
import { setProvider, tryWebDav, type Provider } from './provider';
import { reasonText } from './reason-text';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function WebDavSheet({ provider, onClose }: { provider: Provider; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const [address, setAddress] = useState(provider.kind === 'webdav' ? provider.place : '');
  const [user, setUser] = useState(provider.user);
  const [password, setPassword] = useState('');
  const [busy, setBusy] = useState(false);
  const [errors, setErrors] = useState<{ address?: string; password?: string }>({});

  const attempt = useRef<AbortController>(null);
  useEffect(() => () => attempt.current?.abort(), []);

  async function connect(): Promise<void> {
    if (busy) return;
    const checked = checkAddress(address);
    if ('problem' in checked) return setErrors({ address: t(`sync.form.${checked.problem}`) });
    setBusy(true);
    setErrors({});
    attempt.current = new AbortController();
    try {
      const account = { url: checked.url, user: user.trim(), password };
      await tryWebDav(store, account, attempt.current.signal);
      await setProvider(store, { kind: 'webdav', place: account.url, user: account.user }, password);
      onClose();
    } catch (error) {
      const failure = asPause(error);
      const { reason } = failure;
      // Advice on the address is for a server that has never answered. One that has is simply down.
      const isNew = provider.kind !== 'webdav' || provider.place !== checked.url;
      const advice =
        reason === 'unreachable'
          ? t(Platform.OS === 'web' ? 'sync.form.unreachableInBrowser' : 'sync.form.unreachable')
          : (reason === 'server' || reason === 'foreignPage') && t('sync.form.notWebDav');
      setErrors({
        [reason === 'credentials' ? 'password' : 'address']: (isNew && advice) || reasonText(failure),
      });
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
