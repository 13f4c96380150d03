import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListedHighlight } from '@/data/highlights/search';
import { knownLabel, LABEL_COLOURS } from '@/domain/labels';
import { useTranslation } from '@/i18n';
import { IconButton, space, Text, Touchable } from '@/ui';
import { KeptWord } from '../dictionary';
import { openBook } from '../routes';
import { isPlaced, placeOf } from './caption';
import { useNoteDrafts } from './note-drafts';

interface HighlightItemProps {
  highlight: ListedHighlight;
  /** What its caption begins with, usually its label's name. */
  label: string;
  onEdit(id: string): void;
  /** In place of opening the book there. */
  onOpen?(locator: string): void;
  testID?: string;
}

/** A tap opens its page. One that has no page to open shows its sheet. */
export const HighlightItem = memo(function HighlightItem({
  highlight,
  label,
  onEdit,
  onOpen = (locator) => openBook(highlight.bookId, locator),
  testID = 'highlight',
}: HighlightItemProps): ReactNode {
  const { t } = useTranslation();
  const { id, locator, text, meaning, chapter, labelId } = highlight;
  const held = useNoteDrafts((drafts) => (drafts[id]?.held ? drafts[id] : undefined));
  const note = held?.typed ?? highlight.note;
  return (
    <View style={styles.item}>
      <Touchable
        testID={testID}
        feedback="fade"
        onPress={() => (isPlaced(highlight) ? onOpen(locator) : onEdit(id))}
        onMenu={() => onEdit(id)}
        style={[styles.words, { borderLeftColor: LABEL_COLOURS[knownLabel(labelId)] }]}
      >
        {meaning !== '' && <KeptWord quote={highlight} meaning={meaning} />}
        {text !== '' && !meaning && (
          <Text variant="quote" numberOfLines={8}>
            {text}
          </Text>
        )}
        {note !== '' && (
          <Text variant="small" numberOfLines={6}>
            {note}
          </Text>
        )}
        {held && (
          <Text variant="caption" tone="danger">
            {t('highlights.noteNotSaved')}
          </Text>
        )}
        <Text variant="caption" tone="quiet" numberOfLines={2}>
          {[label, placeOf(highlight, t), chapter].filter(Boolean).join(' · ')}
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
