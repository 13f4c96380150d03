import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { getBooksNamed } from '@/data/library/lists';
import { useTranslation } from '@/i18n';
import { Card, Row, Sheet } from '@/ui';
import { useLive } from '../live';
import { navigation } from '../routes';
import { DeleteRow } from './DeleteRow';
import { Shelving } from './Shelving';

export function BookMenu({ bookIds, onClose }: { bookIds: string[]; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const books = useLive(getBooksNamed, bookIds);
  if (!books) return null;
  const only = books.length === 1 ? books[0] : undefined;

  return (
    <Sheet title={only?.title ?? t('common.books', { count: books.length })} onClose={onClose}>
      <Shelving books={books} onFinish={onClose} />
      <Card>
        {only && (
          <Row
            glyph={Info}
            label={t('library.menu.details')}
            opens
            onPress={() => {
              onClose();
              navigation.navigate('Book', { bookId: only.id });
            }}
          />
        )}
        <DeleteRow bookIds={bookIds} onDeleted={onClose} />
      </Card>
    </Sheet>
  );
}
