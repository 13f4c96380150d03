import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CLOCK_STYLES } from '@/domain/focus';
import { useTranslation } from '@/i18n';
import { useDeviceSetting } from '@/platform/device-settings';
import { Row, Section, Segmented, space, SwitchRow, Text } from '@/ui';
import { Clock } from './Clock';
import { DeepFocusRows } from './DeepFocusRows';
import { callBackSetting, clockSetting, hideTextSetting } from './preferences';
import { useRunningFocus, useStopFocus } from './use-focus';

export function ClockChoice(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.choice}>
      <Text variant="label" tone="quiet" aria-hidden>
        {t('focus.clock.title')}
      </Text>
      <Segmented
        label={t('focus.clock.title')}
        value={useDeviceSetting(clockSetting)}
        onChange={clockSetting.set}
        options={CLOCK_STYLES.map((value) => ({ value, label: t(`focus.clock.${value}`) }))}
      />
    </View>
  );
}

export function FocusSettings(): ReactNode {
  const { t } = useTranslation();
  const focus = useRunningFocus();
  const stop = useStopFocus();
  const inView = useIsFocused();
  return (
    <Section title={t('focus.title')}>
      <View style={styles.padded}>
        <ClockChoice />
      </View>
      {/* A Focus can be stopped even when its book is gone or won't open. */}
      {focus && (
        <Row
          label={t('focus.stop')}
          tone="accent"
          trailing={inView && <Clock focus={focus} />}
          onPress={stop}
        />
      )}
      <SwitchRow
        label={t('focus.away.title')}
        detail={t('focus.away.help')}
        on={useDeviceSetting(callBackSetting)}
        onChange={callBackSetting.set}
      />
      <DeepFocusRows />
      <SwitchRow
        label={t('focus.hideText')}
        detail={t('focus.hideTextHelp')}
        on={useDeviceSetting(hideTextSetting)}
        onChange={hideTextSetting.set}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ choice: { gap: space.xs }, padded: { padding: space.l } });
