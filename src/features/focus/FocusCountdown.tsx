import CircleCheck from 'lucide-react-native/icons/circle-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { useDeviceSetting } from '@/platform/device-settings';
import { Icon, radius, TARGET, Touchable } from '@/ui';
import { Clock } from './Clock';
import { parkThought } from './ParkSheet';
import { clockSetting } from './preferences';
import { usePage } from './presence';
import { useRunningFocus } from './use-focus';

const ICON_SIZE = 14;

/** All that a Focus adds to the page: a quiet clock in the corner, and the pencil that parks a thought. */
export function FocusCountdown({ color }: { color?: string }): ReactNode {
  const { t } = useTranslation();
  const focus = useRunningFocus();
  const hidden = useDeviceSetting(clockSetting) === 'hidden';
  const timeIsUp = usePage((page) => page.summaryWaits);
  if (focus) {
    return (
      <View style={styles.corner}>
        {!hidden && <Clock key={focus.id} focus={focus} color={color} />}
        <Touchable
          feedback="fade"
          aria-label={t('focus.park.title')}
          onPress={parkThought}
          style={styles.pencil}
        >
          <Icon glyph={PencilLine} size={ICON_SIZE} tone="quiet" color={color} />
        </Touchable>
      </View>
    );
  }
  return (
    timeIsUp && (
      <View accessible role="img" aria-label={t('focus.timeIsUp')}>
        <Icon glyph={CircleCheck} size={ICON_SIZE} tone="accent" />
      </View>
    )
  );
}

/** The pencil's target reaches past its drawing, under the clock and into the margin. */
const REACH = (TARGET - ICON_SIZE) / 2;

const styles = StyleSheet.create({
  corner: { flexDirection: 'row', alignItems: 'center', marginRight: -REACH },
  pencil: {
    width: TARGET,
    height: TARGET,
    marginLeft: -REACH / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    outlineOffset: -3,
  },
});
