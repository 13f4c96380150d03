import BookOpen from 'lucide-react-native/icons/book-open';
import Landmark from 'lucide-react-native/icons/landmark';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  space,
  useAfterFirstPaint,
  useContentStyle,
  useWide,
} from '@/ui';
import { ParkedThoughts } from '../focus';
import { openSample, pickAndImport } from '../importing';
import { reportFailedSave, useLive, useStore } from '../live';
import { navigation } from '../routes';
import { Upsell } from '../subscription';
import { BookCollection } from './BookCollection';
import { BookMenu } from './BookMenu';
import { BookRow } from './BookRow';
import { CurrentBook } from './CurrentBook';
import { getHome, type HomeRow } from './home';
import { PaperBookSheet } from './PaperBookSheet';

/** The rows below these are drawn once the first screenful is up. */
const FIRST_ROWS = 2;

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const wide = useWide();
  const content = useContentStyle('page');
  const home = useLive(getHome);
  const [typed, setTyped] = useState('');
  const [menuFor, setMenuFor] = useState<string[] | null>(null);
  const [addingPaper, setAddingPaper] = useState(false);
  const painted = useAfterFirstPaint(home !== undefined);
  const openMenu = useCallback((id: string) => setMenuFor([id]), []);

  const hasBooks = home && home.rows.length > 0;
  const words = hasBooks ? typed.trim() : '';
  const pick = {
    testID: 'import-file',
    glyph: Plus,
    label: t('library.importFile'),
    onPress: () => void pickAndImport(store),
  };
  const browse = {
    glyph: Landmark,
    label: t('library.browse'),
    onPress: () => navigation.navigate('Classics'),
  };
  const paper = { label: t('library.paper.add'), onPress: () => setAddingPaper(true) };
  const rows = home?.rows.slice(0, painted ? undefined : FIRST_ROWS) ?? [];
  const drawRow = (row: HomeRow) => (
    <BookRow key={'list' in row ? row.list : row.shelfId} row={row} painted={painted} onMenu={openMenu} />
  );

  return (
    <Screen
      tab
      title={t('shell.library')}
      width="page"
      scrolls={false}
      actions={
        <>
          {hasBooks && <IconButton {...pick} />}
          {hasBooks && <IconButton glyph={NotebookText} {...paper} />}
          {hasBooks && <IconButton {...browse} />}
          {!wide && (
            <IconButton
              glyph={Settings}
              label={t('shell.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          )}
        </>
      }
    >
      {hasBooks && (
        <View style={[content, styles.search]}>
          <SearchField label={t('library.search')} value={typed} onChangeText={setTyped} />
        </View>
      )}
      {words ? (
        <BookCollection
          arrangement={{ list: 'all', words, status: null, order: 'author', grouping: 'none' }}
          asList
          onMenu={openMenu}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[content, styles.body]}>
          {hasBooks === false && (
            <EmptyState glyph={BookOpen} title={t('library.empty.title')} message={t('library.empty.body')}>
              <Button kind="primary" {...pick} />
              <Button {...browse} />
              <Button
                kind="plain"
                label={t('library.sample')}
                onPress={() => openSample(store).catch(reportFailedSave)}
              />
              <Button kind="plain" {...paper} />
            </EmptyState>
          )}
          {home?.current && <CurrentBook {...home.current} onMenu={openMenu} />}
          {painted && <ParkedThoughts />}
          {hasBooks && painted && <Upsell />}
          {rows.filter(({ books }) => books.length > 0).map(drawRow)}
          {hasBooks && painted && (
            <View style={styles.links}>
              {rows.filter(({ books }) => books.length === 0).map(drawRow)}
              <Button label={t('library.shelves.title')} onPress={() => navigation.navigate('Shelves')} />
            </View>
          )}
        </ScrollView>
      )}
      {menuFor && <BookMenu bookIds={menuFor} onClose={() => setMenuFor(null)} />}
      {addingPaper && <PaperBookSheet onClose={() => setAddingPaper(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: space.xs, paddingBottom: space.s },
  body: { flexGrow: 1, gap: space.xl, paddingTop: space.s, paddingBottom: space.xxl },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
});
