import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { dismissOutcome } from '@/data/focus/state';
import { getStreak } from '@/data/stats/streak';
import type { Outcome } from '@/domain/focus';
import { useFormat, useTranslation } from '@/i18n';
import { Banner, space } from '@/ui';
import { useLive, useSave } from '../live';
import { useToday } from '../stats';

/** The minutes, pages and streak of a Focus that has ended. Its children are the ways to go on. */
export function OutcomeBanner({ outcome, children }: { outcome: Outcome; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const save = useSave();
  const streak = useLive(getStreak, useToday())?.days;
  const title = t(outcome.stopped ? 'focus.stopped' : 'focus.complete');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const figures = [
    format.duration(outcome.minutes),
    t('common.pages', { count: outcome.pages }),
    streak && t('focus.streak', { count: streak }),
  ];
  return (
    <Banner
      floating
      testID="focus-summary"
      glyph={CircleCheck}
      title={title}
      message={figures.filter(Boolean).join(' · ')}
      onDismiss={() => save(dismissOutcome)}
    >
      {children && <View style={styles.actions}>{children}</View>}
    </Banner>
  );
}

const styles = StyleSheet.create({
  // They run on under the banner's close button.
  actions: { gap: space.xs, marginTop: space.s, marginRight: -space.xl - space.s },
});
