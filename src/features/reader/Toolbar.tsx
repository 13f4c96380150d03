import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import FileImage from 'lucide-react-native/icons/file-image';
import Headphones from 'lucide-react-native/icons/headphones';
import LetterText from 'lucide-react-native/icons/letter-text';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import Timer from 'lucide-react-native/icons/timer';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore as useStateOf } from 'zustand';
import type { Book } from '@/data/library/books';
import type { Command } from '@/domain/reading-keys';
import { useTranslation } from '@/i18n';
import { HAS_KEYBOARD } from '@/platform/keys';
import { bookSurface } from '@/platform/surface';
import { Icon, IconButton, makeStyles, radius, shadow, space, Text, Touchable } from '@/ui';
import type { AppearanceControl } from '../appearance';
import { navigation } from '../routes';
import type { Reading } from './reading';
import { Scrubber } from './Scrubber';
import { FOOTER_HEIGHT, HEADER_HEIGHT } from './use-presentation';
import { WayLinks } from './WayLinks';

/** With the room above it that notices keep free. */
export const TOOLBAR_HEIGHT = 152;
const ZOOM_BUTTONS_WIDTH = 520;

const TOOLS = [
  { command: 'contents', glyph: List, label: 'reader.contents.title' },
  { command: 'appearance', glyph: ALargeSmall, label: 'reader.appearance.title' },
  { command: 'speech', glyph: Headphones, label: 'reader.speech.start' },
  { command: 'focus', glyph: Timer, label: 'focus.title' },
] as const;

interface ToolbarProps {
  book: Book;
  reading: Reading;
  control: AppearanceControl;
  run(command: Command): void;
}

/** For pages of a fixed size: the text view, and where there are no fingers to pinch with, zoom. */
function ViewButtons({ reading, control }: Pick<ToolbarProps, 'reading' | 'control'>): ReactNode {
  const { t } = useTranslation();
  const { zooms, hasTextView } = useStateOf(reading.state, (state) => state.abilities);
  const { textView } = control.appearance;
  const roomy = useWindowDimensions().width >= ZOOM_BUTTONS_WIDTH;
  return (
    <>
      {zooms && HAS_KEYBOARD && roomy && (
        <>
          <IconButton
            glyph={ZoomOut}
            label={t('reader.zoomOut')}
            onPress={() => bookSurface.call('zoom', 'out')}
          />
          <IconButton
            glyph={ZoomIn}
            label={t('reader.zoomIn')}
            onPress={() => bookSurface.call('zoom', 'in')}
          />
        </>
      )}
      {hasTextView && (
        <IconButton
          glyph={textView ? FileImage : LetterText}
          label={t(textView ? 'reader.textView.leave' : 'reader.textView.enter')}
          onPress={() => control.change({ textView: !textView }, true)}
        />
      )}
    </>
  );
}

export function Toolbar({ book, reading, control, run }: ToolbarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bookmarked = useStateOf(reading.state, ({ place }) => Boolean(place?.bookmarks.length));
  const hasLinks = useStateOf(reading.state, ({ back, beforeText }) => back !== null || beforeText);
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
        <ViewButtons reading={reading} control={control} />
        <IconButton glyph={Search} label={t('reader.search.title')} onPress={() => run('search')} />
        <IconButton
          glyph={Bookmark}
          filled={bookmarked}
          tone={bookmarked ? 'accent' : 'ink'}
          label={t(bookmarked ? 'reader.bookmark.remove' : 'reader.bookmark.add')}
          onPress={() => run('bookmark')}
        />
      </View>
      {hasLinks && (
        <View
          style={[styles.links, { top: insets.top + HEADER_HEIGHT + space.s, left: insets.left + space.m }]}
        >
          <WayLinks reading={reading} />
        </View>
      )}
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
  links: {
    position: 'absolute',
    paddingHorizontal: space.l,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
    boxShadow: shadow.floating,
  },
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
