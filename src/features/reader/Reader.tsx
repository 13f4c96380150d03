import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore as useStateOf } from 'zustand';
import type { Presentation } from '@protocol';
import { getMarks } from '@/data/highlights/highlights';
import type { BookWithFile } from '@/data/library/books';
import { pageColours } from '@/domain/appearance';
import { useTranslation } from '@/i18n';
import { bookSurface } from '@/platform/surface';
import type { AppearanceControl } from '../appearance';
import { celebrate } from '../finishing';
import { endPreview, passwords, PasswordSheet } from '../importing';
import { reportFailedSave, useLive, useStore } from '../live';
import { refusalText } from '../refusal-text';
import { navigation } from '../routes';
import { useBookFile } from '../sync';
import { Chrome } from './Chrome';
import { Reading } from './reading';
import { Fetching, Trouble } from './Trouble';

interface ReaderProps {
  book: BookWithFile;
  look: string | undefined;
  control: AppearanceControl;
  presentation: Presentation;
  /** The surface already shows this book. */
  standing: boolean;
}

/** Opens a book, and keeps the surface in step with its appearance and marks. */
export function Reader({ book, look, control, presentation, standing }: ReaderProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const file = useBookFile(book.edition);
  const [reading] = useState(
    () =>
      new Reading(
        {
          store,
          surface: bookSurface,
          onFinished: (undo) => celebrate({ bookId: book.id, undo }),
          onFailedSave: reportFailedSave,
        },
        book,
      ),
  );
  const [attempt, setAttempt] = useState(0);
  const isOpen = useStateOf(reading.state, ({ place }) => place !== null);
  const drawn = useStateOf(reading.state, (state) => state.drawn);
  const refusal = useStateOf(reading.state, (state) => state.refusal);
  const marks = useLive(getMarks, book.id);
  const url = file.state === 'here' ? file.url : null;

  const open = useEffectEvent((from: string) => {
    // A look is made once. Coming back to this screen, or reloading it, shows the position.
    void reading
      .open({ url: from, presentation }, look)
      .then(() => look && navigation.setParams({ look: undefined }));
  });
  useLayoutEffect(() => void (url && open(url)), [url, attempt]);
  useEffect(() => () => reading.close(), [reading]);
  useEffect(() => endPreview, [isOpen, refusal]);
  useEffect(
    () => (isOpen ? bookSurface.on('ready', () => setAttempt((count) => count + 1)) : undefined),
    [isOpen],
  );
  useEffect(() => void (isOpen && reading.present(presentation)), [isOpen, reading, presentation]);
  useEffect(() => void (isOpen && marks && reading.mark(marks)), [isOpen, reading, marks]);

  if (isOpen && !refusal) return <Chrome book={book} reading={reading} control={control} />;
  if ((standing || drawn) && !refusal && file.state !== 'missing') return null;
  const retry = () => setAttempt(attempt + 1);
  const locked = refusal === 'needsPassword' || refusal === 'wrongPassword';
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: pageColours(presentation.appearance.theme).background },
      ]}
    >
      {file.state === 'fetching' && <Fetching title={book.title} share={file.share} />}
      {file.state === 'missing' && <Trouble message={t('reader.trouble.missing')} onRetry={file.retry} />}
      {refusal && !locked && <Trouble message={refusalText(refusal)} onRetry={retry} />}
      {locked && (
        <PasswordSheet
          name={book.title}
          wrong={refusal === 'wrongPassword'}
          answer={(password) => {
            if (password === null) return navigation.goBack();
            passwords.set(book.edition.id, password);
            retry();
          }}
        />
      )}
    </View>
  );
}
