import type { ReactNode } from 'react';
import type { ListedFile } from '@/data/sync/library-files';
import { useTranslation } from '@/i18n';
import { Row } from '@/ui';

interface FileRowsProps<File> {
  files: File[];
  /** What is the matter with a file. */
  explain(file: File): string;
  /** Any more are only counted. */
  limit?: number;
}

/** Names some files by their books. A cover has a row only where its book has none. */
export function FileRows<File extends ListedFile>({ files, explain, limit }: FileRowsProps<File>): ReactNode {
  const { t } = useTranslation();
  const books = new Set(files.flatMap(({ hash, bookId }) => (hash ? bookId : [])));
  const named = files.filter(({ hash, bookId }) => hash || !books.has(bookId));
  const shown = named.slice(0, limit);
  return (
    <>
      {shown.map((file) => (
        <Row
          key={file.path}
          label={file.hash ? file.title : t('sync.files.cover', { title: file.title })}
          detail={explain(file)}
        />
      ))}
      {shown.length < named.length && (
        <Row tone="quiet" label={t('sync.files.more', { count: named.length - shown.length })} />
      )}
    </>
  );
}
