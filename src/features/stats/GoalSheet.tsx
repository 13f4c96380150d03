import { useState, type ReactNode } from 'react';
import { dailyGoal } from '@/data/stats/goal';
import { useFormat, useTranslation } from '@/i18n';
import { Button, Sheet, Slider, Text } from '@/ui';
import { useSave } from '../live';

const GOAL_MINUTES = { min: 5, max: 120, step: 5 };
const SUGGESTED_MINUTES = 20;

export function GoalSheet({ goal, onClose }: { goal: number | null; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const save = useSave();
  const [minutes, setMinutes] = useState(goal ?? SUGGESTED_MINUTES);
  const choose = async (value: number | null) => {
    if (await save((writer) => dailyGoal.set(writer, value))) onClose();
  };

  return (
    <Sheet
      title={t('stats.goal.title')}
      onClose={onClose}
      footer={
        <>
          <Button kind="primary" label={t('common.save')} onPress={() => choose(minutes)} />
          {goal !== null && (
            <Button kind="plain" label={t('stats.goal.remove')} onPress={() => choose(null)} />
          )}
        </>
      }
    >
      <Text variant="display" centred>
        {format.duration(minutes)}
      </Text>
      <Slider
        label={t('stats.goal.title')}
        value={minutes}
        valueText={format.duration(minutes)}
        onChange={setMinutes}
        {...GOAL_MINUTES}
      />
      <Text variant="small" tone="quiet" centred>
        {t('stats.goal.note')}
      </Text>
    </Sheet>
  );
}
