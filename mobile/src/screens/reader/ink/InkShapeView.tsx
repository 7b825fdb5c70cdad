import type { InkShape } from '@ripieno/core/ink/shapes';
import type { ReactNode } from 'react';
import { Path, Text } from 'react-native-svg';
import { fontFamilies } from '../../../theme/fonts';
import { getDisplayColor } from '../../../theme/inkColors';

/** Half the cap height of Inter, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

export function InkShapeView({
  shape,
  isDimmed = false,
}: {
  shape: InkShape;
  isDimmed?: boolean;
}): ReactNode {
  const color = getDisplayColor(shape.color, isDimmed);
  if (shape.kind === 'text') {
    return (
      <Text
        x={shape.center[0]}
        y={shape.center[1] + shape.fontSize * BASELINE_OFFSET}
        textAnchor="middle"
        fontFamily={fontFamilies.semibold}
        fontSize={shape.fontSize}
        fill={color}
      >
        {shape.text}
      </Text>
    );
  }
  return (
    <Path
      d={shape.path}
      fill="none"
      stroke={color}
      strokeWidth={shape.lineWidth}
      strokeOpacity={shape.opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
