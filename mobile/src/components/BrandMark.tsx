import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { MARK, MARK_ACCENT_COLOR } from '../theme/mark';
import { useTheme } from '../theme/useTheme';

export function BrandMark({ width }: { width: number }): ReactNode {
  const { isDark, tones } = useTheme();
  const seatColor = isDark ? tones.accent.text : tones.accent.solid;
  return (
    <Svg width={width} height={(width * 68) / 120} viewBox="-60 -60 120 68">
      {MARK.seats.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={MARK.seatRadius} fill={seatColor} />
      ))}
      <Circle r={MARK.conductorRadius} fill={MARK_ACCENT_COLOR} />
    </Svg>
  );
}
