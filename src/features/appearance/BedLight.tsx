/** Dimming and warmth, which lie over the page as two tinted layers. They stay on the device, as its brightness does. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { useFormat, useTranslation } from '@/i18n';
import { deviceSetting, useDeviceSetting } from '@/platform/device-settings';
import { Range } from './Range';

const Share = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const bedLightSetting = deviceSetting('bedLight', v.object({ dimming: Share, warmth: Share }), {
  dimming: 0,
  warmth: 0,
});

/** How opaque each layer is at most. */
const MAX_DIMMING = 0.55;
const MAX_WARMTH = 0.4;

export function BedLight(): ReactNode {
  const { dimming, warmth } = useDeviceSetting(bedLightSetting);
  return (
    <>
      {warmth > 0 && (
        <View testID="warmth" style={[styles.layer, styles.warm, { opacity: warmth * MAX_WARMTH }]} />
      )}
      {dimming > 0 && (
        <View testID="dimming" style={[styles.layer, styles.dim, { opacity: dimming * MAX_DIMMING }]} />
      )}
    </>
  );
}

export function BedLightControls(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const light = useDeviceSetting(bedLightSetting);
  return (['dimming', 'warmth'] as const).map((field) => {
    const change = (share: number) => bedLightSetting.set({ ...light, [field]: share });
    return (
      <Range
        key={field}
        label={t(`reader.appearance.${field}`)}
        value={light[field]}
        describe={format.percent}
        min={0}
        max={1}
        step={0.05}
        onDrag={change}
        onCommit={change}
      />
    );
  });
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  // Multiplying takes blue out of light colours, and leaves black as it is.
  warm: { backgroundColor: '#ff9a2e', mixBlendMode: 'multiply' },
  dim: { backgroundColor: '#000' },
});
