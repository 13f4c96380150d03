import BookCheck from 'lucide-react-native/icons/book-check';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore as useStateOf } from 'zustand';
import type { Book } from '@/data/library/books';
import { labelOf } from '@/domain/page-labels';
import { useTranslation } from '@/i18n';
import { Banner, Button, space } from '@/ui';
import { HIDDEN } from '@/ui/web-input';
import { FocusSummary } from '../focus';
import type { Reading } from './reading';
import { Recap } from './Recap';
import { TOOLBAR_HEIGHT } from './Toolbar';
import { FOOTER_HEIGHT, HEADER_HEIGHT } from './use-presentation';

/** The most of the window that notices take from the page. Beyond it they scroll. */
const MAX_SHARE = 0.5;

interface NoticesProps {
  book: Book;
  reading: Reading;
  /** The toolbar is out, and they stand above it. */
  toolbar: boolean;
  /** They keep their room meanwhile. */
  hidden: boolean;
  /** How much room the page has to leave for them. */
  onHeight(height: number): void;
  children: ReactNode;
}

/**
 * What stands above the footer. The page makes room for what stays while the reader goes on. The recap and a Focus's
 * summary lie over it until they are put away, since making room would change the words that it begins with.
 */
export function Notices({ book, reading, toolbar, hidden, onHeight, children }: NoticesProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { place, offer, recap, offersFinish, pageLabels } = useStateOf(reading.state);
  const { setState } = reading.state;
  useEffect(() => () => onHeight(0), [onHeight]);

  const bottom = insets.bottom + FOOTER_HEIGHT + (toolbar ? TOOLBAR_HEIGHT : 0);
  const maxHeight = height * MAX_SHARE;
  const belowHeader = height - bottom - insets.top - HEADER_HEIGHT;
  return (
    <View
      aria-hidden={hidden}
      style={[
        styles.stack,
        { bottom, left: insets.left + space.l, right: insets.right + space.l },
        hidden && styles.hidden,
      ]}
    >
      <ScrollView
        style={[styles.column, { maxHeight: Math.min(maxHeight, belowHeader) }]}
        contentContainerStyle={styles.notices}
      >
        {recap && <Recap lines={recap} onDismiss={() => setState({ recap: null })} />}
        {place && <FocusSummary book={book} place={place} controlsShown={toolbar} />}
      </ScrollView>
      <ScrollView
        onLayout={({ nativeEvent: { layout } }) =>
          onHeight(layout.height && Math.ceil(layout.height) + space.s)
        }
        style={[styles.column, { maxHeight }]}
        contentContainerStyle={styles.notices}
      >
        {offer && (
          <Banner
            glyph={MonitorSmartphone}
            title={t('reader.elsewhere.title', { page: labelOf(pageLabels, offer.page) })}
            onDismiss={() => reading.answerOffer(false)}
          >
            <Button label={t('reader.elsewhere.go')} onPress={() => reading.answerOffer(true)} />
          </Banner>
        )}
        {offersFinish && (
          <Banner
            glyph={BookCheck}
            title={t('reader.end.main')}
            onDismiss={() => setState({ offersFinish: false })}
          >
            <Button kind="primary" label={t('reader.end.finish')} onPress={() => reading.finish()} />
          </Banner>
        )}
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', alignItems: 'center', gap: space.xs, pointerEvents: 'box-none' },
  column: { width: '100%', maxWidth: 480, flexGrow: 0 },
  notices: { gap: space.s },
  hidden: { opacity: 0, pointerEvents: 'none', ...HIDDEN },
});
