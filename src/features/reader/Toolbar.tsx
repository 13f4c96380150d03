import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Headphones from 'lucide-react-native/icons/headphones';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore as useStateOf } from 'zustand';
import type { Book } from '@/data/library/books';
import { useTranslation } from '@/i18n';
import { Icon, IconButton, makeStyles, radius, shadow, Slider, space, Text, Touchable } from '@/ui';
import { navigation } from '../routes';
import type { Reading } from './reading';
import type { Command } from './Shortcuts';
import { useContents } from './use-contents';
import { FOOTER_HEIGHT, HEADER_HEIGHT } from './use-presentation';

/** With the room above it that notices keep free. */
export const TOOLBAR_HEIGHT = 156;

const TOOLS = [
  { command: 'contents', glyph: List, label: 'reader.contents.title' },
  { command: 'appearance', glyph: ALargeSmall, label: 'reader.appearance.title' },
  { command: 'speech', glyph: Headphones, label: 'reader.speech.start' },
  { command: 'focus', glyph: Timer, label: 'focus.title' },
] as const;

interface ToolbarProps {
  book: Book;
  reading: Reading;
  run(command: Command): void;
}

function Scrubber({ book, reading }: Omit<ToolbarProps, 'run'>): ReactNode {
  const { t } = useTranslation();
  const contents = useContents();
  const { place, direction } = useStateOf(reading.state);
  const [dragged, setDragged] = useState<number | null>(null);
  const page = dragged ?? place?.page ?? 1;
  const chapter =
    dragged === null
      ? place?.chapter?.title
      : contents?.findLast((entry) => entry.page !== null && entry.page <= page)?.title;
  const caption = [t('reader.page', { page }), chapter].filter(Boolean).join(' · ');
  return (
    <View style={{ paddingHorizontal: space.s }}>
      <Text
        variant="caption"
        tone={dragged === null ? 'quiet' : 'accent'}
        centred
        numberOfLines={1}
        aria-hidden
      >
        {caption}
      </Text>
      <Slider
        label={t('reader.position')}
        value={page}
        valueText={caption}
        min={1}
        max={book.totalPages}
        step={1}
        inverted={direction === 'rtl'}
        onChange={setDragged}
        onCommit={(to) => reading.jump({ page: to }).finally(() => setDragged(null))}
      />
    </View>
  );
}

export function Toolbar({ book, reading, run }: ToolbarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bookmarked = useStateOf(reading.state, ({ place }) => Boolean(place?.bookmarks.length));
  return (
    <>
      <View
        style={[
          styles.top,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left + space.s,
            paddingRight: insets.right + space.s,
            minHeight: insets.top + HEADER_HEIGHT,
          },
        ]}
      >
        <IconButton glyph={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
        <Text
          variant="heading"
          level={1}
          numberOfLines={1}
          direction={book.titleDirection}
          style={styles.title}
        >
          {book.title}
        </Text>
        <IconButton glyph={Search} label={t('reader.search.title')} onPress={() => run('search')} />
        <IconButton
          glyph={Bookmark}
          filled={bookmarked}
          tone={bookmarked ? 'accent' : 'ink'}
          label={t(bookmarked ? 'reader.bookmark.remove' : 'reader.bookmark.add')}
          onPress={() => run('bookmark')}
        />
      </View>
      <View style={[styles.dock, { bottom: insets.bottom + FOOTER_HEIGHT }]}>
        <View style={styles.panel}>
          <Scrubber book={book} reading={reading} />
          <View style={styles.tools}>
            {TOOLS.map(({ command, glyph, label }) => (
              <Touchable key={command} onPress={() => run(command)} style={styles.tool}>
                <Icon glyph={glyph} tone={command === 'focus' ? 'accent' : 'ink'} />
                <Text
                  variant="caption"
                  tone={command === 'focus' ? 'accent' : 'ink'}
                  centred
                  maxFontSizeMultiplier={1.4}
                >
                  {t(label)}
                </Text>
              </Touchable>
            ))}
          </View>
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  top: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: palette.raised,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  title: { flex: 1, paddingHorizontal: space.xs },
  dock: {
    position: 'absolute',
    left: space.m,
    right: space.m,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 520,
    padding: space.s,
    paddingTop: space.m,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
    boxShadow: shadow.floating,
  },
  tools: { flexDirection: 'row' },
  tool: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.s - 2, borderRadius: radius.card },
}));
