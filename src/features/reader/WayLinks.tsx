import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore as useStateOf } from 'zustand';
import { labelOf } from '@/domain/page-labels';
import { useTranslation } from '@/i18n';
import { Icon, space, TARGET, Text, Touchable, type Glyph, type TouchableProps } from '@/ui';
import { MARGIN_TEXT } from './margin-text';
import type { Reading } from './reading';

function Link({ glyph, label, ...props }: TouchableProps & { glyph: Glyph; label: string }): ReactNode {
  return (
    <Touchable feedback="fade" style={styles.link} {...props}>
      <Icon glyph={glyph} size={15} tone="accent" />
      <Text {...MARGIN_TEXT} numberOfLines={2} tone="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One tap back to the page that was left, and one on to where the book's text begins. */
export function WayLinks({ reading }: { reading: Reading }): ReactNode {
  const { t } = useTranslation();
  const { back, beforeText, pageLabels } = useStateOf(reading.state);
  return (
    <>
      {back && (
        <Link
          glyph={Undo2}
          label={t('reader.backTo', { page: labelOf(pageLabels, back.page) })}
          onPress={() => reading.goBack()}
        />
      )}
      {beforeText && (
        <Link
          testID="start-of-text"
          glyph={ChevronsRight}
          label={t('reader.startOfText')}
          onPress={() => reading.jump({ page: 1, textStart: true })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, height: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flexShrink: 1 },
});
