import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { deleteBook } from '@/data/library/deletion';
import { useTranslation } from '@/i18n';
import { Confirm, Row } from '@/ui';
import { sweepFiles } from '../importing';
import { useSave, useStore } from '../live';

export function DeleteRow({ bookIds, onDeleted }: { bookIds: string[]; onDeleted(): void }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const save = useSave();
  const [asking, setAsking] = useState(false);

  async function remove(): Promise<void> {
    setAsking(false);
    const deleted = await save(async (writer) => {
      for (const id of bookIds) await deleteBook(writer, id);
    });
    if (deleted) onDeleted();
    await sweepFiles(store);
  }

  return (
    <>
      <Row glyph={Trash} tone="danger" label={t('common.delete')} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={t('library.delete.title', { count: bookIds.length })}
          message={t('library.delete.body')}
          action={t('common.delete')}
          onConfirm={remove}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
