import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** A browser tells its safe area only later, and without a first guess nothing would be rendered until then. */
const UNMEASURED = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Gives `useSafeAreaInsets` its values, also inside sheets, which fill the same window. */
export function SafeArea({ children }: { children: ReactNode }): ReactNode {
  const isPad = Platform.OS === 'ios' && Platform.isPad;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
      {isPad ? <BelowWindowControls>{children}</BelowWindowControls> : children}
    </SafeAreaProvider>
  );
}

/** From iPadOS 26 a window has its controls where our Back button is, and the plain insets leave them out. */
function BelowWindowControls({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets({ cornerAdaptation: 'vertical' });
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
