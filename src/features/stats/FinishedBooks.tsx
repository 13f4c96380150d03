import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { FinishedBook } from '@/data/stats/totals';
import type { CalendarPeriod } from '@/domain/period';
import { useFormat, useTranslation } from '@/i18n';
import { BookCover, Button, mainPart, space, Text, Touchable } from '@/ui';
import { openCardEditor } from '../cards';
import { navigation } from '../routes';

const COVER_WIDTH = 92;

export function FinishedBooks({
  books,
  period,
}: {
  books: FinishedBook[];
  period: CalendarPeriod;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const year = Number(period.first.slice(0, 4));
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
            aria-label={[mainPart(book.title), book.author, format.date(book.day)].join(' ')}
            // A deleted book has no page to open, and no picture any more.
            onPress={book.deleted ? undefined : () => navigation.navigate('Book', { bookId: book.id })}
            style={styles.book}
          >
            <BookCover
              book={book.deleted ? { ...book, coverId: null, coverColor: null } : book}
              width={COVER_WIDTH}
            />
            <Text variant="caption" tone="quiet" centred>
              {format.date(book.day)}
            </Text>
          </Touchable>
        )}
      />
      {period.unit === 'year' && books.length > 0 && (
        <Button
          glyph={Images}
          label={t('stats.yearPicture.make')}
          onPress={() => openCardEditor({ text: t('stats.yearPicture.heading', { year }), bookId: '', year })}
          style={styles.picture}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 2 },
  picture: { alignSelf: 'flex-start', marginTop: space.s },
  list: { marginHorizontal: -space.s },
  book: { margin: space.s, gap: space.s },
});
