import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFocusState } from '@/data/focus/state';
import { clockFace, type Focus } from '@/domain/focus';
import { useTranslation } from '@/i18n';
import { Icon, space, Text } from '@/ui';
import { useLive } from '../live';
import { useFocusNow } from './use-focus';

/** The quiet clock at the edge of the page, while a Focus runs. */
export function FocusCountdown({ color }: { color?: string }): ReactNode {
  const state = useLive(getFocusState);
  return state?.status === 'running' && <Clock key={state.id} focus={state} color={color} />;
}

function Clock({ focus, color }: { focus: Focus; color?: string }): ReactNode {
  const { t } = useTranslation();
  const time = clockFace(focus, useFocusNow(focus));
  const label = `${time} ${t(focus.plannedMinutes === null ? 'focus.soFar' : 'focus.left')}`;
  return (
    <View accessible role="timer" aria-label={label} style={styles.clock}>
      <Icon glyph={Timer} size={13} tone="quiet" color={color} />
      <Text
        variant="caption"
        tone="quiet"
        testID="focus-countdown"
        style={[styles.figures, color ? { color } : null]}
      >
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  figures: { fontVariant: ['tabular-nums'] },
});
