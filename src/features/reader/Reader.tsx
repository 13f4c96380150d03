import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore as useStateOf } from 'zustand';
import type { BookWithFile } from '@/data/library/books';
import { pageColours } from '@/domain/appearance';
import { useTranslation } from '@/i18n';
import { toast } from '@/ui';
import type { AppearanceControl } from '../appearance';
import { passwords, PasswordSheet } from '../importing';
import { refusalText } from '../refusal-text';
import { navigation } from '../routes';
import { useBookFile } from '../sync';
import { Chrome } from './Chrome';
import type { Request } from './request';
import type { SurfaceOwner } from './surface-owner';
import { Fetching, Trouble } from './Trouble';
import { noteBookIsUp } from './use-book-is-up';
import { usePresentation } from './use-presentation';
import { useSurfaceEvent } from './use-surface-event';

interface ReaderProps {
  owner: SurfaceOwner;
  book: BookWithFile;
  request: Request;
  control: AppearanceControl;
}

/** Tells the surface's owner what is wanted, and draws what goes with the state that it is in. */
export function Reader({ owner, book, request, control }: ReaderProps): ReactNode {
  const { t } = useTranslation();
  const { now } = useStateOf(owner.state);
  const cause = now.name === 'failed' ? now.cause : null;
  const locked = cause === 'needsPassword' || cause === 'wrongPassword';
  const [noticesHeight, setNoticesHeight] = useState(0);
  const presentation = usePresentation(control.appearance, noticesHeight);
  // Once a book or a part of it could not be read, its file is checked, and fetched again if it is damaged.
  const [suspect, setSuspect] = useState(false);
  if (cause && !locked && !suspect) setSuspect(true);
  const file = useBookFile(book.edition, suspect);
  const url = file.state === 'here' ? file.url : null;
  useSurfaceEvent('partUnreadable', () => {
    setSuspect(true);
    toast(t('reader.trouble.part'), { problem: true });
  });

  const openedAt = useRef(request.look);
  const begin = useEffectEvent(() => owner.read(book, request.look));
  useLayoutEffect(() => {
    begin();
    return () => owner.leave();
  }, [owner]);
  useLayoutEffect(() => presentation && owner.present(presentation), [owner, presentation]);
  useLayoutEffect(() => owner.setFile(url), [owner, url]);
  useEffect(() => {
    if (now.name !== 'open' || !request.look || request.covered) return;
    if (request.look !== openedAt.current) void now.reading.look(request.look);
    openedAt.current = undefined;
    // A look is made once, so a reload shows the position.
    navigation.setParams({ look: undefined });
  }, [now, request]);

  useEffect(() => void (now.name === 'open' && noteBookIsUp()), [now]);

  if (request.covered) return null;
  if (now.name === 'open')
    return <Chrome book={book} reading={now.reading} control={control} onNoticesHeight={setNoticesHeight} />;
  if (now.name === 'opening' && now.showsBook && file.state !== 'missing') return null;
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: pageColours(control.appearance.theme).background }]}
    >
      {file.state === 'fetching' && <Fetching title={book.title} share={file.share} />}
      {file.state === 'missing' && <Trouble message={file.message} onRetry={file.retry} />}
      {cause && !locked && <Trouble message={refusalText(cause)} onRetry={() => owner.open()} />}
      {locked && (
        <PasswordSheet
          name={book.title}
          wrong={cause === 'wrongPassword'}
          answer={(password) => {
            if (password === null) return navigation.goBack();
            passwords.set(book.edition.id, password);
            owner.open();
          }}
        />
      )}
    </View>
  );
}
