import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { dismissOutcome } from '@/data/focus/state';
import { getStreak } from '@/data/stats/streak';
import type { Outcome } from '@/domain/focus';
import { currentFormat, useTranslation } from '@/i18n';
import { Banner, space, Text } from '@/ui';
import { useLive, useSave } from '../live';
import { useToday } from '../use-today';
import { ThoughtList } from './ParkedThoughts';

/** "4 min with the book, left once". */
function timeInWords({ minutes, attention }: Outcome, t: TFunction): string {
  const { duration } = currentFormat();
  if (!attention) return duration(minutes);
  const time = attention.minutes > 0 ? duration(attention.minutes) : t('focus.underAMinute');
  const withBook = t('focus.withBook', { time });
  const count = attention.timesLeft;
  if (count === 0) return t('focus.unbroken', { withBook });
  return count === 2 ? t('focus.leftTwice', { withBook }) : t('focus.timesLeft', { withBook, count });
}

interface OutcomeBannerProps {
  outcome: Outcome;
  /** The ways to go on. */
  children?: ReactNode;
}

/** The time, pages, streak and parked thoughts of a Focus that has ended. */
export function OutcomeBanner({ outcome, children }: OutcomeBannerProps): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const streak = useLive(getStreak, useToday())?.days;
  const title = t(outcome.stopped ? 'focus.stopped' : 'focus.complete');
  const time = timeInWords(outcome, t);
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${time}`), [title, time]);

  const figures = [
    outcome.pages && t('common.pages', { count: outcome.pages }),
    streak && t('focus.streak', { count: streak }),
  ].filter(Boolean);
  return (
    <Banner testID="focus-summary" glyph={CircleCheck} title={title} onDismiss={() => save(dismissOutcome)}>
      <View style={styles.body}>
        <Text variant="small">{time}</Text>
        {figures.length > 0 && (
          <Text variant="small" tone="quiet">
            {figures.join(' · ')}
          </Text>
        )}
        <ThoughtList />
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  // It runs on under the banner's close button.
  body: { gap: 2, marginRight: -space.xl - space.s, pointerEvents: 'box-none' },
  actions: { gap: space.xs, marginTop: space.m },
});
