import { Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBook } from '@/data/library/books';
import { getList } from '@/data/library/lists';
import { dayOf, daysBetween } from '@/domain/calendar';
import { useTranslation } from '@/i18n';
import { BookCover, BookHeading, Button, Sheet, space, Text, Touchable, useReducedMotion } from '@/ui';
import { Confetti } from '@/ui/animated';
import { useLive, useSave } from '../live';
import { navigation, openBook, openTab } from '../routes';
import { celebrate, useCelebrated, type Finish } from './state';

const SUGGESTIONS = 3;

export function CelebrationLayer(): ReactNode {
  const { finish } = useCelebrated();
  return finish && <Celebration {...finish} />;
}

function Celebration({ bookId, undo }: Finish): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const still = useReducedMotion();
  const book = useLive(getBook, bookId);
  const wanted = useLive(getList, 'want', SUGGESTIONS);
  if (!book || !wanted) return null;

  const { startedAt, endedAt } = book.reading ?? {};
  const days = startedAt && endedAt ? daysBetween(dayOf(startedAt), dayOf(endedAt)) + 1 : null;
  const leaveFor = (go: () => unknown) => () => {
    celebrate(null);
    go();
  };
  const pickNext = leaveFor(() => {
    openTab('Library');
    if (wanted.length > 0) navigation.navigate('Books', { list: 'want' });
    else navigation.navigate('Classics');
  });

  return (
    <Sheet
      testID="celebration"
      title={t('library.finished.title')}
      onClose={() => celebrate(null)}
      overlay={
        !still && (
          <Suspense>
            <Confetti />
          </Suspense>
        )
      }
      footer={
        <>
          <Button kind="primary" label={t('library.finished.pickNext')} onPress={pickNext} />
          <Button kind="plain" label={t('library.finished.undo')} onPress={leaveFor(() => save(undo))} />
        </>
      }
    >
      <BookHeading book={book} coverWidth={112} />
      {days !== null && (
        <Text variant="aside" centred>
          {t('library.finished.days', { count: Math.max(1, days) })}
        </Text>
      )}
      {wanted.length > 0 && (
        <View role="group" aria-label={t('library.lists.want')} style={styles.next}>
          {wanted.map((next) => (
            <Touchable
              key={next.id}
              feedback="fade"
              aria-label={`${next.title} ${next.author}`}
              onPress={leaveFor(() => openBook(next.id))}
            >
              <BookCover book={next} width={64} />
            </Touchable>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ next: { flexDirection: 'row', justifyContent: 'center', gap: space.l } });
