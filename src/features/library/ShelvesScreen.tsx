import Library from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { getShelves, moveShelf } from '@/data/library/shelves';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, Screen } from '@/ui';
import { useLive, useSave } from '../live';
import { navigation } from '../routes';
import { OrderList } from './OrderList';
import { ShelfNameSheet } from './ShelfNameSheet';

export function ShelvesScreen(): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const shelves = useLive(getShelves);
  const [naming, setNaming] = useState(false);
  const create = (
    <Button kind="primary" glyph={Plus} label={t('library.shelves.create')} onPress={() => setNaming(true)} />
  );

  return (
    <Screen title={t('library.shelves.title')}>
      {shelves?.length === 0 && (
        <EmptyState glyph={Library} title={t('library.nothingHere')} message={t('library.shelves.none')}>
          {create}
        </EmptyState>
      )}
      {shelves && shelves.length > 0 && (
        <>
          <OrderList
            items={shelves}
            onMove={(id, by) => save((writer) => moveShelf(writer, id, by))}
            onOpen={(shelfId) => navigation.navigate('Shelf', { shelfId })}
          />
          {create}
        </>
      )}
      {naming && <ShelfNameSheet onClose={() => setNaming(false)} />}
    </Screen>
  );
}
