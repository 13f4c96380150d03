import BookCheck from 'lucide-react-native/icons/book-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { yearlyGoal } from '@/data/stats/goal';
import { useTranslation } from '@/i18n';
import { IconButton, Text } from '@/ui';
import { useLive } from '../live';
import { GoalSheet } from './GoalSheet';
import { HabitCard } from './HabitCard';

const GOAL_BOOKS = { min: 1, max: 150, step: 1 };
const SUGGESTED_BOOKS = 12;

export function YearGoalCard({ finished }: { finished: number }): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const goal = useLive(yearlyGoal.get);
  if (goal === undefined) return null;
  const books = (count: number) => t('common.books', { count });

  return (
    <HabitCard
      glyph={BookCheck}
      share={goal === null ? 0 : Math.min(1, finished / goal)}
      action={
        <IconButton
          glyph={goal === null ? Plus : Pencil}
          tone="quiet"
          label={t(goal === null ? 'stats.yearGoal.set' : 'stats.yearGoal.change')}
          onPress={() => setEditing(true)}
        />
      }
    >
      <Text variant="heading" testID="stats-year-goal">
        {goal === null ? books(finished) : t('stats.yearGoal.progress', { finished, goal: books(goal) })}
      </Text>
      <Text variant="small" tone="quiet">
        {goal === null
          ? t('stats.yearGoal.none')
          : t(finished >= goal ? 'stats.yearGoal.reached' : 'stats.yearGoal.toGo', {
              books: books(goal - finished),
            })}
      </Text>
      {editing && (
        <GoalSheet
          title={t('stats.yearGoal.title')}
          note={t('stats.yearGoal.note')}
          setting={yearlyGoal}
          goal={goal}
          suggested={SUGGESTED_BOOKS}
          range={GOAL_BOOKS}
          inWords={books}
          onClose={() => setEditing(false)}
        />
      )}
    </HabitCard>
  );
}
