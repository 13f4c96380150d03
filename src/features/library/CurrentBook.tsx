import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { minutesFor, pagesLeft, progress } from '@/domain/pace';
import { tintOf } from '@/domain/tint';
import { useFormat, useTranslation } from '@/i18n';
import { BookCover, Box, coverColorOf, ProgressBar, radius, space, Text, Touchable, useWide } from '@/ui';
import { openBook } from '../routes';
import type { Current } from './home';

const NARROW_WINDOW = 360;

interface CurrentBookProps extends Current {
  onMenu(bookId: string): void;
}

export function CurrentBook({ book, lastLines, pageMs, onMenu }: CurrentBookProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWide();
  const narrow = useWindowDimensions().width < NARROW_WINDOW;
  const tint = tintOf(coverColorOf(book));
  const page = book.page ?? 1;
  const finished = book.status === 'finished';
  const share = finished ? 1 : progress(page, book.mainEndPage);
  const left = finished
    ? t('library.lists.finished')
    : t('common.timeLeft', { time: format.duration(minutesFor(pagesLeft(page, book.mainEndPage), pageMs)) });

  return (
    <Touchable
      testID="current-book"
      feedback="fade"
      onPress={() => openBook(book.id)}
      onMenu={() => onMenu(book.id)}
      style={[styles.card, wide && styles.wide, { backgroundColor: tint.ground }]}
    >
      <BookCover book={book} width={wide ? 148 : narrow ? 84 : 104} />
      <Box style={styles.words}>
        <Text variant="label" style={{ color: tint.quiet }}>
          {t('library.continue')}
        </Text>
        <Text
          variant={wide ? 'display' : narrow ? 'heading' : 'title'}
          numberOfLines={wide ? 2 : 3}
          direction={book.titleDirection}
          style={{ color: tint.ink }}
        >
          {book.title}
        </Text>
        <Text
          variant="small"
          numberOfLines={1}
          direction={book.authorDirection}
          style={{ color: tint.quiet }}
        >
          {book.author}
        </Text>
        {wide && lastLines ? (
          <Text variant="aside" numberOfLines={2} style={[styles.lines, { color: tint.quiet }]}>
            {lastLines}
          </Text>
        ) : null}
        <Box style={styles.progress}>
          <Box aria-hidden>
            <ProgressBar
              label={t('library.progress')}
              share={share}
              color={tint.ink}
              trackColor={`${tint.ink}40`}
            />
          </Box>
          <Text variant="small" style={{ color: tint.ink }}>{`${format.percent(share)} · ${left}`}</Text>
        </Box>
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.l + 2, padding: space.l + 2, borderRadius: radius.sheet },
  wide: { gap: space.xl + space.s, padding: space.xl + space.xs },
  words: { flex: 1, gap: 2 },
  lines: { maxWidth: 640, marginTop: space.s },
  progress: { flexGrow: 1, justifyContent: 'flex-end', maxWidth: 420, gap: space.s - 2, paddingTop: space.m },
});
