import { useEffect, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { CallOutput } from '@protocol';
import { useTranslation } from '@/i18n';
import { bookSurface } from '@/platform/surface';
import { GUTTER, SearchField, Sheet, space, Text, Touchable } from '@/ui';
import type { Reading } from './reading';

const FIRST_HITS = 20;

interface SearchSheetProps {
  reading: Reading;
  /** Kept by the reader, so that the next hit is one tap away. */
  words: string;
  onWords(words: string): void;
  onClose(): void;
}

export function SearchSheet({ reading, words, onWords, onClose }: SearchSheetProps): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(FIRST_HITS);
  const [found, setFound] = useState<CallOutput<'search'> & { query: string }>();
  const query = words.trim();

  useEffect(() => {
    let wanted = true;
    bookSurface
      .call('search', { query, limit })
      .then((result) => wanted && setFound({ ...result, query }), console.error);
    return () => void (wanted = false);
  }, [query, limit]);

  return (
    <Sheet title={t('reader.search.title')} scrolls={false} onClose={onClose}>
      <View style={styles.field}>
        <SearchField
          label={t('reader.search.title')}
          autoFocus
          value={words}
          onChangeText={(text) => {
            onWords(text);
            setLimit(FIRST_HITS);
          }}
        />
        <Text variant="small" tone="quiet" testID="search-count" aria-live="polite">
          {query === ''
            ? ' '
            : found?.query === query
              ? t('reader.search.found', { count: found.total })
              : t('reader.search.busy')}
        </Text>
      </View>
      <FlatList
        // Each search starts at the top, with few rows to draw.
        key={found?.query}
        data={found?.hits}
        windowSize={3}
        initialNumToRender={7}
        keyExtractor={({ locator }) => locator}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={() => found?.hits.length === limit && setLimit(4 * limit)}
        renderItem={({ item: { locator, before, text, after, page, chapter } }) => (
          <Touchable
            testID="search-hit"
            style={styles.hit}
            onPress={() => {
              onClose();
              void reading.look(locator);
            }}
          >
            <Text variant="caption" tone="quiet" numberOfLines={1}>
              {[t('reader.page', { page }), chapter].filter(Boolean).join(' · ')}
            </Text>
            <Text>
              {before}
              <Text variant="strong" tone="accent">
                {text}
              </Text>
              {after}
            </Text>
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.s, paddingHorizontal: GUTTER, paddingVertical: space.xs },
  hit: { gap: 2, paddingHorizontal: GUTTER, paddingVertical: space.m, outlineOffset: -2 },
});
