import BookOpen from 'lucide-react-native/icons/book-open';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, IconButton, Screen, useAfterFirstPaint, useWide } from '@/ui';
import { openSample, pickAndImport } from '../importing';
import { reportFailedSave, useLive, useStore } from '../live';
import { navigation } from '../routes';
import { Upsell } from '../subscription';
import { BookMenu } from './BookMenu';
import { BookRow } from './BookRow';
import { CurrentBook } from './CurrentBook';
import { getHome, isEmpty } from './home';

/** The rows below these are drawn once the first screenful is up. */
const FIRST_ROWS = 2;

const browse = () => navigation.navigate('Classics');

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const wide = useWide();
  const home = useLive(getHome);
  const [menuFor, setMenuFor] = useState<string | null>(null);
  const whole = useAfterFirstPaint(home !== undefined);

  const empty = home && isEmpty(home);
  const pick = {
    testID: 'import-file',
    label: t('library.importFile'),
    onPress: () => void pickAndImport(store),
  };
  const lists = (home?.lists ?? []).map(({ list, books }) => ({
    key: list,
    title: t(`library.lists.${list}`),
    hint: t(`library.hints.${list}`),
    books,
    onOpen: () => navigation.navigate('Books', { list }),
  }));
  const shelves = (home?.shelves ?? []).map(({ id, name, books }) => ({
    key: id,
    title: name,
    hint: t('library.hints.want'),
    books,
    onOpen: () => navigation.navigate('Shelf', { shelfId: id }),
  }));
  // All books follow the lists and shelves, and rows with nothing in them come last.
  const rows = [...lists.slice(0, -1), ...shelves, ...lists.slice(-1)].sort(
    (a, b) => Number(a.books.length === 0) - Number(b.books.length === 0),
  );

  return (
    <Screen
      tab
      title={t('shell.library')}
      width="page"
      actions={
        <>
          {empty === false && <IconButton glyph={Plus} {...pick} />}
          {empty === false && <IconButton glyph={Landmark} label={t('library.browse')} onPress={browse} />}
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
      {empty && (
        <EmptyState glyph={BookOpen} title={t('library.empty.title')} message={t('library.empty.body')}>
          <Button kind="primary" glyph={Plus} {...pick} />
          <Button glyph={Landmark} label={t('library.browse')} onPress={browse} />
          <Button
            kind="plain"
            label={t('library.sample')}
            onPress={() => openSample(store).catch(reportFailedSave)}
          />
        </EmptyState>
      )}
      {empty === false && (
        <>
          {home?.current && <CurrentBook {...home.current} onMenu={setMenuFor} />}
          {whole && <Upsell />}
          {rows.slice(0, whole ? undefined : FIRST_ROWS).map(({ key, ...row }) => (
            <BookRow key={key} {...row} whole={whole} onMenu={setMenuFor} />
          ))}
          {whole && (
            <Button
              label={t('library.shelves.title')}
              onPress={() => navigation.navigate('Shelves')}
              style={{ alignSelf: 'flex-start' }}
            />
          )}
        </>
      )}
      {menuFor && <BookMenu bookIds={[menuFor]} onClose={() => setMenuFor(null)} />}
    </Screen>
  );
}
