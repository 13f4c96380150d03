import Bookmark from 'lucide-react-native/icons/bookmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore as useStateOf } from 'zustand';
import type { Book } from '@/data/library/books';
import { pageColours, type Theme } from '@/domain/appearance';
import { useFormat, useTranslation } from '@/i18n';
import { bookSurface } from '@/platform/surface';
import { GUTTER, Icon, radius, space, TARGET, Text, Touchable } from '@/ui';
import { SEEN_ON_FOCUS } from '@/ui/web-input';
import { FocusCountdown } from '../focus';
import { useMinutesLeft } from '../stats';
import type { Reading } from './reading';
import { FOOTER_HEIGHT, HEADER_HEIGHT } from './use-presentation';

const SIDE_WIDTH = '39%';
/** A turn button's focus ring lies inside it, and its face must leave that uncovered. */
const RING_WIDTH = 2;
const QUIET = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1.3 } as const;

interface MarginsProps {
  book: Book;
  reading: Reading;
  theme: Theme;
  onControls(): void;
}

interface TurnButtonProps {
  step: 'forward' | 'backward';
  theme: Theme;
}

/** For a screen reader or the Tab key, which can't tap the page's edge. It lies unseen over a corner of the footer. */
const TurnButton = memo(function TurnButton({ step, theme }: TurnButtonProps): ReactNode {
  const { t } = useTranslation();
  const label = t(step === 'forward' ? 'reader.next' : 'reader.previous');
  return (
    <Touchable
      feedback="fade"
      aria-label={label}
      onPress={() => bookSurface.call('turn', step)}
      style={[styles.turn, step === 'forward' ? styles.right : styles.left]}
      {...SEEN_ON_FOCUS}
    >
      <View style={[styles.turnFace, { backgroundColor: pageColours(theme).background }]}>
        <Text {...QUIET} centred tone="accent">
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

/** The chapter above the page, and the page number and time left below it. */
export function Margins({ book, reading, theme, onControls }: MarginsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const { place, back, movedTo } = useStateOf(reading.state);
  const minutes = useMinutesLeft(book, movedTo?.page ?? 1);
  if (!place) return null;

  const { page, lastPage, screensLeft } = place;
  const colour = { color: pageColours(theme).quiet };
  const sides = { left: insets.left + GUTTER, right: insets.right + GUTTER };
  return (
    <>
      <View style={[styles.header, sides, { top: insets.top }]}>
        <View style={styles.corner}>
          {place.bookmarks.length > 0 && <Icon glyph={Bookmark} size={18} tone="accent" filled />}
        </View>
        <View style={styles.title}>
          <Text {...QUIET} testID="reader-chapter" centred style={colour}>
            {place.chapter?.title ?? book.title}
          </Text>
          <Touchable
            feedback="fade"
            aria-label={t('reader.controls')}
            onPress={onControls}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View style={[styles.corner, styles.end]}>
          <FocusCountdown />
        </View>
      </View>
      <View style={[styles.footer, sides, { bottom: insets.bottom }]}>
        <Text {...QUIET} style={[styles.side, colour]}>
          {minutes && !back ? t('common.timeLeft', { time: format.duration(minutes) }) : ''}
        </Text>
        <Text {...QUIET} testID="reader-page" aria-live="polite" style={colour}>
          {`${page === lastPage ? page : `${page}–${lastPage}`} / ${book.totalPages}`}
        </Text>
        <Text {...QUIET} testID="reader-screens" style={[styles.side, styles.ending, colour]}>
          {screensLeft > 0 ? t('reader.screensLeft', { count: screensLeft }) : t('reader.chapterEnds')}
        </Text>
        <TurnButton step="backward" theme={theme} />
        <TurnButton step="forward" theme={theme} />
        {back && (
          <Touchable feedback="fade" onPress={() => reading.goBack()} style={styles.back}>
            <Icon glyph={Undo2} size={15} tone="accent" />
            <Text {...QUIET} tone="accent" style={styles.backLabel}>
              {t('reader.backTo', { page: back.page })}
            </Text>
          </Touchable>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  corner: { minWidth: 64 },
  end: { alignItems: 'flex-end' },
  title: { flex: 1, height: TARGET, justifyContent: 'center' },
  footer: {
    position: 'absolute',
    height: FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  side: { flex: 1 },
  ending: { textAlign: 'right' },
  turn: {
    position: 'absolute',
    width: SIDE_WIDTH,
    maxWidth: 200,
    height: TARGET,
    borderRadius: radius.control,
    outlineOffset: -RING_WIDTH,
  },
  turnFace: {
    flex: 1,
    margin: RING_WIDTH,
    justifyContent: 'center',
    borderRadius: radius.control - RING_WIDTH,
    opacity: 0,
  },
  back: {
    position: 'absolute',
    left: 0,
    maxWidth: SIDE_WIDTH,
    height: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  backLabel: { flexShrink: 1 },
  left: { left: 0 },
  right: { right: 0 },
});
