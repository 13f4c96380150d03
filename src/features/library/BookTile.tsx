import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ListedBook } from '@/data/library/lists';
import { progress } from '@/domain/pace';
import { useFormat, useTranslation } from '@/i18n';
import { BookCover, Box, Icon, IconButton, radius, space, Text, Touchable } from '@/ui';
import { openBook } from '../routes';

interface BookTileProps {
  book: ListedBook;
  width: number;
  onMenu(bookId: string): void;
  /** While books are being selected: whether this one is, and the way to change that. */
  selected?: boolean;
  onToggle?(bookId: string): void;
  /** False in the first frame of a launch, which leaves the menu's button for the next. */
  whole?: boolean;
}

export const BookTile = memo(function BookTile({
  book,
  width,
  onMenu,
  selected,
  onToggle,
  whole = true,
}: BookTileProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const state =
    book.status === 'finished'
      ? t('library.lists.finished')
      : book.openedAt
        ? format.percent(progress(book.page ?? 1, book.mainEndPage))
        : t('library.new');

  return (
    <Box style={{ width }}>
      <Touchable
        testID="book"
        feedback="fade"
        {...(onToggle && { role: 'checkbox', 'aria-checked': Boolean(selected) })}
        onPress={() => (onToggle ?? openBook)(book.id)}
        onMenu={() => onMenu(book.id)}
        style={[styles.tile, onToggle && !selected && styles.unselected]}
      >
        <BookCover book={book} width={width} />
        <Text variant="label" numberOfLines={1} direction={book.titleDirection}>
          {book.title}
        </Text>
      </Touchable>
      <Box style={styles.footer}>
        <Text variant="caption" tone="quiet" numberOfLines={1} style={styles.state}>
          {state}
        </Text>
        {selected && <Icon glyph={CircleCheck} size={20} tone="accent" />}
        {whole && !onToggle && (
          <IconButton
            glyph={Ellipsis}
            tone="quiet"
            label={t('library.menu.open', { title: book.title })}
            onPress={() => onMenu(book.id)}
            style={styles.more}
          />
        )}
      </Box>
    </Box>
  );
});

const styles = StyleSheet.create({
  tile: { gap: space.s, borderRadius: radius.cover },
  unselected: { opacity: 0.75 },
  footer: { minHeight: space.xl, flexDirection: 'row', alignItems: 'center' },
  state: { flex: 1 },
  more: { margin: -space.s - 2 },
});
