import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { getToday } from '@/data/focus/today';
import { dailyGoal } from '@/data/stats/goal';
import type { Day } from '@/domain/calendar';
import { useFormat, useTranslation } from '@/i18n';
import { IconButton, Text } from '@/ui';
import { useLive } from '../live';
import { GoalSheet } from './GoalSheet';
import { HabitCard } from './HabitCard';

const GOAL_MINUTES = { min: 5, max: 120, step: 5 };
const SUGGESTED_MINUTES = 20;

export function GoalCard({ today }: { today: Day }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  const day = useLive(getToday, today);
  if (!day) return null;

  const { minutes, goal, goalMet: reached, share } = day;
  return (
    <HabitCard
      glyph={reached ? Check : Target}
      share={goal === null ? 0 : share}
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
      {editing && (
        <GoalSheet
          title={t('stats.goal.title')}
          note={t('stats.goal.note')}
          setting={dailyGoal}
          suggested={SUGGESTED_MINUTES}
          range={GOAL_MINUTES}
          inWords={format.duration}
          goal={goal}
          onClose={() => setEditing(false)}
        />
      )}
    </HabitCard>
  );
}
