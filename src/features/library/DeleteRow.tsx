import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Confirm, Row } from '@/ui';
import { useStore } from '../live';
import { deleteBooks } from '../sync';

export function DeleteRow({ bookIds, onDeleted }: { bookIds: string[]; onDeleted(): void }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const [asking, setAsking] = useState(false);

  async function remove(): Promise<void> {
    setAsking(false);
    if (await deleteBooks(store, bookIds)) onDeleted();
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
