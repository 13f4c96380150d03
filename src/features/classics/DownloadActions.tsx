import BookHeart from 'lucide-react-native/icons/book-heart';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { getClassicsOwned } from '@/data/library/lists';
import type { CatalogEntry } from '@/domain/catalog/entry';
import { useFormat, useTranslation } from '@/i18n';
import { Banner, Button, ProgressBar, Text } from '@/ui';
import { useLive, useStore } from '../live';
import { openBook } from '../routes';
import { shareOf, startDownload, useDownloads } from './downloads';

export function DownloadActions({ entry: { id, title } }: { entry: CatalogEntry }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const bookId = useLive(getClassicsOwned)?.[id];
  const download = useDownloads((downloads) => downloads[id]);

  if (bookId)
    return (
      <Button kind="primary" glyph={BookOpen} label={t('library.read')} onPress={() => openBook(bookId)} />
    );
  if (!download) {
    return (
      <>
        <Button
          kind="primary"
          glyph={Download}
          label={t('classics.download')}
          onPress={() => void startDownload(store, { id, title, wanted: false })}
        />
        <Button
          glyph={BookHeart}
          label={t('library.lists.want')}
          onPress={() => void startDownload(store, { id, title, wanted: true })}
        />
      </>
    );
  }
  if ('failure' in download) {
    return (
      <Banner problem glyph={CircleAlert} title={t('classics.failed')} message={download.failure}>
        <Button label={t('common.retry')} onPress={() => void startDownload(store, download.order)} />
      </Banner>
    );
  }
  const progress = download.total
    ? format.percent(shareOf(download))
    : t('classics.kilobytes', { size: format.number(Math.round(download.bytes / 1000)) });
  return (
    <>
      <ProgressBar label={t('classics.downloading')} share={shareOf(download)} />
      <Text variant="small" tone="quiet" centred>
        {t(download.waiting ? 'classics.waiting' : 'classics.downloading')}
        {download.bytes > 0 && ` · ${progress}`}
      </Text>
      <Button label={t('common.cancel')} onPress={download.cancel} />
    </>
  );
}
