import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { BookCover, makeStyles, radius, space, Text } from '@/ui';
import { useSeriesWords, useStateWords } from './book-words';
import { BookButton, MenuOrTick, type ListedProps } from './ListedParts';

const COVER_WIDTH = 44;

export const BookLine = memo(function BookLine(props: ListedProps): ReactNode {
  const styles = useStyles();
  const { book } = props;
  const caption = [useSeriesWords(book), useStateWords(book)].filter(Boolean).join(' · ');
  return (
    <View style={styles.line}>
      <BookButton {...props} style={styles.book}>
        <BookCover book={book} width={COVER_WIDTH} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2} direction={book.titleDirection}>
            {book.title}
          </Text>
          {book.author !== '' && (
            <Text variant="small" numberOfLines={1} direction={book.authorDirection}>
              {book.author}
            </Text>
          )}
          <Text variant="caption" tone="quiet" numberOfLines={2}>
            {caption}
          </Text>
        </View>
      </BookButton>
      <MenuOrTick {...props} style={styles.more} />
    </View>
  );
});

const useStyles = makeStyles((palette) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  book: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingVertical: space.m,
    borderRadius: radius.cover,
  },
  words: { flex: 1, minWidth: 0, alignItems: 'flex-start' },
  more: { marginRight: -space.s },
}));
