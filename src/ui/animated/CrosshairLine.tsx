import { useMemo, useState, type ReactNode } from 'react';
import { LineChart } from 'react-native-wagmi-charts';
import { usePalette } from '../theme';
import { space } from '../tokens';
import { GestureRoot } from './GestureRoot';

/** The library keeps this much of its height free for labels of its own. */
const RESERVED_HEIGHT = 40;
/** With the library's 0, a finger that lands on the chart could never scroll the screen. */
const HOLD_MS = 150;

interface CrosshairLineProps {
  values: number[];
  height: number;
  /** With the index under the finger or the mouse, or -1. */
  onPoint(index: number): void;
}

export function CrosshairLine({ values, height, onPoint }: CrosshairLineProps): ReactNode {
  const { accent } = usePalette();
  const [width, setWidth] = useState(0);
  const data = useMemo(() => values.map((value, timestamp) => ({ timestamp, value })), [values]);
  return (
    <GestureRoot style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <LineChart.Provider
          data={data}
          yRange={{ min: 0, max: Math.max(1, ...values) }}
          onCurrentIndexChange={onPoint}
        >
          <LineChart width={width} height={height + RESERVED_HEIGHT} yGutter={space.s}>
            <LineChart.Path color={accent} width={2}>
              <LineChart.Gradient />
            </LineChart.Path>
            <LineChart.CursorCrosshair color={accent} minDurationMs={HOLD_MS}>
              <LineChart.HoverTrap />
            </LineChart.CursorCrosshair>
          </LineChart>
        </LineChart.Provider>
      )}
    </GestureRoot>
  );
}
