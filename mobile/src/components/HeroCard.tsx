import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { listArcSeats } from '../theme/mark';
import { gradients, lightTheme, radii, spacing } from '../theme/tokens';
import { ThemeContext } from '../theme/useTheme';
import { Badge } from './Badge';
import { Row } from './Stack';
import { Text } from './Text';

const DECORATION_SEATS = listArcSeats([
  [34, 5],
  [58, 8],
  [82, 11],
  [106, 14],
  [130, 17],
]);

/** The gradient card with the arcs of seats. Its text uses the `onSolid` colour. */
export function HeroCard({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <LinearGradient
      colors={gradients.hero}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, style]}
    >
      <View style={styles.decoration} aria-hidden>
        <Svg width={280} height={145} viewBox="-140 -140 280 145">
          {DECORATION_SEATS.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={4} fill={lightTheme.colors.heroControl} />
          ))}
        </Svg>
      </View>
      {/* The gradient is the same in both themes, so its content must be too. */}
      <ThemeContext value={lightTheme}>{children}</ThemeContext>
    </LinearGradient>
  );
}

/** The first line of a hero card about an event. */
export function HeroOverline({ label, status }: { label: string; status: string }): ReactNode {
  return (
    <Row justify="space-between">
      <Text variant="overline" color="onSolid">
        {label}
      </Text>
      <Badge tone="onSolid" label={status} />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: gradients.hero[0],
  },
  decoration: { position: 'absolute', top: 4, right: -80, opacity: 0.7, pointerEvents: 'none' },
});
