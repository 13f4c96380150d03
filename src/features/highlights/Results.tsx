import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ListedHighlight } from '@/data/highlights/search';
import { space, Text } from '@/ui';
import { HighlightItem } from './HighlightItem';
import { HighlightSheet } from './HighlightSheet';
import { useLabelName } from './labels';

interface ResultsProps {
  items: ListedHighlight[] | undefined;
  /** The end of the items is near. */
  more(): void;
  /** Puts each book's title above its highlights. */
  byBook?: boolean;
  header?: ReactElement;
  empty: ReactElement;
  style: ViewStyle;
  onOpen?(locator: string): void;
}

/** A list of highlights of any length. */
export function Results({ items, more, byBook, header, empty, style, onOpen }: ResultsProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const nameOf = useLabelName();
  const [editing, setEditing] = useState<string | null>(null);
  return (
    <>
      <FlatList
        data={items}
        keyExtractor={({ id }) => id}
        initialNumToRender={7}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={more}
        contentContainerStyle={[style, styles.list, { paddingBottom: space.xl + bottom }]}
        ListHeaderComponent={header}
        ListEmptyComponent={items && empty}
        renderItem={({ item, index }) => (
          <>
            {byBook && items?.[index - 1]?.bookId !== item.bookId && (
              <View style={styles.book}>
                <Text variant="heading" level={2}>
                  {item.title}
                </Text>
                <Text variant="small" tone="quiet">
                  {item.author}
                </Text>
              </View>
            )}
            <HighlightItem
              highlight={item}
              label={nameOf(item.labelId)}
              onEdit={setEditing}
              onOpen={onOpen}
            />
          </>
        )}
      />
      {editing && <HighlightSheet id={editing} onClose={() => setEditing(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  book: { paddingTop: space.l },
});
