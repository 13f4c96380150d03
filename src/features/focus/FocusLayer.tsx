import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { getFocusState } from '@/data/focus/state';
import { space, useScreenNotice } from '@/ui';
import { useLive, useStore } from '../live';
import { keepFocus } from './keep-focus';
import { OutcomeBanner } from './OutcomeBanner';
import { PageQuestion } from './PageReachedSheet';
import { SecondTapGuard } from './SecondTapGuard';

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

/** Keeps the Focus, and tells of its end on every screen but the reader, which has its own summary. */
export function FocusLayer(): ReactNode {
  const store = useStore();
  useEffect(() => keepFocus(store), [store]);
  useScreenNotice(useLive(getFocusState)?.status === 'ended' ? ScreenSummary : null);
  return (
    <>
      <PageQuestion />
      <SecondTapGuard />
    </>
  );
}
