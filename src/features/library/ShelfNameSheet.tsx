import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { libraryEntities } from '@/data/library/entities';
import { nameShelf, setShelved, type Shelf } from '@/data/library/shelves';
import { MAX_SHELF_NAME_CHARS } from '@/domain/limits';
import { useTranslation } from '@/i18n';
import { newId } from '@/platform/ids';
import { Button, Sheet, TextField } from '@/ui';
import { useSave } from '../live';

interface ShelfNameSheetProps {
  /** Without one, a new shelf is made, and `bookIds` are put on it. */
  shelf?: Shelf;
  bookIds?: string[];
  onClose(): void;
}

export function ShelfNameSheet({ shelf, bookIds = [], onClose }: ShelfNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const [id] = useState(() => shelf?.id ?? newId());
  const [typed, setTyped] = useState(shelf?.name ?? '');
  const [tried, setTried] = useState(false);
  const [taken, setTaken] = useState<string | null>(null);
  const name = typed.trim();
  const valid = v.is(libraryEntities.shelf.fields.name, name);

  async function submit(): Promise<void> {
    setTried(true);
    if (!valid) return;
    let named = false;
    const saved = await save(async (writer) => {
      named = await nameShelf(writer, id, name);
      if (named) await setShelved(writer, id, bookIds, true);
    });
    if (saved && named) onClose();
    else if (saved) setTaken(name);
  }

  return (
    <Sheet
      title={t(shelf ? 'library.shelves.rename' : 'library.shelves.create')}
      onClose={onClose}
      footer={<Button kind="primary" label={t('common.save')} onPress={submit} />}
    >
      <TextField
        label={t('library.shelves.name')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={
          !valid && (tried || name !== '')
            ? t('library.shelves.nameRule', { max: MAX_SHELF_NAME_CHARS })
            : name === taken
              ? t('library.shelves.nameTaken')
              : null
        }
        autoFocus
      />
    </Sheet>
  );
}
