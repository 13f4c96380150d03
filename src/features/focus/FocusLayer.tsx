import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { getFocusState } from '@/data/focus/state';
import { space, useScreenNotice } from '@/ui';
import { useLive, useStore } from '../live';
import { useRouteName } from '../routes';
import { keepFocus } from './keep-focus';
import { OutcomeBanner } from './OutcomeBanner';
import { PageQuestion } from './PageReachedSheet';

const SUMMARY_SCREENS = ['Library', 'Highlights', 'Stats', 'Paper'];

function ScreenSummary(): ReactNode {
  const state = useLive(getFocusState);
  return (
    state?.status === 'ended' && (
      <View style={{ paddingVertical: space.s }}>
        <OutcomeBanner outcome={state} />
      </View>
    )
  );
}

/** Keeps the Focus, and tells of its end on the main screens. The reader has its own summary. */
export function FocusLayer(): ReactNode {
  const store = useStore();
  useEffect(() => keepFocus(store), [store]);
  const route = useRouteName() ?? '';
  const hasEnded = useLive(getFocusState)?.status === 'ended';
  useScreenNotice(hasEnded && SUMMARY_SCREENS.includes(route) ? ScreenSummary : null);
  // The question of a paper Focus waits until an open book is left.
  return route !== 'Reader' && <PageQuestion />;
}
