import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { authorsOf, type CatalogEntry } from '@/domain/catalog/entry';
import { useTranslation } from '@/i18n';
import { BookCover, ProgressBar, space, Text, Touchable } from '@/ui';
import { navigation } from '../routes';
import { useDownloads } from './downloads';

export const ClassicTile = memo(function ClassicTile({
  entry,
  width,
  owned,
}: {
  entry: CatalogEntry;
  width: number;
  owned: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const download = useDownloads((downloads) => downloads[entry.id]);
  const author = authorsOf(entry);
  const failed = download && 'failure' in download;
  return (
    <Touchable
      testID="classic"
      feedback="fade"
      onPress={() => navigation.navigate('Classic', { id: String(entry.id) })}
      style={{ width, gap: space.s }}
    >
      <BookCover book={{ title: entry.title, author }} width={width} />
      {download && 'share' in download && (
        <ProgressBar label={t('classics.downloading')} share={download.share} />
      )}
      <View>
        <Text variant="label" numberOfLines={2}>
          {entry.title}
        </Text>
        <Text variant="caption" tone={failed ? 'danger' : owned ? 'accent' : 'quiet'} numberOfLines={1}>
          {failed ? t('classics.failed') : owned ? t('classics.owned') : author}
        </Text>
      </View>
    </Touchable>
  );
});
