import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { dayOf } from '@/domain/calendar';
import { useFormat, useTranslation } from '@/i18n';
import { exportFile } from '@/platform/export-file';
import type { LeftOut } from '@/sync/backup';
import { Button, Card, Row, Section, Sheet, Text, toast } from '@/ui';
import { failureText, useStore } from '../live';
import { FileRows } from './FileRows';
import { localFiles } from './local-files';
import { reasonText } from './reason-text';
import { RestoreRow } from './RestoreRow';
import { useSync } from './state';
import { StrayFilesRow } from './storage/StrayFiles';

function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const runner = useSync((state) => state.runner);
  const [progress, setProgress] = useState<string>();
  const [leftOut, setLeftOut] = useState<LeftOut[]>([]);

  async function exportAll(): Promise<void> {
    setProgress(format.percent(0));
    try {
      const { gatherFiles, writeBackup } = await import('@/sync/backup');
      const gathered = await gatherFiles(store, localFiles, {
        fetch: runner ? (file) => runner.files.fetch(file) : null,
        onProgress: (share) => setProgress(format.percent(share)),
      });
      setProgress(t('sync.backup.working'));
      await exportFile({
        name: `${t('common.appName')} ${dayOf(Date.now())}.zip`,
        type: 'application/zip',
        content: writeBackup(store, localFiles, gathered.paths),
      });
      setLeftOut(gathered.leftOut);
    } catch (error) {
      toast(t('sync.backup.notExported'), { message: failureText(error), problem: true });
    }
    setProgress(undefined);
  }

  const close = () => setLeftOut([]);
  return (
    <>
      <Row
        glyph={Archive}
        label={t('sync.backup.export')}
        value={progress}
        disabled={progress !== undefined || runner === undefined}
        onPress={exportAll}
      />
      {leftOut.length > 0 && (
        <Sheet
          title={t('sync.backup.incomplete')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <Text tone="quiet">{t('sync.backup.leftOut')}</Text>
          <Card>
            <FileRows
              files={leftOut}
              explain={({ failure }) => (failure ? reasonText(failure) : t('sync.files.missing'))}
            />
          </Card>
        </Sheet>
      )}
    </>
  );
}

export function BackupSettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('sync.backup.title')} note={t('sync.backup.help')}>
      <ExportRow />
      <RestoreRow />
      <StrayFilesRow />
    </Section>
  );
}
