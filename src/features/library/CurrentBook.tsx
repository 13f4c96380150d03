import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { minutesFor, pagesLeft, progress } from '@/domain/pace';
import { tintOf } from '@/domain/tint';
import { useFormat, useTranslation } from '@/i18n';
import {
  BookCover,
  coverColorOf,
  Icon,
  ProgressBar,
  radius,
  space,
  TARGET,
  Text,
  Touchable,
  useWide,
} from '@/ui';
import { FocusBar } from '../focus';
import { openListed } from '../open-listed';
import type { Current } from './home';

const NARROW_WINDOW = 360;

interface CurrentBookProps extends Current {
  onMenu(bookId: string): void;
}

export function CurrentBook({ book, isNext, lastLines, pageMs, onMenu }: CurrentBookProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const wide = useWide();
  const narrow = useWindowDimensions().width < NARROW_WINDOW;
  const tint = tintOf(coverColorOf(book));
  const page = book.page ?? 1;
  const share = progress(page, book.mainEndPage);
  const minutes = minutesFor(pagesLeft(page, book.mainEndPage), pageMs);
  const left = minutes > 0 ? ` · ${t('common.timeLeft', { time: format.duration(minutes) })}` : '';

  return (
    <View style={[styles.card, wide && styles.wideCard, { backgroundColor: tint.ground }]}>
      <Touchable
        testID="current-book"
        feedback="fade"
        onPress={() => openListed(book)}
        onMenu={() => onMenu(book.id)}
        style={[styles.book, wide && styles.wideBook]}
      >
        <BookCover alone book={book} width={wide ? 148 : narrow ? 84 : 104} />
        <View style={styles.words}>
          <Text variant="label" style={[styles.lead, { color: tint.quiet }]}>
            {t(isNext ? 'library.upNext' : 'library.continue')}
          </Text>
          <Text
            variant={wide ? 'display' : narrow ? 'heading' : 'title'}
            numberOfLines={3}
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
          <View style={styles.progress}>
            <View aria-hidden>
              <ProgressBar
                label={t('library.progress')}
                share={share}
                color={tint.ink}
                trackColor={`${tint.ink}40`}
              />
            </View>
            <Text variant="small" style={{ color: tint.ink }}>
              {format.percent(share) + left}
            </Text>
          </View>
        </View>
      </Touchable>
      <Touchable
        aria-label={t('library.menu.open', { title: book.title })}
        feedback="fade"
        onPress={() => onMenu(book.id)}
        style={styles.more}
      >
        <Icon glyph={Ellipsis} color={tint.quiet} />
      </Touchable>
      <FocusBar tint={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.l, padding: space.l + 2, borderRadius: radius.sheet },
  wideCard: { padding: space.xl + space.xs },
  book: { flexDirection: 'row', gap: space.l + 2, borderRadius: radius.cover },
  wideBook: { gap: space.xl + space.s },
  more: {
    position: 'absolute',
    top: space.xs + 2,
    right: space.s,
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  lead: { paddingRight: space.xl + space.s },
  words: { flex: 1, gap: 2 },
  lines: { maxWidth: 640, marginTop: space.s },
  progress: { flexGrow: 1, justifyContent: 'flex-end', maxWidth: 420, gap: space.s - 2, paddingTop: space.m },
});
