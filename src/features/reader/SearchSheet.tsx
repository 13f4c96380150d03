import { memo, useCallback, useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import type { Passage } from '@protocol';
import type { PageLabels } from '@/domain/page-labels';
import { useFormat, useTranslation } from '@/i18n';
import { Button, GUTTER, ProgressBar, SearchField, Sheet, space, Text, Touchable } from '@/ui';
import { placeCaption } from './place-caption';
import type { Reading } from './reading';
import { useSearch, type Found } from './use-search';

/** About a screenful, which is all that a keystroke has to draw. */
const FIRST_HITS = 7;
const MORE_HITS = 50;
const TYPING_PAUSE_MS = 250;

/** The words last searched for in a sitting, so that the next hit is one tap away. */
const lastWords = new WeakMap<Reading, string>();

interface SearchProps {
  reading: Reading;
  onClose(): void;
}

export function SearchSheet(props: SearchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('reader.search.title')} scrolls={false} onClose={props.onClose}>
      <Search {...props} />
    </Sheet>
  );
}

function Search({ reading, onClose }: SearchProps): ReactNode {
  const { t } = useTranslation();
  const [words, setWords] = useState(lastWords.get(reading) ?? '');
  const [limit, setLimit] = useState(FIRST_HITS);
  const query = words.trim();
  const found = useSearch(query, limit);

  useEffect(() => {
    const timer = setTimeout(() => setLimit(MORE_HITS), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [words]);

  const visit = useCallback(
    (locator: string) => {
      onClose();
      void reading.look(locator);
    },
    [reading, onClose],
  );

  return (
    <>
      <View style={styles.field}>
        <SearchField
          label={t('reader.search.title')}
          autoFocus
          value={words}
          onChangeText={(text) => {
            lastWords.set(reading, text);
            setWords(text);
            setLimit(FIRST_HITS);
          }}
        />
        <Count query={query} found={found?.query === query ? found : undefined} />
      </View>
      {found && (
        <Hits {...found} labels={reading.state.getState().pageLabels} onLimit={setLimit} onVisit={visit} />
      )}
    </>
  );
}

/** The number of hits once it is known, and until then how far the search has got. */
function Count({ query, found }: { query: string; found: Found | undefined }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const underWay = found !== undefined && found.share < 1;
  const ended =
    found && t(found.failed ? 'reader.search.failed' : 'reader.search.found', { count: found.total });
  const busy = underWay
    ? `${t('reader.search.busy')} ${format.percent(found.share)}`
    : t('reader.search.busy');
  return (
    <>
      <Text variant="small" tone="quiet" testID="search-count" aria-live="polite" aria-busy={underWay}>
        {query === '' ? ' ' : (!underWay && ended) || busy}
      </Text>
      <View style={styles.progress}>
        {underWay && <ProgressBar label={t('reader.search.busy')} share={found.share} />}
      </View>
    </>
  );
}

interface HitsProps extends Found {
  labels: PageLabels;
  onLimit(limit: number): void;
  onVisit(locator: string): void;
}

/** A long search reports its hits again and again, and those that are there already are not drawn again. */
const Hit = memo(function Hit({
  locator,
  before,
  text,
  after,
  page,
  chapter,
  labels,
  onVisit,
}: Passage & Pick<HitsProps, 'labels' | 'onVisit'>): ReactNode {
  return (
    <Touchable testID="search-hit" style={styles.hit} onPress={() => onVisit(locator)}>
      <Text variant="caption" tone="quiet" numberOfLines={1}>
        {placeCaption(labels, page, chapter)}
      </Text>
      <Text>
        {before}
        <Text variant="strong" tone="accent">
          {text}
        </Text>
        {after}
      </Text>
    </Touchable>
  );
});

const Hits = memo(function Hits({ query, hits, total, labels, onLimit, onVisit }: HitsProps): ReactNode {
  const { t } = useTranslation();
  const list = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => list.current?.scrollTo({ y: 0, animated: false }), [query]);
  return (
    <ScrollView ref={list} keyboardShouldPersistTaps="handled" onScrollBeginDrag={Keyboard.dismiss}>
      {hits.map((hit, index) => (
        <Hit key={index} {...hit} labels={labels} onVisit={onVisit} />
      ))}
      {hits.length >= MORE_HITS && hits.length < total && (
        <Button kind="plain" label={t('common.more')} onPress={() => onLimit(hits.length + MORE_HITS)} />
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  field: { gap: space.s, paddingHorizontal: GUTTER, paddingVertical: space.xs },
  progress: { height: space.xs },
  hit: { gap: 2, paddingHorizontal: GUTTER, paddingVertical: space.m, outlineOffset: -2 },
});
