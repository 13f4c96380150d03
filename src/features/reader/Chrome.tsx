import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useStore as useStateOf } from 'zustand';
import type { BookWithFile } from '@/data/library/books';
import { watchKeys } from '@/platform/keys';
import { bookSurface } from '@/platform/surface';
import { AppearanceSheet, type AppearanceControl } from '../appearance';
import { FocusSheet } from '../focus';
import { navigation } from '../routes';
import { ContentsSheet } from './ContentsSheet';
import { Margins } from './Margins';
import { Notices } from './Notices';
import { PageSheets } from './PageSheets';
import type { Reading } from './reading';
import { SearchSheet } from './SearchSheet';
import { SHORTCUTS, ShortcutsSheet, type Command } from './Shortcuts';
import { SpeechBar } from './SpeechBar';
import { Toolbar } from './Toolbar';
import { useBookmarkToggle } from './use-bookmark-toggle';
import { usePresence } from './use-presence';
import { useSurfaceEvent } from './use-surface-event';

interface ChromeProps {
  book: BookWithFile;
  reading: Reading;
  control: AppearanceControl;
}

function FocusSheetHere({
  book,
  reading,
  onClose,
}: Omit<ChromeProps, 'control'> & { onClose(): void }): ReactNode {
  const place = useStateOf(reading.state, (state) => state.place);
  return place && <FocusSheet book={book} place={place} onClose={onClose} />;
}

/** Everything around an open page. It does not follow the place itself, so a turn draws only the margins again. */
export function Chrome({ book, reading, control }: ChromeProps): ReactNode {
  const [toolbar, setToolbar] = useState(false);
  const [sheet, setSheet] = useState<Command | null>(null);
  const [speaking, setSpeaking] = useState(false);
  const [pictured, setPictured] = useState(false);
  const [selecting, setSelecting] = useState(false);
  const toggleBookmark = useBookmarkToggle(book, reading);
  usePresence(reading, speaking);

  const close = () => setSheet(null);
  /** One step out: of a selection, of the toolbar, or else of the book. */
  function leave(): void {
    if (selecting) void bookSurface.call('clearSelection', null);
    else if (!toolbar) navigation.goBack();
    setSelecting(false);
    setToolbar(false);
  }
  function run(command: Command): void {
    if (command === 'controls') return setToolbar(!toolbar);
    if (command === 'bookmark') return toggleBookmark();
    if (command === 'leave') return leave();
    setToolbar(false);
    if (command === 'speech') setSpeaking(!speaking);
    else setSheet(command);
  }

  function onKey({ key, command }: { key: string; command: boolean }): boolean {
    const rightwards = reading.state.getState().direction === 'ltr' ? 'ArrowRight' : 'ArrowLeft';
    const turns = !command && /^(Arrow(Left|Right)|Page(Up|Down)| )$/.test(key);
    const shortcut = command
      ? key === 'f' && 'search'
      : SHORTCUTS.find((entry) => entry.key === key)?.command;
    if (turns)
      void bookSurface.call('turn', [rightwards, 'PageDown', ' '].includes(key) ? 'forward' : 'backward');
    else if (shortcut) run(shortcut);
    return turns || Boolean(shortcut);
  }
  const hearKey = useEffectEvent(onKey);
  useEffect(() => watchKeys((key) => hearKey(key)), []);
  useSurfaceEvent('keyPressed', onKey);
  useSurfaceEvent('centreTapped', () => run('controls'));
  useSurfaceEvent('pictureShown', setPictured);
  useSurfaceEvent('selected', (selected) => {
    setSelecting(selected !== null);
    if (selected) setToolbar(false);
  });
  useSurfaceEvent('moved', ({ cause }) => cause !== 'layout' && !speaking && setToolbar(false));
  useEffect(() => void (!sheet && !toolbar && bookSurface.call('focus', null)), [sheet, toolbar]);

  if (pictured) return null;
  return (
    <>
      <Margins
        book={book}
        reading={reading}
        theme={control.appearance.theme}
        onControls={() => run('controls')}
      />
      <Notices book={book} reading={reading} lifted={toolbar}>
        {speaking && <SpeechBar language={book.language} onStop={() => setSpeaking(false)} />}
      </Notices>
      {toolbar && <Toolbar book={book} reading={reading} run={run} />}
      <PageSheets bookId={book.id} reading={reading} />
      {sheet === 'contents' && <ContentsSheet book={book} reading={reading} onClose={close} />}
      {sheet === 'search' && <SearchSheet reading={reading} onClose={close} />}
      {sheet === 'appearance' && (
        <AppearanceSheet format={book.edition.format} control={control} onClose={close} />
      )}
      {sheet === 'focus' && <FocusSheetHere book={book} reading={reading} onClose={close} />}
      {sheet === 'shortcuts' && <ShortcutsSheet onClose={close} />}
    </>
  );
}
