import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderSync from 'lucide-react-native/icons/folder-sync';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { iCloud, syncedFolders } from '@/platform/remote';
import { Icon, Row, Section, Touchable } from '@/ui';
import { reportFailedSave, useLive, useStore } from '../live';
import { BackupSettings } from './BackupSettings';
import { getProvider, setProvider } from './provider';
import { useSync } from './state';
import { PendingFileRows, StatusRows } from './StatusRows';
import { WebDavSheet } from './WebDavSheet';

export function SyncSettings(): ReactNode {
  return (
    <>
      <CloudSettings />
      <BackupSettings />
    </>
  );
}

function CloudSettings(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const provider = useLive(getProvider);
  const runner = useSync((state) => state.runner);
  const [connecting, setConnecting] = useState(false);
  if (!provider) return null;

  async function chooseFolder(): Promise<void> {
    const place = await syncedFolders.choose();
    if (place) await setProvider(store, { kind: 'folder', place });
  }
  async function syncNow(): Promise<void> {
    if (provider?.kind === 'folder') await syncedFolders.allow();
    runner?.syncNow();
  }
  const choices = [
    {
      kind: 'icloud',
      glyph: Cloud,
      available: iCloud !== null,
      choose: () => setProvider(store, { kind: 'icloud' }),
    },
    { kind: 'webdav', glyph: Server, available: true, choose: async () => setConnecting(true) },
    { kind: 'folder', glyph: FolderSync, available: syncedFolders.available, choose: chooseFolder },
  ] as const;

  return (
    <>
      <Section title={t('sync.title')} note={t('sync.help')}>
        <StatusRows />
        {choices.map(
          ({ kind, glyph, available, choose }) =>
            available && (
              // The button lies behind the row, so that its name stays short and the second line is still read out.
              <View key={kind}>
                <Touchable
                  aria-label={t(`sync.kinds.${kind}`)}
                  style={[StyleSheet.absoluteFill, { outlineOffset: -3 }]}
                  onPress={() => choose().catch(reportFailedSave)}
                />
                <Row
                  glyph={glyph}
                  label={t(`sync.kinds.${kind}`)}
                  detail={(kind === provider.kind && provider.place) || t(`sync.suits.${kind}`)}
                  trailing={kind === provider.kind && <Icon glyph={Check} size={20} tone="accent" />}
                  style={{ pointerEvents: 'none' }}
                />
              </View>
            ),
        )}
        {runner && (
          <Row glyph={RefreshCw} label={t('sync.now')} onPress={() => syncNow().catch(reportFailedSave)} />
        )}
        {runner && (
          <Row
            glyph={CloudOff}
            label={t('sync.stop')}
            onPress={() => setProvider(store, { kind: 'off' }).catch(reportFailedSave)}
          />
        )}
        {/* Last, since these rows come and go and would move the buttons under a finger. */}
        <PendingFileRows />
      </Section>
      {connecting && <WebDavSheet provider={provider} onClose={() => setConnecting(false)} />}
    </>
  );
}
