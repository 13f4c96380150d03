import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore as useStateOf } from 'zustand';
import type { Book } from '@/data/library/books';
import { pageColours, type Theme } from '@/domain/appearance';
import { useTranslation } from '@/i18n';
import { GUTTER, Icon, space, TARGET, Text, Touchable, useWide } from '@/ui';
import { FocusCountdown } from '../focus';
import { MARGIN_TEXT } from './margin-text';
import type { Reading } from './reading';
import { HEADER_HEIGHT } from './use-presentation';
import { WayLinks } from './WayLinks';

interface HeaderProps {
  book: Book;
  reading: Reading;
  theme: Theme;
  /** The toolbar lies over it, and shows the links itself. */
  covered: boolean;
  onControls(): void;
}

/** Above the page: the way back, the chapter, and the Focus's clock. */
export function Header({ book, reading, theme, covered, onControls }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const wide = useWide();
  const { place, back, beforeText } = useStateOf(reading.state);
  const corner = [styles.corner, wide ? styles.wideCorner : (back || beforeText) && styles.tightCorner];
  return (
    <View style={[styles.header, { top, left: left + GUTTER, right: right + GUTTER }]}>
      <View style={[corner, styles.start]}>
        {Boolean(place?.bookmarks.length) && <Icon glyph={Bookmark} size={18} tone="accent" filled />}
        {!covered && <WayLinks reading={reading} />}
      </View>
      <View style={styles.title}>
        {place && (
          <Text
            {...MARGIN_TEXT}
            numberOfLines={1}
            testID="reader-chapter"
            centred
            style={{ color: pageColours(theme).quiet }}
          >
            {place.chapter?.title ?? book.title}
          </Text>
        )}
        <Touchable
          feedback="fade"
          aria-label={t('reader.controls')}
          onPress={onControls}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={[corner, styles.end]}>
        <FocusCountdown />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  corner: { minWidth: 56, flexDirection: 'row', alignItems: 'center', gap: space.m },
  wideCorner: { minWidth: '28%' },
  tightCorner: { minWidth: 0 },
  start: { flexShrink: 1 },
  end: { justifyContent: 'flex-end' },
  title: { flex: 1, minWidth: TARGET, height: TARGET, justifyContent: 'center' },
});
