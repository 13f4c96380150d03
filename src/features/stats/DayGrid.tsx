import { colord } from 'colord';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, type Day } from '@/domain/calendar';
import { daysIntoWeek, daysOf, WEEK_DAYS, type Period } from '@/domain/period';
import { useFormat } from '@/i18n';
import { radius, Text, usePalette } from '@/ui';

/** The accent's strength for a light, a middling and a heavy day. Numbers keep their contrast on each. */
const STRENGTHS = [0.2, 0.42, 1];

interface DayGridProps {
  /** A week or a month. */
  period: Period;
  today: Day;
  pagesOn(day: Day): number;
  mostPages: number;
  /** Without numbers and weekdays, for a year at a glance. */
  small?: boolean;
}

export function DayGrid({ period, today, pagesOn, mostPages, small }: DayGridProps): ReactNode {
  const format = useFormat();
  const palette = usePalette();
  const blanks = daysIntoWeek(period.first, format.weekStart);
  const weekdays = Array.from({ length: WEEK_DAYS }, (_, index) => addDays(period.first, index - blanks));
  const shades = STRENGTHS.map((strength) => colord(palette.accent).alpha(strength).toRgbString());

  return (
    <View style={styles.grid}>
      {!small &&
        weekdays.map((day) => (
          <Text
            key={day}
            variant="caption"
            tone="quiet"
            centred
            maxFontSizeMultiplier={1.2}
            style={styles.cell}
          >
            {format.date(day, 'weekday')}
          </Text>
        ))}
      <View style={{ width: `${blanks * CELL_PERCENT}%` }} />
      {daysOf(period).map((day) => {
        const level = Math.ceil((STRENGTHS.length * pagesOn(day)) / mostPages);
        const backgroundColor = shades[level - 1] ?? (day > today && !small ? undefined : palette.sunken);
        return (
          <View key={day} style={[styles.cell, small && styles.smallCell]}>
            <View
              style={[
                small ? styles.smallDay : styles.day,
                { backgroundColor },
                day === today && { borderWidth: 1.5, borderColor: palette.ink },
              ]}
            >
              {!small && (
                <Text
                  variant="caption"
                  tone={level === STRENGTHS.length ? 'onAccent' : level > 0 ? 'ink' : 'quiet'}
                  maxFontSizeMultiplier={1.4}
                >
                  {Number(day.slice(-2))}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

/** Just under a seventh, so that rounding never wraps a week. */
const CELL_PERCENT = 14.28;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${CELL_PERCENT}%`, padding: 2 },
  smallCell: { padding: 1 },
  day: { height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control / 2 },
  smallDay: { aspectRatio: 1, borderRadius: radius.cover },
});
