import { FlatList, StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';
import type { FinishedBook } from '@/data/stats/totals';
import { useFormat, useTranslation } from '@/i18n';
import { BookCover, space, Text, Touchable } from '@/ui';
import { navigation } from '../routes';

const COVER_WIDTH = 92;

export function FinishedBooks({ books }: { books: FinishedBook[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.section}>
      <Text variant="heading" level={3}>
        {t('stats.finished.title')}
      </Text>
      <Text variant="small" tone="quiet" testID="stats-finished">
        {books.length > 0 ? t('common.books', { count: books.length }) : t('stats.finished.none')}
      </Text>
      <FlatList
        horizontal
        data={books}
        keyExtractor={(book) => book.finishId}
        style={styles.list}
        renderItem={({ item: book }) => (
          <Touchable
            feedback="fade"
            aria-label={[book.title, book.author, format.date(book.day)].join(' ')}
            // A deleted book has no page to open, and no picture any more.
            onPress={book.deleted ? undefined : () => navigation.navigate('Book', { bookId: book.id })}
            style={styles.book}
          >
            <BookCover book={book.deleted ? { ...book, coverColor: null } : book} width={COVER_WIDTH} />
            <Text variant="caption" tone="quiet" centred>
              {format.date(book.day)}
            </Text>
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2 },
  list: { marginHorizontal: -space.s },
  book: { margin: space.s, gap: space.s },
});
