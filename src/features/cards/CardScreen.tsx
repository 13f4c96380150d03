import Share from 'lucide-react-native/icons/share';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CardMode } from '@protocol';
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
  useWide,
} from '@/ui';
import { DesignControls } from './DesignControls';
import { cardDesign, quoteDraft } from './draft';
import { useCard } from './use-card';
import { useCardExport } from './use-card-export';

const MODES = ['image', 'video'] as const;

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
  const draft = useDeviceSetting(quoteDraft);
  const { text } = draft;
  const letters = [...text];
  const over = letters.length - MAX_QUOTE_CHARS;
  const shown = over > 0 ? `${letters.slice(0, MAX_QUOTE_CHARS).join('')}…` : text;
  const card = useCard({ ...draft, text: shown }, design);
  const { making, progress, start } = useCardExport(surface, card);

  useEffect(() => {
    // A surface that fails shows it again when it has restarted.
    const show = () => void surface.call('showCard', { card, mode }).catch(console.warn);
    show();
    return surface.on('ready', show);
  }, [surface, card, mode]);

  const shares = PREVIEW_SHARES[beside ? 'beside' : 'above'];
  const aspect = CARD_HEIGHTS[design.shape] / CARD_WIDTH;
  const width = Math.floor(Math.min(window.width * shares.width, (window.height * shares.height) / aspect));
  const disabled = over > 0 || text.trim() === '' || making !== null;
  const quote = (
    <TextField
      label={t(draft.year ? 'cards.heading' : 'cards.text')}
      multiline
      value={text}
      onChangeText={(typed) => quoteDraft.set({ ...draft, text: typed })}
      error={over > 0 ? t('cards.tooLong', { max: MAX_QUOTE_CHARS, over }) : null}
    />
  );
  const [startsTooLong] = useState(over > 0);

  return (
    <Screen
      title={t(draft.year ? 'cards.yearTitle' : 'highlights.card')}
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
              options={MODES.map((value) => ({
                value,
                label: t(`cards.modes.${value}`),
              }))}
            />
            <DesignControls
              design={design}
              hasQuote={!draft.year}
              onChange={(changes) => cardDesign.set({ ...design, ...changes })}
            />
            {!startsTooLong && quote}
          </ScrollView>
          {/* Cancel has a row of its own, where the second half of a double tap on Save can't land. */}
          {making === 'video' && (
            <View style={styles.actions}>
              <View style={styles.fill}>
                <ProgressBar label={t('cards.exporting')} share={progress} />
              </View>
              <Button label={t('common.cancel')} onPress={() => surface.call('cancelExport', null)} />
            </View>
          )}
          <View style={[styles.actions, { paddingBottom: insets.bottom + space.m }]}>
            {MODES.map((value) => (
              <Button
                key={value}
                kind={value === mode ? 'primary' : 'secondary'}
                label={t(value === 'image' ? 'cards.saveImage' : 'cards.saveVideo')}
                disabled={disabled}
                onPress={() => start(value, 'save')}
                style={styles.fill}
              />
            ))}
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
