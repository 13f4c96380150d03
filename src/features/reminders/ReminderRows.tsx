import { useState, type ReactNode } from 'react';
import { useFormat, useTranslation } from '@/i18n';
import { useDeviceSetting } from '@/platform/device-settings';
import { notifications } from '@/platform/notifications';
import { Row, Section, SwitchRow } from '@/ui';
import { askForNotices, NoticeAccessRow } from '../focus';
import { BreakSettings } from './BreakSettings';
import { enabledSetting, timeSetting } from './preferences';
import { TimeSheet } from './TimeSheet';

/** The reminder's switch and time, for a card. */
export function ReminderRows(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const enabled = useDeviceSetting(enabledSetting);
  const { hour, minute } = useDeviceSetting(timeSetting);
  const [choosing, setChoosing] = useState(false);

  function turn(on: boolean): void {
    enabledSetting.set(on);
    if (on) void askForNotices();
  }

  return (
    <>
      <SwitchRow
        label={t('reminders.remindMe')}
        detail={t(notifications.comeWhileClosed ? 'reminders.help' : 'reminders.browserHelp')}
        on={enabled}
        onChange={turn}
      />
      {enabled && (
        <Row
          label={t('reminders.time')}
          value={format.time(hour, minute)}
          opens
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && <TimeSheet onClose={() => setChoosing(false)} />}
    </>
  );
}

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('reminders.title')}>
        <ReminderRows />
        <NoticeAccessRow />
      </Section>
      <BreakSettings />
    </>
  );
}
