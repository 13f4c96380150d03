import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { dailyGoal } from '@/data/stats/goal';
import { getDayTotals } from '@/data/stats/totals';
import type { Day } from '@/domain/calendar';
import { MINUTE_MS } from '@/domain/duration';
import { useFormat, useTranslation } from '@/i18n';
import { IconButton, Text } from '@/ui';
import { useLive } from '../live';
import { GoalSheet } from './GoalSheet';
import { HabitCard } from './HabitCard';

export function GoalCard({ today }: { today: Day }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  const goal = useLive(dailyGoal.get);
  const days = useLive(getDayTotals, { first: today, last: today });
  if (goal === undefined || !days) return null;

  const minutes = Math.round((days[0]?.readingMs ?? 0) / MINUTE_MS);
  const reached = goal !== null && minutes >= goal;
  return (
    <HabitCard
      glyph={reached ? Check : Target}
      share={goal === null ? 0 : Math.min(1, minutes / goal)}
      action={
        <IconButton
          glyph={goal === null ? Plus : Pencil}
          tone="quiet"
          label={t(goal === null ? 'stats.goal.set' : 'stats.goal.change')}
          onPress={() => setEditing(true)}
        />
      }
    >
      <Text variant="heading">{t('stats.goal.today', { time: format.duration(minutes) })}</Text>
      <Text variant="small" tone="quiet">
        {goal === null
          ? t('stats.goal.none')
          : t(reached ? 'stats.goal.reached' : 'stats.goal.toGo', {
              goal: format.duration(goal),
              left: format.duration(goal - minutes),
            })}
      </Text>
      {editing && <GoalSheet goal={goal} onClose={() => setEditing(false)} />}
    </HabitCard>
  );
}
