import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import type { Target } from '@protocol';
import { labelOf } from '@/domain/page-labels';
import { useTranslation } from '@/i18n';
import { GUTTER, space, TARGET, Text, Touchable } from '@/ui';
import type { Reading } from '../reading';
import { useContents } from '../use-contents';
import { Hint } from './Hint';

const MAX_INDENTS = 4;
/** How many entries show above the current chapter. */
const ENTRIES_BEFORE = 2;

export function Chapters({ reading, go }: { reading: Reading; go(target: Target): void }): ReactNode {
  const { place, pageLabels } = reading.state.getState();
  const current = place?.chapter?.id;
  const { t } = useTranslation();
  const contents = useContents();
  const height = TARGET * Math.max(1, useWindowDimensions().fontScale);
  if (!contents) return <Hint>{t(contents === null ? 'reader.contents.failed' : 'common.loading')}</Hint>;
  return (
    <FlatList
      data={contents}
      initialNumToRender={20}
      initialScrollIndex={contents.length > 12 ? Math.max(0, (current ?? 0) - ENTRIES_BEFORE) : undefined}
      getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
      ListEmptyComponent={<Hint>{t('reader.contents.none')}</Hint>}
      renderItem={({ item: { id, title, depth, page } }) => (
        <Touchable
          {...{ 'aria-current': id === current }}
          accessibilityState={{ selected: id === current }}
          disabled={page === null}
          onPress={() => go({ chapter: id })}
          style={[styles.entry, { height, paddingLeft: GUTTER + Math.min(depth, MAX_INDENTS) * space.l }]}
        >
          <Text
            variant={id === current ? 'strong' : 'body'}
            tone={id === current ? 'accent' : 'ink'}
            numberOfLines={1}
            style={styles.grow}
          >
            {title}
          </Text>
          <Text variant="small" tone="quiet">
            {page !== null && labelOf(pageLabels, page)}
          </Text>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingRight: GUTTER,
    outlineOffset: -2,
  },
});
