import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Button, Icon, radius, space, TARGET, Text, Touchable, GUTTER, useWide } from '@/ui';
import { navigation } from '../routes';
import { BookTile } from './BookTile';
import type { HomeRow } from './home';

const GAP = space.l + 2;

interface BookRowProps {
  row: HomeRow;
  /** Until the tab's first paint, only the books within the window are drawn. */
  painted: boolean;
  onMenu(bookId: string): void;
}

export function BookRow({ row, painted, onMenu }: BookRowProps): ReactNode {
  const { t } = useTranslation();
  const { books } = row;
  const title = 'list' in row ? t(`library.lists.${row.list}`) : row.name;
  const label = `${title}: ${t('library.seeAll')}`;
  const open = () =>
    'list' in row
      ? navigation.navigate('Books', { list: row.list })
      : navigation.navigate('Shelf', { shelfId: row.shelfId });
  const wide = useWide();
  const gutter = wide ? space.m : GUTTER;
  const width = wide ? 122 : 100;
  const inView = Math.ceil((useWindowDimensions().width - gutter) / (width + GAP));
  if (books.length === 0) return <Button label={title} aria-label={label} onPress={open} />;
  return (
    <View role="region" aria-label={title}>
      <Touchable feedback="fade" aria-label={label} onPress={open} style={styles.header}>
        <Text variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Icon glyph={ChevronRight} size={20} tone="quiet" />
      </Touchable>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -gutter, marginBottom: -space.m }}
        contentContainerStyle={[styles.books, { paddingHorizontal: gutter }]}
      >
        {books.slice(0, painted ? undefined : inView).map((book) => (
          <BookTile key={book.id} book={book} width={width} onMenu={onMenu} />
        ))}
      </ScrollView>
    </View>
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
