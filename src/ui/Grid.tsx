import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentStyle } from './Screen';
import { Text } from './Text';
import { useWide } from './theme';
import { CONTENT_WIDTH, space } from './tokens';

const GAP = 18;
const MIN_WIDTH = { phone: 96, wide: 132 };

interface GridProps<Item> {
  items: Item[];
  keyOf(item: Item): string;
  render(item: Item, width: number): ReactElement;
  /** Lines across the whole width. */
  oneColumn?: boolean;
  /** For an item that begins a group, which starts a new row. */
  headingOf?(item: Item, before: Item | undefined): string | null;
  header?: ReactElement;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  onEndReached?(): void;
}

/** Covers in as many columns as fit, for a `Screen` that does not scroll by itself. Only those near the view are drawn. */
export function Grid<Item>({
  items,
  keyOf,
  render,
  oneColumn,
  headingOf,
  header,
  footer,
  empty,
  onEndReached,
}: GridProps<Item>): ReactNode {
  const content = useContentStyle('page');
  const least = MIN_WIDTH[useWide() ? 'wide' : 'phone'];
  const insets = useSafeAreaInsets();
  const [available, setAvailable] = useState(0);
  const inner = Math.min(CONTENT_WIDTH.page, available - 2 * content.paddingHorizontal);
  const columns = oneColumn ? 1 : Math.max(2, Math.floor((inner + GAP) / (least + GAP)));
  const width = Math.max(least / 2, Math.floor((inner + GAP) / columns - GAP));
  const rows: { heading?: string | null; items: Item[] }[] = [];
  for (const [index, item] of items.entries()) {
    const [heading, last] = [headingOf?.(item, items[index - 1]), rows.at(-1)];
    if (last && !heading && last.items.length < columns) last.items.push(item);
    else rows.push({ heading, items: [item] });
  }

  return (
    <FlatList
      data={rows}
      initialNumToRender={oneColumn ? 10 : 4}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onLayout={(event) => event.nativeEvent.layout.width > 0 && setAvailable(event.nativeEvent.layout.width)}
      onEndReached={onEndReached}
      contentContainerStyle={[content, styles.content, { paddingBottom: space.xxl + insets.bottom }]}
      ListHeaderComponent={header}
      ListFooterComponent={footer ?? undefined}
      ListEmptyComponent={empty ?? undefined}
      renderItem={({ item: row }) => (
        <View>
          {row.heading && (
            <Text variant="heading" level={2} style={styles.heading}>
              {row.heading}
            </Text>
          )}
          <View style={!oneColumn && [styles.row, Boolean(row.heading) && styles.underHeading]}>
            {row.items.map((item) => (
              <View key={keyOf(item)}>{render(item, width)}</View>
            ))}
          </View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: space.s },
  heading: { paddingTop: space.xl },
  underHeading: { paddingTop: space.m },
  row: { flexDirection: 'row', gap: GAP, paddingTop: space.l + space.xs },
});
