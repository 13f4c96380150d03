import { useEffect, useState, type ReactNode } from 'react';
import { useStore as useStateOf } from 'zustand';
import type { BookWithFile } from '@/data/library/books';
import type { Command } from '@/domain/reading-keys';
import { onBackButton } from '@/platform/keys';
import { bookSurface } from '@/platform/surface';
import { AppearanceSheet, type AppearanceControl } from '../appearance';
import { FocusOnPage, FocusSheet, parkThought } from '../focus';
import { reportFailedSave } from '../live';
import { navigation } from '../routes';
import { ContentsSheet } from './contents/ContentsSheet';
import { Footer } from './Footer';
import { Header } from './Header';
import { Notices } from './Notices';
import { PageSheets } from './PageSheets';
import type { Reading } from './reading';
import { SearchSheet } from './SearchSheet';
import { ShortcutsSheet } from './Shortcuts';
import { isPlaying, type VoiceStatus } from './speech/narrator';
import { SpeechBar } from './speech/SpeechBar';
import { useNarrator } from './speech/use-narrator';
import { TextViewOffer } from './TextViewOffer';
import { Toolbar } from './Toolbar';
import { useKeys } from './use-keys';
import { usePresence } from './use-presence';
import { useSurfaceEvent } from './use-surface-event';

interface ChromeProps {
  book: BookWithFile;
  reading: Reading;
  control: AppearanceControl;
  onNoticesHeight(height: number): void;
}

type InBook = Pick<ChromeProps, 'book' | 'reading'>;

function FocusSheetHere({ book, reading, onClose }: InBook & { onClose(): void }): ReactNode {
  const place = useStateOf(reading.state, (state) => state.place);
  return place && <FocusSheet book={book} place={place} onClose={onClose} />;
}

function FocusOnThisPage({ book, reading, voice }: InBook & { voice: VoiceStatus }): ReactNode {
  const place = useStateOf(reading.state, (state) => state.place);
  return (
    place && <FocusOnPage book={book} place={place} aloud={isPlaying(voice)} asleep={voice === 'asleep'} />
  );
}

/** Everything around an open page. It does not follow the place itself, so a turn draws only the margins again. */
export function Chrome({ book, reading, control, onNoticesHeight }: ChromeProps): ReactNode {
  const [toolbar, setToolbar] = useState(false);
  const [sheet, setSheet] = useState<Command | null>(null);
  const [pictured, setPictured] = useState(false);
  const [selecting, setSelecting] = useState(false);
  const abilities = useStateOf(reading.state, (state) => state.abilities);
  const narrator = useNarrator(reading);
  const voice = useStateOf(narrator.state, (state) => state.status);
  usePresence(reading, voice);

  const close = () => setSheet(null);
  function show(name: Command): void {
    setToolbar(false);
    setSheet(name);
  }
  const commands: Record<Command, (command: Command) => void> = {
    contents: show,
    search: show,
    appearance: show,
    focus: show,
    shortcuts: show,
    controls: () => setToolbar(!toolbar),
    bookmark: () => void reading.toggleBookmark().catch(reportFailedSave),
    park: () => parkThought(),
    // The menu hears this key itself.
    selectionMenu() {},
    speech() {
      setToolbar(false);
      if (voice === 'off') narrator.play();
      else narrator.stop();
    },
    playOrPause: () => narrator.playOrPause(),
    previousSentence: () => narrator.skip(-1),
    nextSentence: () => narrator.skip(1),
    stopSpeech: () => narrator.stop(),
    /** One step out: of a selection, of the toolbar, or else of the book. */
    leave() {
      if (selecting) void bookSurface.call('clearSelection', null);
      else if (!toolbar) navigation.goBack();
      setSelecting(false);
      setToolbar(false);
    },
  };
  const run = (command: Command) => commands[command](command);

  useKeys((command) =>
    pictured && command === 'leave' ? bookSurface.call('closeDialog', null) : run(command),
  );
  useSurfaceEvent('centreTapped', () => run('controls'));
  useSurfaceEvent('pictureShown', setPictured);
  useSurfaceEvent('selected', (selected) => {
    setSelecting(selected !== null);
    if (selected) setToolbar(false);
  });
  useSurfaceEvent('moved', ({ cause, spoken }) => cause !== 'layout' && !spoken && setToolbar(false));
  useEffect(() => void (!sheet && !toolbar && bookSurface.call('focus', null)), [sheet, toolbar]);
  useEffect(
    () => (pictured ? onBackButton(() => bookSurface.call('closeDialog', null)) : undefined),
    [pictured],
  );

  const { theme } = control.appearance;
  return (
    <>
      {!pictured && (
        <Header
          book={book}
          reading={reading}
          theme={theme}
          covered={toolbar}
          onControls={() => run('controls')}
        />
      )}
      {!pictured && <Footer book={book} reading={reading} theme={theme} />}
      <Notices book={book} reading={reading} toolbar={toolbar} hidden={pictured} onHeight={onNoticesHeight}>
        {sheet !== 'appearance' && <TextViewOffer reading={reading} control={control} />}
        {voice !== 'off' && <SpeechBar narrator={narrator} reading={reading} />}
      </Notices>
      {!pictured && toolbar && <Toolbar book={book} reading={reading} control={control} run={run} />}
      <FocusOnThisPage book={book} reading={reading} voice={voice} />
      <PageSheets bookId={book.id} reading={reading} />
      {sheet === 'contents' && <ContentsSheet book={book} reading={reading} onClose={close} />}
      {sheet === 'search' && <SearchSheet reading={reading} onClose={close} />}
      {sheet === 'appearance' && <AppearanceSheet abilities={abilities} control={control} onClose={close} />}
      {sheet === 'focus' && <FocusSheetHere book={book} reading={reading} onClose={close} />}
      {sheet === 'shortcuts' && <ShortcutsSheet onClose={close} />}
    </>
  );
}
