import { Toaster as WebToaster } from 'burnt/web';
import type { CSSProperties, ReactNode } from 'react';
import { fontStyle, scaled } from './fonts';
import { usePalette } from './theme';
import { TEXT_STYLES } from './tokens';

/** On a narrow screen a toast spans the width, and would cover the header's buttons. */
const BELOW_HEADER = { top: 72 };

export function Toaster(): ReactNode {
  const palette = usePalette();
  const style: CSSProperties = {
    ...(fontStyle('sans', '') as CSSProperties),
    fontSize: scaled(TEXT_STYLES.small.fontSize),
    gap: 14,
    background: palette.raised,
    color: palette.ink,
    borderColor: palette.line,
    // It has nothing to press, so it takes no tap from what lies under it.
    pointerEvents: 'none',
  };
  return (
    <WebToaster
      position="top-center"
      mobileOffset={BELOW_HEADER}
      theme={palette.dark ? 'dark' : 'light'}
      toastOptions={{ style }}
    />
  );
}
