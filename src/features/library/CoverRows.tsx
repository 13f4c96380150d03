import { base64 } from '@scure/base';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import type { Book } from '@/data/library/books';
import type { Store } from '@/data/store';
import { coverPath } from '@/domain/book-files';
import { useTranslation } from '@/i18n';
import { pickFiles, type OutsideFile } from '@/platform/file-picker';
import { files } from '@/platform/files';
import { newId } from '@/platform/ids';
import { bookSurface, withSurfaceAccess } from '@/platform/surface';
import { Confirm, Row, toast } from '@/ui';
import { whileAdding } from '../importing';
import { reportFailedSave, useSave, useStore } from '../live';

const MAX_PICTURE_MEGABYTES = 50;

/** False for a file that is no picture. A cover's file never changes, so each new one has a new name. */
async function setCover(store: Store, bookId: string, file: OutsideFile): Promise<boolean> {
  if ((file.size ?? 0) > MAX_PICTURE_MEGABYTES * 2 ** 20) return false;
  return whileAdding(async () => {
    const picture = await withSurfaceAccess(file.url, (url) => bookSurface.call('cover', { url }));
    if (!picture) return false;
    const coverId = newId();
    await files.write(coverPath(coverId), base64.decode(picture.cover) as Uint8Array<ArrayBuffer>);
    try {
      await store.write((writer) =>
        writer.updateTogether('book', bookId, { coverId, coverColor: picture.coverColor }),
      );
    } catch (error) {
      await files.remove(coverPath(coverId));
      throw error;
    }
    return true;
  });
}

export function CoverRows({ book }: { book: Book }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const save = useSave();
  const [asking, setAsking] = useState(false);

  async function choose(): Promise<void> {
    const [file] = await pickFiles({ multiple: false });
    if (!file) return;
    try {
      if (await setCover(store, book.id, file)) toast(t('library.cover.changed'));
      else
        toast(t('library.cover.noPicture'), {
          message: t('library.cover.pictureRule', { megabytes: MAX_PICTURE_MEGABYTES }),
          problem: true,
        });
    } catch (error) {
      reportFailedSave(error);
    }
    file.release?.();
  }

  async function removePicture(): Promise<void> {
    setAsking(false);
    await save((writer) => writer.updateTogether('book', book.id, { coverId: null, coverColor: null }));
  }

  return (
    <>
      <Row glyph={ImageIcon} label={t('library.cover.change')} onPress={choose} />
      {book.coverId && (
        <Row glyph={ImageOff} label={t('library.cover.remove')} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <Confirm
          title={t('library.cover.remove')}
          message={t('library.cover.removeBody')}
          action={t('library.cover.removeAction')}
          onConfirm={removePicture}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
