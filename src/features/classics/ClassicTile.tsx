import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { getClassicsOwned } from '@/data/library/lists';
import { authorsOf, type CatalogEntry } from '@/domain/catalog/entry';
import type { CatalogIndex } from '@/domain/catalog/search';
import { languageName } from '@/domain/languages';
import { useTranslation } from '@/i18n';
import { BookCover, ProgressBar, space, Text, Touchable } from '@/ui';
import { useLive } from '../live';
import { shareOf, useDownloads } from './downloads';
import { pushScreen } from './open';
import { useReadingTime } from './use-reading-time';

interface TileProps {
  entry: CatalogEntry;
  width: number;
  /** Its reading time, and its language where that may surprise. */
  facts: string;
  /** The id of the work's edition that is in the library. */
  ownedId: number | undefined;
  testID: string;
}

const ClassicTile = memo(function ClassicTile({
  entry,
  width,
  facts,
  ownedId,
  testID,
}: TileProps): ReactNode {
  const { t } = useTranslation();
  const download = useDownloads((downloads) => downloads[entry.id]);
  const author = authorsOf(entry);
  const failed = download && 'failure' in download;
  return (
    <Touchable
      testID={testID}
      feedback="fade"
      onPress={() => pushScreen('Classic', { id: String(ownedId ?? entry.id) })}
      style={{ width, gap: space.s }}
    >
      <BookCover book={{ title: entry.title, author }} width={width} />
      {download && 'bytes' in download && (
        <ProgressBar label={t('classics.downloading')} share={shareOf(download)} />
      )}
      <View>
        <Text variant="label" numberOfLines={2}>
          {entry.title}
        </Text>
        <Text variant="caption" tone="quiet" numberOfLines={1}>
          {author}
        </Text>
        <Text variant="caption" tone={failed ? 'danger' : ownedId ? 'accent' : 'quiet'} numberOfLines={2}>
          {failed ? t('classics.failed') : ownedId ? t('classics.owned') : facts}
        </Text>
      </View>
    </Touchable>
  );
});

/** Draws tiles that share one reading of the library and of the reader's speed. */
export function useTiles(
  index: CatalogIndex | undefined,
  testID: string,
  listLanguage: string | null | undefined,
): (entry: CatalogEntry, width: number) => ReactElement {
  const owned = useLive(getClassicsOwned);
  const timeOf = useReadingTime();
  const { i18n } = useTranslation();
  return function tile(entry, width) {
    const ownedId = (index?.editionsOf(entry) ?? [entry]).find(({ id }) => owned?.[id])?.id;
    const foreign = entry.languages.filter(
      (language) => !['en', i18n.language, listLanguage].includes(language),
    );
    const facts = [timeOf(entry) ?? [], foreign.slice(0, 1).map(languageName)].flat().join(' · ');
    return <ClassicTile key={entry.id} {...{ entry, width, ownedId, testID }} facts={facts} />;
  };
}
