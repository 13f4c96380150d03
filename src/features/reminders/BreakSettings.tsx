import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FOCUS_MINUTES } from '@/domain/focus';
import { daysIntoWeek, daysOf, periodOf, WEEK_DAYS } from '@/domain/period';
import { MAX_BREAKS, type Break } from '@/domain/reminders';
import { useFormat, useTranslation } from '@/i18n';
import { useDeviceSetting } from '@/platform/device-settings';
import { Button, Chip, Row, Section, Sheet, Slider, space, Text } from '@/ui';
import { askForNotices } from '../focus';
import { useToday } from '../use-today';
import { breaksSetting } from './preferences';
import { TimePicker } from './TimePicker';

/** Lunch, the way home and the way there. A new break takes the first of these that is free. */
const USUAL_TIMES = [
  { hour: 12, minute: 30 },
  { hour: 17, minute: 30 },
  { hour: 8, minute: 0 },
];

function newBreak(breaks: Break[]): Break {
  const free = USUAL_TIMES.find(({ hour }) => !breaks.some((each) => each.hour === hour));
  return { hour: 12, minute: 0, ...free, weekdays: [0, 1, 2, 3, 4, 5, 6], minutes: FOCUS_MINUTES.min };
}

/** In the order of the device's week. */
function useWeekdays(): { weekday: number; name: string }[] {
  const format = useFormat();
  return daysOf(periodOf('week', useToday(), format.weekStart)).map((day) => ({
    weekday: daysIntoWeek(day, 0),
    name: format.date(day, 'weekday'),
  }));
}

interface BreakSheetProps {
  initial: Break;
  /** Null removes it. */
  onChoose(chosen: Break | null): void;
  removable: boolean;
  onClose(): void;
}

function BreakSheet({ initial, onChoose, removable, onClose }: BreakSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const week = useWeekdays();
  const [draft, setDraft] = useState(initial);
  const { weekdays, minutes } = draft;
  const change = (changes: Partial<Break>) => setDraft({ ...draft, ...changes });
  const toggled = (day: number) =>
    weekdays.includes(day) ? weekdays.filter((other) => other !== day) : [...weekdays, day];

  return (
    <Sheet
      title={t('reminders.breaks.one')}
      onClose={onClose}
      footer={
        <>
          <Button
            kind="primary"
            label={t('common.save')}
            disabled={weekdays.length === 0}
            onPress={() => onChoose(draft)}
          />
          {removable && (
            <Button kind="plain" label={t('reminders.breaks.remove')} onPress={() => onChoose(null)} />
          )}
        </>
      }
    >
      <TimePicker time={draft} onChange={change} />
      <View>
        <Text variant="label" tone="quiet">{`${t('focus.length')} · ${format.duration(minutes)}`}</Text>
        <Slider
          {...FOCUS_MINUTES}
          label={t('focus.length')}
          value={minutes}
          valueText={format.duration(minutes)}
          onChange={(value) => change({ minutes: value })}
        />
      </View>
      <View>
        <Text variant="label" tone="quiet">
          {t('reminders.breaks.days')}
        </Text>
        <View role="group" aria-label={t('reminders.breaks.days')} style={styles.days}>
          {week.map(({ weekday, name }) => (
            <Chip
              key={weekday}
              label={name}
              on={weekdays.includes(weekday)}
              onPress={() => change({ weekdays: toggled(weekday) })}
            />
          ))}
        </View>
        {weekdays.length === 0 && (
          <Text variant="small" tone="danger" role="alert">
            {t('reminders.breaks.noDays')}
          </Text>
        )}
      </View>
    </Sheet>
  );
}

export function BreakSettings(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const week = useWeekdays();
  const breaks = useDeviceSetting(breaksSetting);
  /** The break in the sheet, with the others as they were, so that a second tap on Save changes nothing. */
  const [editing, setEditing] = useState<{ edited: Break; others: Break[] } | null>(null);
  const edit = (edited: Break) => setEditing({ edited, others: breaks.filter((each) => each !== edited) });
  const daysInWords = ({ weekdays }: Break) =>
    weekdays.length === WEEK_DAYS
      ? t('reminders.breaks.everyDay')
      : week.flatMap(({ weekday, name }) => (weekdays.includes(weekday) ? name : [])).join(', ');

  function choose(chosen: Break | null): void {
    const all = [...(editing?.others ?? breaks), ...(chosen ? [chosen] : [])];
    breaksSetting.set(all.sort((a, b) => a.hour - b.hour || a.minute - b.minute));
    setEditing(null);
    if (chosen) void askForNotices();
  }

  return (
    <Section title={t('reminders.breaks.title')} note={t('reminders.breaks.note')}>
      {breaks.map((each, index) => (
        <Row
          key={index}
          label={format.time(each.hour, each.minute)}
          detail={daysInWords(each)}
          value={format.duration(each.minutes)}
          opens
          onPress={() => edit(each)}
        />
      ))}
      {breaks.length < MAX_BREAKS && (
        <Row
          glyph={Plus}
          tone="accent"
          label={t('reminders.breaks.add')}
          onPress={() => edit(newBreak(breaks))}
        />
      )}
      {editing && (
        <BreakSheet
          initial={editing.edited}
          removable={breaks.includes(editing.edited)}
          onChoose={choose}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s - 2 },
});
