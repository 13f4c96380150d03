import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { indexHighlights } from '@/data/highlights/search';
import { useStore } from '../live';
import { useIndex } from '../use-index';
import { saveNotes, useNoteDrafts } from './note-drafts';
import { UndoBanner } from './UndoBanner';

const INDEXED_TABLES = ['highlight', 'book'] as const;

/** A write that succeeds may mean that there is room again for a note that is held. */
function useRetryOfNotes(): void {
  const store = useStore();
  useEffect(() => {
    const retry = () => void saveNotes(store);
    retry();
    const appState = AppState.addEventListener('change', retry);
    const stop = store.subscribe(
      () => Object.values(useNoteDrafts.getState()).some(({ held }) => held) && retry(),
    );
    return () => {
      appState.remove();
      stop();
    };
  }, [store]);
}

export function HighlightsLayer(): ReactNode {
  useIndex(indexHighlights, INDEXED_TABLES);
  useRetryOfNotes();
  return <UndoBanner />;
}
