import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCompactWindow } from '../../../hooks/useLayout';
import { radii, spacing } from '../../../theme/tokens';
import { defineStyles } from '../../../theme/useTheme';

interface ToolbarFrameProps {
  maxWidth: number;
  /** Controls that float above the bar. */
  accessories?: ReactNode;
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** A bar that floats over the bottom of the screen. */
export function ToolbarFrame({
  maxWidth,
  accessories,
  onHeightChange,
  children,
}: ToolbarFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactWindow();
  const padding = {
    paddingHorizontal: Math.max(insets.left, insets.right, isCompact ? spacing.xs : spacing.md),
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };
  return (
    <View
      style={[styles.overlay, padding]}
      onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
    >
      <View style={[styles.column, { maxWidth }]}>
        {accessories}
        <View style={[styles.bar, isCompact && styles.compactBar]}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  column: { width: '100%', gap: spacing.sm, pointerEvents: 'box-none' },
  bar: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.bar,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 24px rgba(15, 18, 38, 0.16)',
  },
  compactBar: { paddingHorizontal: 1 },
}));
