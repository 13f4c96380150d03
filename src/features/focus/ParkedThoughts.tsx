import { useIsFocused } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getFocusState } from '@/data/focus/state';
import { clearThoughts, getThoughts } from '@/data/focus/thoughts';
import type { Undo } from '@/data/undo';
import { useTranslation } from '@/i18n';
import { Button, Card, IconButton, space, Text } from '@/ui';
import { useLive, useSave } from '../live';

const SUMMARY_LIST_HEIGHT = 112;

/** The list as a summary shows it. */
export function ThoughtList(): ReactNode {
  const { t } = useTranslation();
  const thoughts = useLive(getThoughts);
  if (!thoughts?.length) return null;
  return (
    <View style={styles.list}>
      <Text variant="label" tone="quiet">
        {t('focus.park.list')}
      </Text>
      <ScrollView role="list" tabIndex={0} aria-label={t('focus.park.list')} style={styles.scroller}>
        {thoughts.map(({ id, text }) => (
          <View key={id} role="listitem">
            <Text variant="aside">{text}</Text>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

/** The Library's card. A summary holds the list for as long as it shows. Leaving the tab ends the offer to undo. */
export function ParkedThoughts(): ReactNode {
  const summarised = useLive(getFocusState)?.status === 'ended';
  return useIsFocused() && !summarised && <ThoughtsCard />;
}

function ThoughtsCard(): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const thoughts = useLive(getThoughts) ?? [];
  const [last, setLast] = useState<{ undo: Undo } | null>(null);
  if (thoughts.length === 0 && !last) return null;

  const clear = (ids: string[]) =>
    save(async (writer) => setLast({ undo: await clearThoughts(writer, ids) }));
  return (
    <Card testID="parked-thoughts" style={styles.card}>
      <View style={styles.line}>
        <Text variant="heading" level={2} style={styles.words}>
          {t('focus.park.list')}
        </Text>
        {thoughts.length > 0 && (
          <Button
            kind="plain"
            label={t('common.clear')}
            onPress={() => clear(thoughts.map(({ id }) => id))}
          />
        )}
      </View>
      {thoughts.map(({ id, text }) => (
        <View key={id} style={styles.line}>
          <Text variant="aside" selectable style={styles.words}>
            {text}
          </Text>
          {thoughts.length > 1 && (
            <IconButton
              glyph={Check}
              tone="quiet"
              label={t('focus.park.clearOne', { text })}
              onPress={() => clear([id])}
            />
          )}
        </View>
      ))}
      {last && (
        <View style={styles.line}>
          <Text variant="small" tone="quiet" role="status" style={styles.words}>
            {t('focus.park.cleared')}
          </Text>
          <Button
            kind="plain"
            label={t('focus.park.undo')}
            onPress={async () => (await save(last.undo)) && setLast(null)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: space.s, gap: 2 },
  scroller: { maxHeight: SUMMARY_LIST_HEIGHT, flexGrow: 0 },
  card: { padding: space.s, paddingLeft: space.l },
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingVertical: space.s + 2 },
});
