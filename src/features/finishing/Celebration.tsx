import { Suspense, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getBook, type Book } from '@/data/library/books';
import { getList } from '@/data/library/lists';
import { getNextBooks } from '@/data/library/next';
import type { Reading } from '@/data/reading/readings';
import { undoAll, type Undo } from '@/data/undo';
import { dayOf, daysBetween } from '@/domain/calendar';
import { useTranslation } from '@/i18n';
import { BookCover, Button, Sheet, space, Text, TextField, useReducedMotion } from '@/ui';
import { Confetti } from '@/ui/animated';
import { useLive, useSave } from '../live';
import { openListed } from '../open-listed';
import { navigation, openTab } from '../routes';
import { NextBooks } from './NextBooks';
import { Stars } from './Stars';
import { celebrate, useCelebrated, type Finish } from './state';

const SUGGESTIONS = 3;
const MAX_LINE_LENGTH = 500;
/** In a lower window the covers shrink, so that the next books stay in view. */
const TALL_WINDOW = 720;

type Verdict = Pick<Reading, 'rating' | 'closingLine'>;

export function CelebrationLayer(): ReactNode {
  const { finish } = useCelebrated();
  return finish && <Finished key={finish.bookId} {...finish} />;
}

function Finished({ bookId, undo }: Finish): ReactNode {
  const book = useLive(getBook, bookId);
  return book?.reading && <Celebration book={book} reading={book.reading} undo={undo} />;
}

function Celebration({ book, reading, undo }: { book: Book; reading: Reading; undo: Undo }): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const still = useReducedMotion();
  const tall = useWindowDimensions().height >= TALL_WINDOW;
  const next = useLive(getNextBooks, book.id, SUGGESTIONS);
  const wanted = useLive(getList, 'want', 1);
  const [before] = useState<Verdict>({ rating: reading.rating, closingLine: reading.closingLine });
  const [line, setLine] = useState(reading.closingLine);
  if (!next || !wanted) return null;

  const { startedAt, endedAt } = reading;
  const days = startedAt && endedAt ? daysBetween(dayOf(startedAt), dayOf(endedAt)) + 1 : null;
  const keep = (verdict: Partial<Verdict>) => save((writer) => writer.update('reading', reading.id, verdict));
  const keepLine = () => keep({ closingLine: line.trim() });

  /** It stays open if the line could not be saved. */
  async function leave(then?: () => void): Promise<void> {
    if (line.trim() !== reading.closingLine && !(await keepLine())) return;
    celebrate(null);
    then?.();
  }

  const pickNext = () => {
    openTab('Library');
    if (next.length === 0) navigation.navigate('Classics');
    else navigation.navigate('Books', { list: wanted.length > 0 ? 'want' : 'unread' });
  };

  function takeBack(): void {
    celebrate(null);
    void save(undoAll([undo, (writer) => writer.update('reading', reading.id, before)]));
  }

  return (
    <Sheet
      testID="celebration"
      title={t('focus.finished.title')}
      onClose={() => leave()}
      overlay={
        !still && (
          <Suspense>
            <Confetti />
          </Suspense>
        )
      }
      footer={
        <View style={styles.actions}>
          <Button
            kind="primary"
            label={t('focus.finished.pickNext')}
            onPress={() => leave(pickNext)}
            style={styles.action}
          />
          <Button kind="plain" label={t('focus.finished.undo')} onPress={takeBack} style={styles.action} />
        </View>
      }
    >
      <View style={styles.verdict}>
        <View style={styles.book}>
          <BookCover book={book} width={tall ? 84 : 44} />
          <View style={styles.words}>
            <Text
              variant={tall ? 'title' : 'heading'}
              level={3}
              numberOfLines={tall ? 3 : 2}
              direction={book.titleDirection}
            >
              {book.title}
            </Text>
            {days !== null && (
              <Text variant="aside">{t('focus.finished.days', { count: Math.max(1, days) })}</Text>
            )}
          </View>
        </View>
        <Stars rating={reading.rating} onChange={(rating) => keep({ rating })} />
        <TextField
          label={t('focus.finished.closingLine')}
          placeholder={t('focus.finished.closingHint')}
          maxLength={MAX_LINE_LENGTH}
          enterKeyHint="done"
          value={line}
          onChangeText={setLine}
          onSubmitEditing={keepLine}
        />
      </View>
      {next.length > 0 && (
        <NextBooks
          books={next}
          coverWidth={tall ? 64 : 40}
          onOpen={(chosen) => leave(() => openListed(chosen))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: space.xs },
  book: { flexDirection: 'row', alignItems: 'center', gap: space.l },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  action: { flexGrow: 1 },
});
