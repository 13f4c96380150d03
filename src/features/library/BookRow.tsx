import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { ListedBook } from '@/data/library/lists';
import { useTranslation } from '@/i18n';
import { Box, Icon, radius, space, TARGET, Text, Touchable, GUTTER, useWide } from '@/ui';
import { BookTile } from './BookTile';

const GAP = space.l + 2;

interface BookRowProps {
  title: string;
  /** Shown in place of books. */
  hint: string;
  books: ListedBook[];
  /** Until it is true, only the books within the window are drawn. */
  whole: boolean;
  onOpen(): void;
  onMenu(bookId: string): void;
}

export function BookRow({ title, hint, books, whole, onOpen, onMenu }: BookRowProps): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const gutter = wide ? space.m : GUTTER;
  const width = wide ? 122 : 100;
  const inView = Math.ceil((useWindowDimensions().width - gutter) / (width + GAP));
  return (
    <Box role="region" aria-label={title}>
      <Touchable
        feedback="fade"
        aria-label={`${title}: ${t('library.seeAll')}`}
        onPress={onOpen}
        style={styles.header}
      >
        <Text variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Icon glyph={ChevronRight} size={20} tone="quiet" />
      </Touchable>
      {books.length === 0 ? (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={{ marginHorizontal: -gutter, marginBottom: -space.m }}
          contentContainerStyle={[styles.books, { paddingHorizontal: gutter }]}
        >
          {books.slice(0, whole ? undefined : inView).map((book) => (
            <BookTile key={book.id} book={book} width={width} whole={whole} onMenu={onMenu} />
          ))}
        </ScrollView>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    borderRadius: radius.control,
  },
  title: { flexShrink: 1 },
  books: { gap: GAP, paddingTop: space.xs, paddingBottom: space.m },
});
