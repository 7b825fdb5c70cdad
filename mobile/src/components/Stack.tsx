import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fills?: boolean;
  wraps?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fills,
  wraps,
  style,
  ...props
}: StackProps): ReactNode {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fills && styles.fill, wraps && styles.wrap, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: StackProps): ReactNode {
  return <Column gap={gap} align={align} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
