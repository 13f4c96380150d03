import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListedHighlight } from '@/data/highlights/highlights';
import { knownLabel, LABEL_COLOURS } from '@/domain/labels';
import { useTranslation } from '@/i18n';
import { IconButton, space, Text, Touchable } from '@/ui';
import { openBook } from '../routes';

interface HighlightItemProps {
  highlight: ListedHighlight;
  label: string;
  onEdit(id: string): void;
}

export const HighlightItem = memo(function HighlightItem({
  highlight,
  label,
  onEdit,
}: HighlightItemProps): ReactNode {
  const { t } = useTranslation();
  const { id, bookId, locator, text, note, page, chapter, labelId } = highlight;
  return (
    <View style={styles.item}>
      <Touchable
        testID="highlight"
        feedback="fade"
        onPress={() => openBook(bookId, locator)}
        onMenu={() => onEdit(id)}
        style={[styles.words, { borderLeftColor: LABEL_COLOURS[knownLabel(labelId)] }]}
      >
        <Text variant="quote" numberOfLines={8}>
          {text}
        </Text>
        {note !== '' && (
          <Text variant="small" numberOfLines={6}>
            {note}
          </Text>
        )}
        <Text variant="caption" tone="quiet" numberOfLines={1}>
          {[label, t('reader.page', { page }), chapter].filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      <IconButton
        glyph={Ellipsis}
        tone="quiet"
        label={t('highlights.edit')}
        onPress={() => onEdit(id)}
        style={styles.edit}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: space.m },
  words: { flex: 1, gap: space.s - 2, paddingLeft: space.m + 2, borderLeftWidth: 3 },
  edit: { marginRight: -space.s, marginTop: -space.s },
});
