import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

const GLOWS = [
  { name: 'left', cx: 0, cy: 80, r: 85 },
  { name: 'bottomRight', cx: 100, cy: 185, r: 95 },
  { name: 'topRight', cx: 100, cy: 0, r: 75 },
] as const;

export const Backdrop = memo(function Backdrop(): ReactNode {
  const { colors, glows } = useTheme();
  // In a browser all screens share one document, so gradient ids must be unique.
  const idPrefix = useId().replace(/\W/g, '');
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
        <Defs>
          {GLOWS.map(({ name, ...circle }) => (
            <RadialGradient
              key={name}
              id={idPrefix + name}
              gradientUnits="userSpaceOnUse"
              {...circle}
            >
              <Stop offset={0} stopColor={glows[name]} />
              <Stop offset={1} stopColor={glows[name]} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map(({ name }) => (
          <Rect key={name} width={100} height={200} fill={`url(#${idPrefix}${name})`} />
        ))}
      </Svg>
    </View>
  );
});
