import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Presentation } from '@protocol';
import type { Appearance } from '@/domain/appearance';
import { useReducedMotion } from '@/ui';

/** The room that the chapter title and the footer take. */
export const HEADER_HEIGHT = 52;
export const FOOTER_HEIGHT = 48;

export function usePresentation(appearance: Appearance | undefined): Presentation | undefined {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  return useMemo(
    () =>
      appearance && {
        appearance,
        reducedMotion,
        insets: { top: top + HEADER_HEIGHT, right, bottom: bottom + FOOTER_HEIGHT, left },
      },
    [appearance, reducedMotion, top, right, bottom, left],
  );
}
