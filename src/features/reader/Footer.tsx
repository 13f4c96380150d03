import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as v from 'valibot';
import { useStore as useStateOf } from 'zustand';
import type { Book } from '@/data/library/books';
import { getMsPerPage } from '@/data/stats/sessions';
import { pageColours, type Theme } from '@/domain/appearance';
import { layoutOf } from '@/domain/pages';
import { useFormat, useTranslation } from '@/i18n';
import { deviceSetting, useDeviceSetting } from '@/platform/device-settings';
import { bookSurface } from '@/platform/surface';
import { GUTTER, Icon, radius, space, TARGET, Text, Touchable } from '@/ui';
import { SEEN_ON_FOCUS } from '@/ui/web-input';
import { useLive } from '../live';
import { chapterShare, minutesLeft, pageText } from './footer-figures';
import { MARGIN_TEXT } from './margin-text';
import type { Reading } from './reading';
import { FOOTER_HEIGHT } from './use-presentation';

/** What the footer shows, in the order in which a tap goes through them. */
const DETAILS = ['all', 'chapter', 'page', 'nothing'] as const;
const detailSetting = deviceSetting('footer', v.picklist(DETAILS), 'all');

interface TurnButtonProps {
  side: 'left' | 'right';
  direction: 'ltr' | 'rtl';
  theme: Theme;
}

/** For a screen reader or the Tab key, which can't tap the page's edge. It lies unseen in a corner of the footer. */
const TurnButton = memo(function TurnButton({ side, direction, theme }: TurnButtonProps): ReactNode {
  const { t } = useTranslation();
  const forward = (side === 'right') === (direction === 'ltr');
  return (
    <Touchable
      feedback="fade"
      aria-label={t(forward ? 'reader.next' : 'reader.previous')}
      onPress={() => bookSurface.call('turn', forward ? 'forward' : 'backward')}
      style={[styles.turn, styles[side]]}
      {...SEEN_ON_FOCUS}
    >
      <View style={[styles.turnFace, { backgroundColor: pageColours(theme).background }]}>
        <Icon glyph={side === 'left' ? ChevronLeft : ChevronRight} tone="accent" />
      </View>
    </Touchable>
  );
});

/** Below the page: its number, the time left in the book and in the chapter, and how much of the chapter is read. */
export function Footer({ book, reading, theme }: { book: Book; reading: Reading; theme: Theme }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { bottom, left, right } = useSafeAreaInsets();
  const detail = useDeviceSetting(detailSetting);
  const state = useStateOf(reading.state);
  const pageMs = useLive(getMsPerPage, layoutOf(book.edition));
  const { place, unsaved, direction } = state;

  const color = pageColours(theme).quiet;
  const minutes = minutesLeft(state, book.mainEndPage, pageMs);
  const timeLeft = (where: 'book' | 'chapter') =>
    minutes?.[where]
      ? t(`reader.footer.${where}`, { time: format.duration(minutes[where]).replace(/ /g, '\u00a0') })
      : '';
  const showsChapter = detail === 'all' || detail === 'chapter';
  const hasChapters = Boolean(place?.chapter) || state.chapterEnd < book.totalPages - 1;
  return (
    <View style={[styles.footer, { bottom, left, right }]}>
      <Touchable
        feedback="fade"
        testID="reader-footer"
        aria-label={detail === 'nothing' || !place ? t('reader.footer.show') : undefined}
        accessibilityHint={t('reader.footer.hint')}
        onPress={() => detailSetting.set(DETAILS[DETAILS.indexOf(detail) + 1] ?? 'all')}
        style={styles.figures}
      >
        <Text {...MARGIN_TEXT} numberOfLines={2} tone="danger" style={[styles.side, !unsaved && { color }]}>
          {unsaved ? t('reader.footer.unsaved') : detail === 'all' && timeLeft('book')}
        </Text>
        {place && detail !== 'nothing' && (
          <Text {...MARGIN_TEXT} testID="reader-page" aria-live="polite" style={[styles.page, { color }]}>
            {pageText(place, state, book.totalPages)}
          </Text>
        )}
        <Text {...MARGIN_TEXT} numberOfLines={2} style={[styles.side, styles.ending, { color }]}>
          {showsChapter && hasChapters && timeLeft('chapter')}
        </Text>
      </Touchable>
      {place && showsChapter && (
        <View aria-hidden style={[styles.track, direction === 'rtl' && styles.fromRight]}>
          <View style={[StyleSheet.absoluteFill, styles.faint, { backgroundColor: color }]} />
          <View
            testID="chapter-progress"
            style={{ height: 1, width: `${chapterShare(place) * 100}%`, backgroundColor: color }}
          />
        </View>
      )}
      <TurnButton side="left" direction={direction} theme={theme} />
      <TurnButton side="right" direction={direction} theme={theme} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { position: 'absolute', height: FOOTER_HEIGHT },
  figures: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: GUTTER,
    outlineOffset: -2,
  },
  side: { flex: 1 },
  page: { fontVariant: ['tabular-nums'] },
  ending: { textAlign: 'right' },
  track: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: space.xs, pointerEvents: 'none' },
  fromRight: { alignItems: 'flex-end' },
  faint: { opacity: 0.2 },
  turn: {
    position: 'absolute',
    top: 0,
    width: TARGET,
    height: TARGET,
    borderRadius: radius.control,
    outlineOffset: -2,
  },
  turnFace: {
    flex: 1,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    opacity: 0,
  },
  left: { left: 0 },
  right: { right: 0 },
});
