import { useIsFocused } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBook, type Book } from '@/data/library/books';
import { getPosition } from '@/data/reading/positions';
import type { Focus } from '@/domain/focus';
import { useTranslation } from '@/i18n';
import { BookCover, Button, IconButton, Screen, space, Text } from '@/ui';
import type { ScreenProps } from '../feature';
import { useLive } from '../live';
import { navigation } from '../routes';
import { RunningDial } from './Clock';
import { PageReachedSheet } from './PageReachedSheet';
import { ParkSheet } from './ParkSheet';
import { Planner, usePlan } from './Planner';
import { isPaper } from './return-to-book';
import { useOutlook, useRunningFocus, useStopFocus } from './use-focus';

/** The timer of a book that is read on paper. */
export function PaperScreen({ route: { params } }: ScreenProps<'Paper'>): ReactNode {
  const { t } = useTranslation();
  const found = useLive(getBook, params.bookId);
  const book = found && (isPaper(found) ? found : null);
  const position = useLive(getPosition, params.bookId);
  const focus = useRunningFocus();
  const inView = useIsFocused();
  const [parking, setParking] = useState(false);
  const details = (
    <IconButton
      glyph={Info}
      label={t('focus.paper.details')}
      onPress={() => navigation.navigate('Book', params)}
    />
  );

  return (
    <Screen title={t(focus?.deep ? 'focus.deep.title' : 'focus.title')} actions={book && details}>
      {book === null && <Text tone="quiet">{t('focus.paper.gone')}</Text>}
      {book && (
        <View style={styles.column}>
          <View style={styles.book}>
            <BookCover book={book} width={52} />
            <View style={styles.words}>
              <Text variant="heading" level={2} numberOfLines={2} direction={book.titleDirection}>
                {book.title}
              </Text>
              <Text variant="small" tone="quiet">
                {position
                  ? t('focus.paper.onPage', { page: position.page, total: book.totalPages })
                  : t('common.pages', { count: book.totalPages })}
              </Text>
            </View>
          </View>
          {focus && inView && <Running key={focus.id} focus={focus} onPark={() => setParking(true)} />}
          {!focus && <Idle book={book} page={Math.min(book.totalPages, (position?.page ?? 0) + 1)} />}
        </View>
      )}
      {parking && <ParkSheet onClose={() => setParking(false)} />}
    </Screen>
  );
}

function Idle({ book, page }: { book: Book; page: number }): ReactNode {
  const { t } = useTranslation();
  const plan = usePlan(book, null);
  const outlook = useOutlook(book, page, null);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Planner plan={plan} outlook={outlook}>
        <View style={styles.actions}>
          <Button kind="primary" label={t('focus.start')} singleTap onPress={plan.start} />
          <Button kind="plain" label={t('focus.paper.update')} onPress={() => setAsking(true)} />
        </View>
      </Planner>
      {asking && <PageReachedSheet book={book} onClose={() => setAsking(false)} />}
    </>
  );
}

function Running({ focus, onPark }: { focus: Focus; onPark(): void }): ReactNode {
  const { t } = useTranslation();
  const stop = useStopFocus();
  return (
    <>
      <View style={styles.calm}>
        <RunningDial focus={focus} testID="focus-countdown" />
        {focus.paper && (
          <Text variant="small" tone="quiet" centred>
            {t('focus.paper.help')}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        <Button label={t('focus.park.title')} onPress={onPark} />
        <Button kind="plain" label={t('focus.stop')} onPress={stop} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, width: '100%', maxWidth: 440, alignSelf: 'center', gap: space.l },
  book: { flexDirection: 'row', alignItems: 'center', gap: space.l },
  words: { flex: 1, gap: 2 },
  calm: { flexGrow: 1, justifyContent: 'center', gap: space.l },
  actions: { gap: space.xs },
});
