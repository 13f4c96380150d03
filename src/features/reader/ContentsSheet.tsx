import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Target } from '@protocol';
import type { Book } from '@/data/library/books';
import { getBookmarks } from '@/data/reading/bookmarks';
import { useTranslation } from '@/i18n';
import { Button, GUTTER, Row, Segmented, Sheet, space, TARGET, Text, TextField, Touchable } from '@/ui';
import { useLive } from '../live';
import type { Reading } from './reading';
import { useContents } from './use-contents';

const MAX_INDENTS = 4;
/** How many entries show above the current chapter. */
const ENTRIES_BEFORE = 2;

interface ListProps {
  book: Book;
  go(target: Target): void;
}

function Chapters({ current, go }: { current: number | undefined; go: ListProps['go'] }): ReactNode {
  const { t } = useTranslation();
  const contents = useContents();
  const height = TARGET * Math.max(1, useWindowDimensions().fontScale);
  if (!contents) return <Hint>{t('common.loading')}</Hint>;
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
            {page}
          </Text>
        </Touchable>
      )}
    />
  );
}

function Bookmarks({ book, go }: ListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FlatList
      data={useLive(getBookmarks, book.id)}
      ListEmptyComponent={<Hint>{t('reader.contents.noBookmarks')}</Hint>}
      renderItem={({ item: { locator, page, chapter, text } }) => (
        <Row
          label={[t('reader.page', { page }), chapter].filter(Boolean).join(' · ')}
          detail={text || undefined}
          onPress={() => go({ locator })}
        />
      )}
    />
  );
}

function GoToPage({ book, go }: ListProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const page = Number(typed);
  const valid = Number.isInteger(page) && page >= 1 && page <= book.totalPages;
  const submit = () => valid && go({ page });
  return (
    <View style={styles.goTo}>
      <View style={styles.grow}>
        <TextField
          label={t('reader.contents.goTo')}
          inputMode="numeric"
          placeholder={`1–${book.totalPages}`}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          error={typed && !valid ? t('reader.contents.range', { total: book.totalPages }) : null}
        />
      </View>
      <Button label={t('reader.contents.go')} disabled={!valid} onPress={submit} style={styles.go} />
    </View>
  );
}

const Hint = ({ children }: { children: string }): ReactNode => (
  <Text tone="quiet" centred style={styles.hint}>
    {children}
  </Text>
);

export function ContentsSheet({
  book,
  reading,
  onClose,
}: {
  book: Book;
  reading: Reading;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [list, setList] = useState<'title' | 'bookmarks'>('title');
  const go = (target: Target) => {
    onClose();
    void reading.jump(target);
  };
  return (
    <Sheet title={book.title} scrolls={false} onClose={onClose} footer={<GoToPage book={book} go={go} />}>
      <View style={styles.switch}>
        <Segmented
          label={t('reader.contents.title')}
          value={list}
          onChange={setList}
          options={(['title', 'bookmarks'] as const).map((value) => ({
            value,
            label: t(`reader.contents.${value}`),
          }))}
        />
      </View>
      <View style={styles.grow}>
        {list === 'title' ? (
          <Chapters current={reading.state.getState().place?.chapter?.id} go={go} />
        ) : (
          <Bookmarks book={book} go={go} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  switch: { paddingHorizontal: GUTTER, paddingBottom: space.s },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingRight: GUTTER,
    outlineOffset: -2,
  },
  hint: { padding: space.xxl },
  goTo: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s, paddingTop: space.s },
  go: { marginTop: space.xl, minHeight: TARGET + 2 },
});
