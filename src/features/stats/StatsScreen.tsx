import type { ReactNode } from 'react';
import { getStreak } from '@/data/stats/streak';
import { useTranslation } from '@/i18n';
import { Screen, Text } from '@/ui';
import { useLive } from '../live';
import { useToday } from './use-today';

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const streak = useLive(getStreak, useToday());
  return (
    <Screen tab title={t('shell.stats')} width="page">
      <Text testID="stats-streak">{streak?.days}</Text>
    </Screen>
  );
}
