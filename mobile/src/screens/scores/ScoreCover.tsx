import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import type { Tone } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const STAFF_TOPS = [16, 37];
const STAFF_LINES = STAFF_TOPS.flatMap((top) =>
  [0, 3, 6, 9, 12].map((offset) => `M6 ${top + offset}h32`),
).join('');
const NOTE_SLOTS = STAFF_TOPS.flatMap((top) => [12, 22, 32].map((x) => ({ x, top })));

/** A miniature sheet of music. Its notes derive from `workId`, so each work has its own. */
export function ScoreCover({ workId, tone }: { workId: string; tone: Tone }): ReactNode {
  const { tint, text: color } = useTheme().tones[tone];
  return (
    <View aria-hidden>
      <Svg width={44} height={56}>
        <Rect width={44} height={56} rx={8} fill={tint} />
        <Rect x={14} y={6} width={16} height={2.5} rx={1.25} fill={color} opacity={0.6} />
        <Path d={STAFF_LINES} stroke={color} strokeWidth={0.6} opacity={0.45} />
        {NOTE_SLOTS.map(({ x, top }, index) => {
          const y = top + 6 + (workId.charCodeAt(index) % 5) * 1.5;
          return (
            <G key={index}>
              <Ellipse cx={x} cy={y} rx={2.2} ry={1.6} fill={color} />
              <Path d={`M${x + 1.8} ${y}v-9`} stroke={color} strokeWidth={0.9} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
