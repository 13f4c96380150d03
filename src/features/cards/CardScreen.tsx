import Share from 'lucide-react-native/icons/share';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CardMode } from '@protocol';
import { getBook } from '@/data/library/books';
import { coverPath } from '@/domain/book-files';
import { CARD_HEIGHTS, CARD_WIDTH, MAX_QUOTE_CHARS } from '@/domain/card';
import { useTranslation } from '@/i18n';
import { useDeviceSetting } from '@/platform/device-settings';
import { createSurface, SurfaceView } from '@/platform/surface';
import {
  Button,
  IconButton,
  ProgressBar,
  radius,
  Screen,
  Segmented,
  shadow,
  space,
  TextField,
  useContentStyle,
  useFileUrl,
  useWide,
} from '@/ui';
import { useLive } from '../live';
import { DesignControls } from './DesignControls';
import { cardDesign, quoteDraft } from './draft';
import { useCardExport } from './use-card-export';

/** The preview's greatest width and height, as shares of the window. */
const PREVIEW_SHARES = { above: { width: 0.88, height: 0.36 }, beside: { width: 0.34, height: 0.76 } };

export function CardScreen(): ReactNode {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const beside = useWide() && window.width > window.height;
  const insets = useSafeAreaInsets();
  const content = useContentStyle('page');
  const [surface] = useState(createSurface);
  const [mode, setMode] = useState<CardMode>('image');
  const design = useDeviceSetting(cardDesign);
  const { text, bookId } = useDeviceSetting(quoteDraft);
  const book = useLive(getBook, bookId);
  const coverUrl = useFileUrl(book?.coverColor ? coverPath(bookId) : null);
  const letters = [...text];
  const over = letters.length - MAX_QUOTE_CHARS;
  const shown = over > 0 ? `${letters.slice(0, MAX_QUOTE_CHARS).join('')}…` : text;
  const card = useMemo(
    () => ({ design, text: shown, title: book?.title ?? '', author: book?.author ?? '', coverUrl }),
    [design, shown, book, coverUrl],
  );
  const { progress, start } = useCardExport(surface, card);

  useEffect(() => {
    const show = () => void surface.call('showCard', { card, mode }).catch(console.warn);
    show();
    return surface.on('ready', show);
  }, [surface, card, mode]);

  const shares = PREVIEW_SHARES[beside ? 'beside' : 'above'];
  const aspect = CARD_HEIGHTS[design.shape] / CARD_WIDTH;
  const width = Math.floor(Math.min(window.width * shares.width, (window.height * shares.height) / aspect));
  const disabled = over > 0 || text.trim() === '' || progress !== null;
  const quote = (
    <TextField
      label={t('cards.text')}
      multiline
      value={text}
      onChangeText={(typed) => quoteDraft.set({ bookId, text: typed })}
      error={over > 0 ? t('cards.tooLong', { max: MAX_QUOTE_CHARS, over }) : null}
    />
  );
  const [startsTooLong] = useState(over > 0);

  return (
    <Screen
      title={t('highlights.card')}
      width="page"
      scrolls={false}
      actions={
        <IconButton
          glyph={Share}
          label={t('cards.share')}
          disabled={disabled}
          onPress={() => start(mode, 'share')}
        />
      }
    >
      <View style={[content, styles.editor, beside && styles.sideBySide]}>
        <View style={[styles.preview, { width, height: width * aspect }, beside && styles.top]}>
          <SurfaceView surface={surface} label={t('cards.preview')} />
        </View>
        <View style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controls}>
            {startsTooLong && quote}
            <Segmented
              label={t('cards.mode')}
              value={mode}
              onChange={setMode}
              options={(['image', 'video'] as const).map((value) => ({
                value,
                label: t(`cards.modes.${value}`),
              }))}
            />
            <DesignControls
              design={design}
              onChange={(changes) => cardDesign.set({ ...design, ...changes })}
            />
            {!startsTooLong && quote}
          </ScrollView>
          <View style={[styles.actions, { paddingBottom: insets.bottom + space.m }]}>
            {progress === null ? (
              <>
                <Button
                  kind={mode === 'image' ? 'primary' : 'secondary'}
                  label={t('cards.saveImage')}
                  disabled={disabled}
                  onPress={() => start('image', 'save')}
                  style={styles.fill}
                />
                <Button
                  kind={mode === 'video' ? 'primary' : 'secondary'}
                  label={t('cards.saveVideo')}
                  disabled={disabled}
                  onPress={() => start('video', 'save')}
                  style={styles.fill}
                />
              </>
            ) : (
              <>
                <View style={styles.fill}>
                  <ProgressBar label={t('cards.exporting')} share={progress} />
                </View>
                <Button label={t('common.cancel')} onPress={() => surface.call('cancelExport', null)} />
              </>
            )}
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  editor: { flex: 1, gap: space.m, paddingTop: space.xs },
  sideBySide: { flexDirection: 'row', gap: space.xxl },
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.control, boxShadow: shadow.cover },
  top: { alignSelf: 'flex-start' },
  controls: { gap: space.l, paddingBottom: space.l },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingTop: space.s },
});
