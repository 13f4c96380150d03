import { useState, type ReactNode } from 'react';
import type { SyncedSetting } from '@/data/settings/synced-setting';
import { useTranslation } from '@/i18n';
import { Button, Sheet, Slider, Text } from '@/ui';
import { useSave } from '../live';

interface GoalSheetProps {
  title: string;
  note: string;
  setting: SyncedSetting<number | null>;
  goal: number | null;
  /** Where the slider starts when there is no goal. */
  suggested: number;
  range: { min: number; max: number; step: number };
  inWords(value: number): string;
  onClose(): void;
}

export function GoalSheet({
  title,
  note,
  setting,
  goal,
  suggested,
  range,
  inWords,
  onClose,
}: GoalSheetProps): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const [value, setValue] = useState(goal ?? suggested);
  const choose = async (chosen: number | null) => {
    if (await save((writer) => setting.set(writer, chosen))) onClose();
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button kind="primary" label={t('common.save')} onPress={() => choose(value)} />
          {goal !== null && (
            <Button kind="plain" label={t('stats.goal.remove')} onPress={() => choose(null)} />
          )}
        </>
      }
    >
      <Text variant="display" centred>
        {inWords(value)}
      </Text>
      <Slider label={title} value={value} valueText={inWords(value)} onChange={setValue} {...range} />
      <Text variant="small" tone="quiet" centred>
        {note}
      </Text>
    </Sheet>
  );
}
