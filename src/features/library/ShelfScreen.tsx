import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Library from 'lucide-react-native/icons/library';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { getShelfBooks, NO_LIMIT } from '@/data/library/lists';
import { deleteShelf, getShelves, moveOnShelf } from '@/data/library/shelves';
import { useTranslation } from '@/i18n';
import { Confirm, EmptyState, Grid, IconButton, Screen, Sheet } from '@/ui';
import type { ScreenProps } from '../feature';
import { useLive, useSave } from '../live';
import { navigation } from '../routes';
import { BookMenu } from './BookMenu';
import { BookTile } from './BookTile';
import { OrderList } from './OrderList';
import { ShelfNameSheet } from './ShelfNameSheet';

export function ShelfScreen({
  route: {
    params: { shelfId },
  },
}: ScreenProps<'Shelf'>): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const shelf = useLive(getShelves)?.find(({ id }) => id === shelfId);
  const books = useLive(getShelfBooks, shelfId, NO_LIMIT);
  const [sheet, setSheet] = useState<'order' | 'rename' | 'delete' | null>(null);
  const [menuFor, setMenuFor] = useState<string | null>(null);
  const close = () => setSheet(null);

  async function remove(): Promise<void> {
    close();
    if (await save((writer) => deleteShelf(writer, shelfId))) navigation.goBack();
  }

  return (
    <Screen
      title={shelf?.name ?? t('library.shelves.title')}
      width="page"
      scrolls={false}
      actions={
        shelf && (
          <>
            <IconButton
              glyph={ArrowUpDown}
              label={t('library.shelves.reorder')}
              disabled={!books?.[1]}
              onPress={() => setSheet('order')}
            />
            <IconButton
              glyph={Pencil}
              label={t('library.shelves.rename')}
              onPress={() => setSheet('rename')}
            />
            <IconButton
              glyph={Trash}
              label={t('library.shelves.delete')}
              onPress={() => setSheet('delete')}
            />
          </>
        )
      }
    >
      <Grid
        items={books ?? []}
        keyOf={(book) => book.id}
        render={(book, width) => <BookTile book={book} width={width} onMenu={setMenuFor} />}
        empty={
          books && (
            <EmptyState glyph={Library} title={t('library.nothingHere')} message={t('library.hints.want')} />
          )
        }
      />
      {sheet === 'order' && (
        <Sheet title={t('library.shelves.reorder')} onClose={close}>
          <OrderList
            items={(books ?? []).map(({ id, title }) => ({ id, name: title }))}
            onMove={(id, by) => save((writer) => moveOnShelf(writer, shelfId, id, by))}
          />
        </Sheet>
      )}
      {sheet === 'rename' && <ShelfNameSheet shelf={shelf} onClose={close} />}
      {sheet === 'delete' && (
        <Confirm
          title={t('library.shelves.delete')}
          message={t('library.shelves.deleteBody')}
          action={t('common.delete')}
          onConfirm={remove}
          onCancel={close}
        />
      )}
      {menuFor && <BookMenu bookIds={[menuFor]} onClose={() => setMenuFor(null)} />}
    </Screen>
  );
}
