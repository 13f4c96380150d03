import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactNode } from 'react';
import { dayOf } from '@/domain/calendar';
import { NewerFormatError } from '@/domain/record-file';
import { useFormat, useTranslation } from '@/i18n';
import { exportFile } from '@/platform/export-file';
import { pickFiles, readableOf } from '@/platform/file-picker';
import { isStorageFull } from '@/platform/files';
import { Row, Section, toast } from '@/ui';
import { reportFailedSave, useStore } from '../live';
import { localFiles } from './local-files';

export function BackupSettings(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const [exporting, setExporting] = useState(false);
  const [restored, setRestored] = useState<number | null>(null);

  async function exportAll(): Promise<void> {
    const { writeBackup } = await import('@/sync/backup');
    await exportFile({
      name: `${t('common.appName')} ${dayOf(Date.now())}.zip`,
      type: 'application/zip',
      content: writeBackup(store, localFiles),
    });
  }

  async function restore(): Promise<void> {
    const [file] = await pickFiles({ multiple: false });
    if (!file) return;
    setRestored(0);
    try {
      const { restoreBackup } = await import('@/sync/backup');
      const count = await restoreBackup(store, localFiles, await readableOf(file.url), setRestored);
      toast(
        t('sync.backup.restored'),
        count > 0 ? { message: t('sync.backup.damagedBooks', { count }), problem: true } : {},
      );
    } catch (error) {
      const message = t(
        isStorageFull(error)
          ? 'common.storageFull'
          : error instanceof NewerFormatError
            ? 'sync.backup.newer'
            : 'sync.backup.notABackup',
      );
      toast(t('sync.backup.failed'), { message, problem: true });
    }
    file.release?.();
    setRestored(null);
  }

  const busy = exporting || restored !== null;
  return (
    <Section title={t('sync.backup.title')} note={t('sync.backup.help')}>
      <Row
        glyph={Archive}
        label={t('sync.backup.export')}
        value={exporting ? t('sync.backup.working') : undefined}
        disabled={busy}
        onPress={() => {
          setExporting(true);
          void exportAll()
            .catch(reportFailedSave)
            .finally(() => setExporting(false));
        }}
      />
      <Row
        glyph={ArchiveRestore}
        label={t('sync.backup.restore')}
        value={restored === null ? undefined : format.percent(restored)}
        disabled={busy}
        onPress={restore}
      />
    </Section>
  );
}
