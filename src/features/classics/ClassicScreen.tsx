import BookHeart from 'lucide-react-native/icons/book-heart';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { getClassicsOwned } from '@/data/library/lists';
import { authorsOf, type CatalogEntry } from '@/domain/catalog/entry';
import { useFormat, useTranslation } from '@/i18n';
import { Banner, BookHeading, Button, EmptyState, ProgressBar, Screen, Text } from '@/ui';
import type { ScreenProps } from '../feature';
import { useLive, useStore } from '../live';
import { openBook } from '../routes';
import { startDownload, useDownloads } from './downloads';
import { languageName } from './language-name';
import { lastResults, useCatalog } from './use-catalog';

function Actions({ entry: { id, title } }: { entry: CatalogEntry }): ReactNode {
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
  return (
    <>
      <ProgressBar label={t('classics.downloading')} share={download.share} />
      <Text
        variant="small"
        tone="quiet"
        centred
      >{`${t(download.waiting ? 'classics.waiting' : 'classics.downloading')} · ${format.percent(download.share)}`}</Text>
      <Button label={t('common.cancel')} onPress={download.cancel} />
    </>
  );
}

export function ClassicScreen({ route }: ScreenProps<'Classic'>): ReactNode {
  const { t } = useTranslation();
  const { index, reachable } = useCatalog();
  const entry = (index?.entries ?? lastResults.get()).find(({ id }) => String(id) === route.params.id);
  const absence = reachable ? 'noMatch' : 'offline';
  return (
    <Screen title={t('shell.classics')}>
      {entry ? (
        <>
          <BookHeading book={{ title: entry.title, author: authorsOf(entry) }} coverWidth={170}>
            <Actions entry={entry} />
          </BookHeading>
          <Text
            variant="small"
            tone="quiet"
            centred
          >{`${entry.languages.map(languageName).join(', ')}\n${t('classics.credit')}`}</Text>
        </>
      ) : (
        (index || !reachable) && (
          <EmptyState
            glyph={SearchX}
            title={t(`classics.${absence}.title`)}
            message={t(`classics.${absence}.body`)}
          />
        )
      )}
    </Screen>
  );
}
