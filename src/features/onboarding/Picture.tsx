import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/ui';

export type Scene = 'welcome' | 'reminder' | 'deep';

const LINES = [0, 1, 2, 3];
const TICKS = Array.from({ length: 41 }, (_, index) => index - 20);
/** The left page. The right one is its mirror image. */
const PAGE = 'M160 132C140 116 108 113 78 120V196C108 189 140 192 160 206Z';

/** An open book under a timer's dial, an evening sky, or a row of apps at rest. */
export function Picture({ scene, height }: { scene: Scene; height: number }): ReactNode {
  const { accent, accentWash, ink, line, quiet, raised } = usePalette();
  const page = (
    <>
      <Path d={PAGE} fill={raised} stroke={ink} strokeWidth={2} strokeLinejoin="round" />
      {LINES.map((row) => (
        <Path
          key={row}
          d={`M91 ${134 + row * 14}q30 -4 56 7`}
          fill="none"
          stroke={line}
          strokeWidth={3}
          strokeLinecap="round"
        />
      ))}
    </>
  );
  return (
    <Svg width="100%" height={height} viewBox="0 0 320 230" aria-hidden>
      <Circle cx={160} cy={122} r={96} fill={accentWash} />
      {scene === 'welcome' &&
        TICKS.map((tick) => (
          <Line
            key={tick}
            x1={160}
            x2={160}
            y1={4}
            y2={tick % 5 === 0 ? 19 : 13}
            transform={`rotate(${tick * 6} 160 122)`}
            stroke={tick <= 5 ? accent : line}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        ))}
      {scene === 'reminder' && (
        <G fill={accent}>
          <Path d="M164 46a27 27 0 1 0 24 38a22 22 0 0 1 -24 -38Z" />
          <Circle cx={112} cy={76} r={2.5} />
          <Circle cx={206} cy={62} r={2} />
          <Circle cx={220} cy={92} r={3} />
        </G>
      )}
      {scene === 'deep' &&
        [103, 145, 187].map((x) => (
          <G key={x} stroke={quiet} strokeWidth={2} strokeLinecap="round">
            <Rect x={x} y={66} width={30} height={30} rx={8} fill={raised} />
            <Path d={`M${x + 11} 75v12m8 -12v12`} stroke={accent} strokeWidth={3} />
          </G>
        ))}
      {page}
      <G transform="translate(320 0) scale(-1 1)">{page}</G>
      <Path d="M208 116.5l14 0.5v46l-7 -7l-7 7Z" fill={accent} />
    </Svg>
  );
}
