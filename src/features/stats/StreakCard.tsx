import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { getStreaks } from '@/data/stats/streak';
import type { Day } from '@/domain/calendar';
import { useTranslation } from '@/i18n';
import { Text } from '@/ui';
import { useLive } from '../live';
import { HabitCard } from './HabitCard';

export function StreakCard({ today }: { today: Day }): ReactNode {
  const { t } = useTranslation();
  const streak = useLive(getStreaks, today);
  if (!streak) return null;
  const readToday = streak.lastReadingDay !== null && streak.lastReadingDay >= today;
  const nudge = streak.days > 0 ? t('stats.streak.keep') : t('stats.streak.start');

  return (
    <HabitCard glyph={Flame} share={Number(readToday)}>
      <Text variant="heading">
        <Text variant="title" testID="stats-streak">
          {streak.days}
        </Text>{' '}
        {t('stats.streak.inARow', { count: streak.days })}
      </Text>
      {!readToday && (
        <Text variant="small" tone="quiet">
          {nudge}
        </Text>
      )}
      {streak.longest > 0 && (
        <Text variant="small" tone="quiet">
          {t('stats.streak.longest', { days: t('common.days', { count: streak.longest }) })}
        </Text>
      )}
    </HabitCard>
  );
}
