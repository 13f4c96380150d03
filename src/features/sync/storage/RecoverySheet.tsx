import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactNode } from 'react';
import { dayOf } from '@/domain/calendar';
import { useFormat, useTranslation } from '@/i18n';
import { Button, Row, Section, Sheet, Text } from '@/ui';
import { useLive, useSave, useStore } from '../../live';
import { navigation } from '../../routes';
import { RestoreRow } from '../RestoreRow';
import { useSync } from '../state';
import { countLibrary, setRecovery } from './recovery';
import { markStrayFilesMentioned, StrayFilesRow } from './StrayFiles';
import { findStrayFiles } from './use-upkeep';

/** Says that the database was damaged and what is back, and offers the ways to the rest. */
export function RecoverySheet({ copiedAt }: { copiedAt: number | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const save = useSave();
  const { status } = useSync();
  const counts = useLive(countLibrary);
  /** It closes even if that can't be saved. */
  const [closed, setClosed] = useState(false);
  useEffect(() => void findStrayFiles(store), [store, counts?.books]);
  if (closed || !counts) return null;

  function close(): void {
    setClosed(true);
    markStrayFilesMentioned();
    void save((writer) => setRecovery(writer, null));
  }
  const copied = copiedAt === null ? null : new Date(copiedAt);
  return (
    <Sheet
      title={t('sync.recovery.title')}
      onClose={close}
      footer={<Button kind="primary" label={t('sync.recovery.goOn')} onPress={close} />}
      testID="recovery"
    >
      <Text tone="quiet">
        {t('sync.recovery.happened')}{' '}
        {copied
          ? t('sync.recovery.fromCopy', {
              day: format.date(dayOf(copied.getTime())),
              time: format.time(copied.getHours(), copied.getMinutes()),
            })
          : t('sync.recovery.noCopy')}
      </Text>
      <Text variant="strong">
        {t('sync.recovery.now', {
          books: t('common.books', { count: counts.books }),
          highlights: t('sync.recovery.highlights', { count: counts.highlights }),
        })}
      </Text>
      <Section title={t('sync.recovery.ways')}>
        <Row
          glyph={RefreshCw}
          label={t('sync.title')}
          detail={t(status ? 'sync.recovery.syncOn' : 'sync.recovery.syncOff')}
          value={status ? t(`sync.status.${status.state}`) : undefined}
          opens
          onPress={() => {
            close();
            navigation.navigate('Settings');
          }}
        />
        <RestoreRow />
        <StrayFilesRow onAdd={close} />
      </Section>
    </Sheet>
  );
}
