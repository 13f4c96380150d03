import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BUILT_IN_LISTS, getList, NO_LIMIT, type ListedBook } from '@/data/library/lists';
import { fold } from '@/domain/fold';
import { progress } from '@/domain/pace';
import { useTranslation } from '@/i18n';
import {
  Button,
  EmptyState,
  Grid,
  IconButton,
  Screen,
  SearchField,
  Segmented,
  space,
  Text,
  useContentStyle,
} from '@/ui';
import type { ScreenProps } from '../feature';
import { useLive } from '../live';
import { BookMenu } from './BookMenu';
import { BookTile } from './BookTile';

const ORDERS = ['latest', 'title', 'author', 'progress'] as const;
type Order = (typeof ORDERS)[number];

function sorted(books: ListedBook[], order: Order, language: string): ListedBook[] {
  if (order === 'latest') return books;
  const { compare } = new Intl.Collator(language, { numeric: true });
  const share = (book: ListedBook) =>
    book.status === 'finished' ? 1 : progress(book.page ?? 1, book.mainEndPage);
  return [...books].sort(
    (a, b) =>
      (order === 'progress' ? share(b) - share(a) : compare(a[order], b[order])) || compare(a.title, b.title),
  );
}

export function BooksScreen({ route }: ScreenProps<'Books'>): ReactNode {
  const { t, i18n } = useTranslation();
  const content = useContentStyle('page');
  const list = BUILT_IN_LISTS.find((known) => known === route.params.list) ?? 'all';
  const books = useLive(getList, list, NO_LIMIT);
  const [words, setWords] = useState('');
  const [order, setOrder] = useState<Order>('latest');
  const [selected, setSelected] = useState<string[] | null>(null);
  const [menuFor, setMenuFor] = useState<string[] | null>(null);

  const searchable = useMemo(
    () =>
      sorted(books ?? [], order, i18n.language).map((book) => ({
        book,
        text: fold(`${book.title} ${book.author}`),
      })),
    [books, order, i18n.language],
  );
  const wanted = fold(words).split(/\s+/);
  const shown = searchable
    .filter(({ text }) => wanted.every((word) => text.includes(word)))
    .map(({ book }) => book);
  const chosen = shown.filter(({ id }) => selected?.includes(id)).map(({ id }) => id);
  const openMenu = useCallback((id: string) => setMenuFor([id]), []);
  const toggle = useCallback(
    (id: string) =>
      setSelected((ids) => (ids?.includes(id) ? ids.filter((other) => other !== id) : [...(ids ?? []), id])),
    [],
  );

  return (
    <Screen
      title={t(`library.lists.${list}`)}
      width="page"
      scrolls={false}
      actions={
        selected ? (
          <Button kind="plain" label={t('common.done')} onPress={() => setSelected(null)} />
        ) : (
          <IconButton glyph={ListChecks} label={t('library.select.start')} onPress={() => setSelected([])} />
        )
      }
    >
      {selected && (
        <View style={[content, styles.bar]}>
          <Text variant="strong" aria-live="polite" style={styles.count}>
            {t('library.select.count', { count: chosen.length })}
          </Text>
          <Button
            kind="plain"
            label={t('library.select.all')}
            onPress={() => setSelected(shown.map(({ id }) => id))}
          />
          <Button
            kind="primary"
            label={t('library.select.actions')}
            disabled={chosen.length === 0}
            onPress={() => setMenuFor(chosen)}
          />
        </View>
      )}
      <Grid
        items={shown}
        keyOf={(book) => book.id}
        render={(book, width) => (
          <BookTile
            book={book}
            width={width}
            onMenu={openMenu}
            selected={selected?.includes(book.id)}
            onToggle={selected ? toggle : undefined}
          />
        )}
        header={
          <View style={styles.controls}>
            <View style={styles.control}>
              <SearchField label={t('library.search')} value={words} onChangeText={setWords} />
            </View>
            <View style={styles.control}>
              <Segmented
                label={t('library.sort.label')}
                value={order}
                onChange={setOrder}
                options={ORDERS.map((value) => ({ value, label: t(`library.sort.${value}`) }))}
              />
            </View>
          </View>
        }
        empty={
          books &&
          (books.length > 0 ? (
            <EmptyState
              glyph={SearchX}
              title={t('library.noMatch.title')}
              message={t('library.noMatch.body')}
            />
          ) : (
            <EmptyState
              glyph={BookOpen}
              title={t('library.nothingHere')}
              message={t(`library.hints.${list}`)}
            />
          ))
        }
      />
      {menuFor && <BookMenu bookIds={menuFor} onClose={() => setMenuFor(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  control: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s, paddingBottom: space.s },
  count: { flexGrow: 1 },
});
