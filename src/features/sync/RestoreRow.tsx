import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactNode } from 'react';
import type { DeletedItem } from '@/data/sync/deleted-since';
import { NewerFormatError } from '@/domain/record-file';
import { useFormat, useTranslation } from '@/i18n';
import { pickFiles, readableOf, type OutsideFile } from '@/platform/file-picker';
import type { Restored } from '@/sync/restore';
import { Row, toast } from '@/ui';
import { failureText, reportFailedSave, useStore } from '../live';
import { localFiles } from './local-files';
import { RestoreSheet } from './RestoreSheet';

export function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const [progress, setProgress] = useState<number | null>(null);
  /** The file is held for as long as something can be brought back from it. */
  const [partial, setPartial] = useState<{ file: OutsideFile; restored: Restored } | null>(null);

  function close(file: OutsideFile): void {
    setPartial(null);
    file.release?.();
  }

  /** `declined` counts the deleted items that the reader has chosen to leave. */
  async function run(file: OutsideFile, work: () => Promise<Restored>, declined = 0): Promise<void> {
    setProgress(0);
    try {
      const restored = await work();
      const { missing, deleted, damagedRecords } = restored;
      if (missing.length + damagedRecords.length > 0 || deleted.length > declined)
        setPartial({ file, restored });
      else {
        close(file);
        toast(t(deleted.length > 0 ? 'sync.backup.chosenBack' : 'sync.backup.restored'));
      }
    } catch (error) {
      const message =
        error instanceof NewerFormatError
          ? t('sync.backup.newer')
          : (error as Error).name === 'NotABackupError'
            ? t('sync.backup.notABackup')
            : failureText(error);
      close(file);
      toast(t('sync.backup.failed'), { message, problem: true });
    }
    setProgress(null);
  }

  async function restore(): Promise<void> {
    const [file] = await pickFiles({ multiple: false });
    if (!file) return;
    await run(file, async () => {
      const { restoreBackup } = await import('@/sync/restore');
      return restoreBackup(store, localFiles, await readableOf(file.url), setProgress);
    });
  }

  const bringBack = (items: DeletedItem[]) =>
    partial &&
    run(
      partial.file,
      () => partial.restored.bringBack(items),
      partial.restored.deleted.length - items.length,
    );
  return (
    <>
      <Row
        glyph={ArchiveRestore}
        label={t('sync.backup.restore')}
        value={progress === null ? undefined : format.percent(progress)}
        disabled={progress !== null}
        onPress={() => restore().catch(reportFailedSave)}
      />
      {partial && (
        <RestoreSheet
          restored={partial.restored}
          busy={progress !== null}
          onBringBack={bringBack}
          onClose={() => progress === null && close(partial.file)}
        />
      )}
    </>
  );
}
