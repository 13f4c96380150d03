import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { BookCover, radius, space, Text } from '@/ui';
import { useStateWords } from './book-words';
import { BookButton, MenuOrTick, type ListedProps } from './ListedParts';

interface BookTileProps extends ListedProps {
  width: number;
  /** Shows its number in its series. */
  numbered?: boolean;
}

export const BookTile = memo(function BookTile({ width, numbered, ...props }: BookTileProps): ReactNode {
  const { t } = useTranslation();
  const { book } = props;
  const state = useStateWords(book);
  const number = numbered && book.series && book.seriesNumber !== null;
  return (
    <View style={{ width }}>
      <BookButton {...props} style={styles.tile}>
        <BookCover book={book} width={width} />
        <Text variant="label" numberOfLines={1} direction={book.titleDirection}>
          {book.title}
        </Text>
      </BookButton>
      <View style={styles.footer}>
        <Text variant="caption" tone="quiet" numberOfLines={1} style={styles.state}>
          {number ? `${t('library.number', { number: book.seriesNumber })} · ${state}` : state}
        </Text>
        <MenuOrTick {...props} style={styles.more} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { gap: space.s, borderRadius: radius.cover },
  footer: { minHeight: space.xl, flexDirection: 'row', alignItems: 'center' },
  state: { flex: 1 },
  more: { margin: -space.s - 2 },
});
