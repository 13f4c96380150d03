import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '@/domain/duration';
import type { Focus } from '@/domain/focus';
import { useFormat, useTranslation } from '@/i18n';
import { Text, type TextVariant } from '@/ui';
import { Dial } from './Dial';
import { useClock } from './use-focus';

export const captionOf = (focus: Focus): 'focus.soFar' | 'focus.left' =>
  focus.plannedMinutes === null ? 'focus.soFar' : 'focus.left';

interface ClockProps {
  focus: Focus;
  variant?: TextVariant;
  color?: string;
}

/** A running Focus's time, as a line of text. */
export function Clock({ focus, variant = 'caption', color }: ClockProps): ReactNode {
  const { t } = useTranslation();
  const { face } = useClock(focus);
  return (
    <View accessible role="timer" aria-label={`${face} ${t(captionOf(focus))}`}>
      <Text
        variant={variant}
        tone="quiet"
        testID="focus-countdown"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={[styles.figures, color ? { color } : null]}
      >
        {face}
      </Text>
    </View>
  );
}

/** A running Focus's time on the dial, and when it ends. */
export function RunningDial({ focus, testID }: { focus: Focus; testID?: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { now, face } = useClock(focus);
  const countsUp = focus.plannedMinutes === null;
  const end = new Date(focus.endsAt);
  return (
    <>
      <Dial
        minutes={countsUp ? ((now - focus.startedAt) / MINUTE_MS) % 60 : (focus.endsAt - now) / MINUTE_MS}
        figure={face}
        caption={t(captionOf(focus))}
        testID={testID}
      />
      <Text variant="aside" tone="quiet" centred>
        {focus.chapter
          ? t('focus.untilChapterEnds', { chapter: focus.chapter.title })
          : countsUp
            ? t('focus.openHelp')
            : t('focus.until', { time: format.time(end.getHours(), end.getMinutes()) })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums', 'lining-nums'] } });
