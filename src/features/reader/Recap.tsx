import History from 'lucide-react-native/icons/history';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { bookSurface } from '@/platform/surface';
import { Banner, Text } from '@/ui';
import { useSurfaceEvent } from './use-surface-event';

/** The lines before the place. It lies over the page, so the first turn only puts it away, and shows what was under it. */
export function Recap({ lines, onDismiss }: { lines: string; onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  useSurfaceEvent('turnSkipped', onDismiss);
  // The surface has to know before the recap can be seen.
  useLayoutEffect(() => {
    void bookSurface.call('skipNextTurn', true);
    return () => void bookSurface.call('skipNextTurn', false);
  }, []);
  return (
    <Banner testID="recap" glyph={History} title={t('reader.recap')} onDismiss={onDismiss}>
      <Text variant="aside">{lines}</Text>
    </Banner>
  );
}
