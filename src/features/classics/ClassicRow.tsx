import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { CatalogEntry } from '@/domain/catalog/entry';
import type { CatalogIndex } from '@/domain/catalog/search';
import { useTranslation } from '@/i18n';
import { GUTTER, Icon, radius, space, TARGET, Text, Touchable, useWide } from '@/ui';
import { useTiles } from './ClassicTile';

const GAP = 18;
const PHONE_TILE = 100;
const WIDE_TILE = 124;
const PHONE_BOOKS = 8;

interface ClassicRowProps {
  title: string;
  index: CatalogIndex;
  entries: CatalogEntry[];
  onSeeAll(): void;
}

/** A few books under a heading. A finger scrolls them; a wide screen shows as many as fit. */
export function ClassicRow({ title, index, entries, onSeeAll }: ClassicRowProps): ReactNode {
  const { t } = useTranslation();
  const tile = useTiles(index, 'shelved-classic', entries[0]?.languages[0]);
  const wide = useWide();
  const [width, setWidth] = useState(4 * (WIDE_TILE + GAP));
  const fitting = Math.floor((width + GAP) / (WIDE_TILE + GAP));
  return (
    <View
      role="region"
      aria-label={title}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <Touchable
        feedback="fade"
        aria-label={`${title}: ${t('classics.seeAll')}`}
        onPress={onSeeAll}
        style={styles.heading}
      >
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        <Icon glyph={ChevronRight} size={18} tone="quiet" />
      </Touchable>
      {wide ? (
        <View style={styles.books}>
          {entries.slice(0, fitting).map((entry) => tile(entry, Math.floor((width + GAP) / fitting - GAP)))}
        </View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.bleed}
          contentContainerStyle={[styles.books, styles.inset]}
        >
          {entries.slice(0, PHONE_BOOKS).map((entry) => tile(entry, PHONE_TILE))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TARGET,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.control,
  },
  title: { flexShrink: 1 },
  books: { flexDirection: 'row', gap: GAP, paddingVertical: space.xs },
  bleed: { marginHorizontal: -GUTTER },
  inset: { paddingHorizontal: GUTTER },
});
