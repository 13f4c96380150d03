import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { onShelf, SHELVES, type Shelf } from '@/domain/catalog/shelves';
import { useTranslation } from '@/i18n';
import { Chip, space, Text } from '@/ui';
import { ClassicRow } from './ClassicRow';
import { pushScreen } from './open';
import type { Loaded } from './use-catalog';
import { usePageMs } from './use-reading-time';

/** The shelves after these are only named. */
const ROWS = 8;
const LEAST_BOOKS = 3;

/** The shelves that have books in a language. */
export const Shelves = memo(function Shelves({
  loaded,
  language,
}: {
  loaded: Loaded;
  language: string;
}): ReactNode {
  const { t } = useTranslation();
  const pageMs = usePageMs();
  const shelves = useMemo(
    () =>
      SHELVES.map((shelf) => ({
        shelf,
        entries: loaded.index.search('', [language], 1, onShelf(shelf, pageMs)).items,
      })).filter(({ entries }) => entries.length >= LEAST_BOOKS),
    [loaded, language, pageMs],
  );
  const open = (shelf: Shelf) => () => pushScreen('Classics', { shelf, language });

  return (
    <>
      {shelves.slice(0, ROWS).map(({ shelf, entries }) => (
        <ClassicRow
          key={shelf}
          title={t(`classics.shelves.${shelf}`)}
          index={loaded.index}
          entries={entries}
          onSeeAll={open(shelf)}
        />
      ))}
      {shelves.length > ROWS && (
        <View style={styles.more}>
          <Text variant="heading" level={2}>
            {t('classics.moreShelves')}
          </Text>
          <View style={styles.chips}>
            {shelves.slice(ROWS).map(({ shelf }) => (
              <Chip key={shelf} label={t(`classics.shelves.${shelf}`)} onPress={open(shelf)} />
            ))}
          </View>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  more: { gap: space.s, marginVertical: space.m },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
