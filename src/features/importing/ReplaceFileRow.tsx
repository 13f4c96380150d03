import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import type { Book } from '@/data/library/books';
import { useTranslation } from '@/i18n';
import { pickFiles } from '@/platform/file-picker';
import { Row } from '@/ui';
import { useStore } from '../live';
import { importFiles } from './queue';

/** Gives a book another edition, or its first file. */
export function ReplaceFileRow({ book }: { book: Pick<Book, 'id' | 'edition'> }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  return (
    <Row
      glyph={FileUp}
      label={t(book.edition ? 'importing.edition.pickOther' : 'importing.edition.pickFirst')}
      onPress={async () => importFiles(store, await pickFiles({ multiple: false }), book.id)}
    />
  );
}
