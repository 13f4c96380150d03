import Download from 'lucide-react-native/icons/download';
import Highlighter from 'lucide-react-native/icons/highlighter';
import SearchX from 'lucide-react-native/icons/search-x';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { findHighlights, type HighlightFilter } from '@/data/highlights/highlights';
import { useTranslation } from '@/i18n';
import { EmptyState, IconButton, Screen, space, Text, useContentStyle } from '@/ui';
import { useLiveSteady } from '../live';
import { navigation } from '../routes';
import { Filters } from './Filters';
import { HighlightItem } from './HighlightItem';
import { HighlightSheet } from './HighlightSheet';
import { useLabelName } from './labels';
import { useExport } from './use-export';

const FIRST_PAGE = 40;

export function HighlightsScreen(): ReactNode {
  const { t } = useTranslation();
  const content = useContentStyle();
  const nameOf = useLabelName();
  const exportHighlights = useExport();
  const [filter, setFilter] = useState<HighlightFilter>({ words: '', bookId: null, labelId: null });
  const [limit, setLimit] = useState(FIRST_PAGE);
  const [editing, setEditing] = useState<string | null>(null);
  const found = useLiveSteady(findHighlights, filter, limit);
  const filtered = Object.values(filter).some(Boolean);

  return (
    <Screen
      tab
      title={t('shell.highlights')}
      scrolls={false}
      actions={
        <>
          <IconButton
            glyph={Tags}
            label={t('highlights.labels.title')}
            onPress={() => navigation.navigate('Labels')}
          />
          <IconButton
            glyph={Download}
            label={t('highlights.export')}
            disabled={!found?.length}
            onPress={() => exportHighlights(filter.bookId)}
          />
        </>
      }
    >
      <Filters
        filter={filter}
        onChange={(changes) => {
          setFilter({ ...filter, ...changes });
          setLimit(FIRST_PAGE);
        }}
      />
      <FlatList
        data={found}
        keyExtractor={({ id }) => id}
        initialNumToRender={7}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={() => found?.length === limit && setLimit(2 * limit)}
        contentContainerStyle={[content, styles.list]}
        ListEmptyComponent={
          found &&
          (filtered ? (
            <EmptyState
              glyph={SearchX}
              title={t('highlights.noMatch.title')}
              message={t('highlights.noMatch.body')}
            />
          ) : (
            <EmptyState
              glyph={Highlighter}
              title={t('highlights.empty.title')}
              message={t('highlights.empty.body')}
            />
          ))
        }
        renderItem={({ item, index }) => (
          <>
            {found?.[index - 1]?.bookId !== item.bookId && (
              <View style={styles.book}>
                <Text variant="heading" level={2}>
                  {item.title}
                </Text>
                <Text variant="small" tone="quiet">
                  {item.author}
                </Text>
              </View>
            )}
            <HighlightItem highlight={item} label={nameOf(item.labelId)} onEdit={setEditing} />
          </>
        )}
      />
      {editing && <HighlightSheet id={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: space.xl },
  book: { paddingTop: space.l },
});
