import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Presentation } from '@protocol';
import type { Appearance } from '@/domain/appearance';
import { useTranslation } from '@/i18n';
import { useReducedMotion } from '@/ui';

/** The room that the chapter title and the footer take. */
export const HEADER_HEIGHT = 52;
export const FOOTER_HEIGHT = 48;

/** The page makes room for notices above the footer, so that they cover no text. */
export function usePresentation(
  appearance: Appearance | undefined,
  noticesHeight = 0,
): Presentation | undefined {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  return useMemo(
    () =>
      appearance && {
        appearance,
        reducedMotion,
        insets: { top: top + HEADER_HEIGHT, right, bottom: bottom + FOOTER_HEIGHT + noticesHeight, left },
        labels: {
          close: t('common.close'),
          note: t('reader.labels.note'),
          goToNote: t('reader.labels.goToNote'),
          enlarge: t('reader.labels.enlarge'),
          pageNotDrawn: t('reader.labels.pageNotDrawn'),
          pageEmpty: t('reader.labels.pageEmpty'),
          figure: t('reader.labels.figure'),
          page: t('reader.labels.page'),
        },
      },
    [appearance, reducedMotion, top, right, bottom, left, noticesHeight, t],
  );
}
