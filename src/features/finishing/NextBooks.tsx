import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListedBook } from '@/data/library/lists';
import { useTranslation } from '@/i18n';
import { BookCover, radius, space, Text, Touchable } from '@/ui';

interface NextBooksProps {
  books: ListedBook[];
  coverWidth: number;
  onOpen(book: ListedBook): void;
}

export function NextBooks({ books, coverWidth, onOpen }: NextBooksProps): ReactNode {
  const { t } = useTranslation();
  const alone = books.length === 1;
  return (
    <View role="group" aria-label={t('focus.finished.next')} testID="next-books" style={styles.section}>
      <Text variant="label" tone="quiet" aria-hidden>
        {t('focus.finished.next')}
      </Text>
      <View style={styles.books}>
        {books.map((book) => (
          <Touchable
            key={book.id}
            feedback="fade"
            onPress={() => onOpen(book)}
            style={[styles.book, alone && styles.alone]}
          >
            <BookCover book={book} width={coverWidth} />
            <Text
              variant={alone ? 'quote' : 'caption'}
              centred={!alone}
              numberOfLines={2}
              direction={book.titleDirection}
              style={styles.title}
            >
              {book.title}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s },
  books: { flexDirection: 'row', gap: space.s },
  book: { flex: 1, minWidth: 0, alignItems: 'center', gap: space.s - 2, borderRadius: radius.control },
  alone: { flexDirection: 'row', gap: space.l },
  title: { flexShrink: 1, maxWidth: '100%' },
});
