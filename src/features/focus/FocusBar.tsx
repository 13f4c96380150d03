import { useIsFocused } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getToday } from '@/data/focus/today';
import { getStreak } from '@/data/stats/streak';
import type { Tint } from '@/domain/tint';
import { useFormat, useTranslation } from '@/i18n';
import { useDeviceSetting } from '@/platform/device-settings';
import { Icon, radius, Ring, space, TARGET, Text, Touchable, type Glyph, type TouchableProps } from '@/ui';
import { reportFailedSave, useLive, useStore } from '../live';
import { useToday } from '../use-today';
import { captionOf, Clock } from './Clock';
import { minutesSetting, modeSetting, usualLabel } from './preferences';
import { readWithFocus } from './start';
import { useRunningFocus, useStopFocus } from './use-focus';

interface BarButtonProps extends TouchableProps {
  label: string;
  glyph: Glyph;
  tint: Tint;
  filled?: boolean;
}

function BarButton({ label, glyph, tint, filled, ...props }: BarButtonProps): ReactNode {
  const color = filled ? tint.ground : tint.ink;
  const ground = filled ? { backgroundColor: tint.ink } : { borderWidth: 1, borderColor: `${tint.ink}80` };
  return (
    <Touchable feedback="fade" style={[styles.button, ground]} {...props}>
      <Icon glyph={glyph} size={18} color={color} />
      <Text variant="strong" style={[styles.shrinks, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Today's ring and the streak. */
function Habit({ tint }: { tint: Tint }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const day = useToday();
  const today = useLive(getToday, day);
  const streak = useLive(getStreak, day)?.days;
  if (!today || streak === undefined) return null;
  const { minutes, goal, share, goalMet } = today;
  return (
    <View accessible testID="today" style={styles.habit}>
      <Ring share={share} size={34} color={tint.ink} trackColor={`${tint.ink}40`}>
        <Icon glyph={goalMet ? Check : Flame} size={16} color={tint.ink} />
      </Ring>
      <View style={styles.shrinks}>
        {streak > 0 && (
          <Text variant="label" style={{ color: tint.ink }}>
            {t('focus.streak', { count: streak })}
          </Text>
        )}
        <Text variant="caption" style={{ color: tint.quiet }}>
          {goal === null
            ? t('stats.goal.today', { time: format.duration(minutes) })
            : t('focus.todayOfGoal', { minutes, goal })}
        </Text>
      </View>
    </View>
  );
}

/** The foot of the current book's card: one tap to a Focus beside the day so far, or the running Focus and Stop. */
export function FocusBar({ tint }: { tint: Tint }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const focus = useRunningFocus();
  const inView = useIsFocused();
  const open = useDeviceSetting(modeSetting) === 'open';
  const minutes = useDeviceSetting(minutesSetting);
  const read = () => void readWithFocus(store).catch(reportFailedSave);
  const stop = useStopFocus();

  return (
    <View style={styles.bar}>
      {focus ? (
        <>
          <View style={styles.clock}>
            {inView && <Clock key={focus.id} focus={focus} variant="title" color={tint.ink} />}
            <Text variant="small" aria-hidden style={{ color: tint.quiet }}>
              {t(captionOf(focus))}
            </Text>
          </View>
          <BarButton label={t('focus.stop')} glyph={Square} tint={tint} singleTap onPress={stop} />
        </>
      ) : (
        <>
          <BarButton
            filled
            testID="start-focus"
            label={usualLabel(open ? null : minutes)}
            glyph={Timer}
            tint={tint}
            singleTap
            onPress={read}
          />
          <Habit tint={tint} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.m },
  button: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
  habit: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 124,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  clock: { flexGrow: 1, maxWidth: 240, flexDirection: 'row', alignItems: 'baseline', gap: space.s },
  shrinks: { flexShrink: 1 },
});
