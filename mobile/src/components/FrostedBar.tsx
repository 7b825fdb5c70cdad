import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { radii } from '../theme/tokens';
import { defineStyles, useTheme } from '../theme/useTheme';

/** A bar with rounded top corners at the bottom of the screen. */
export function FrostedBar({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, style]} {...props}>
      <BlurView
        intensity={60}
        tint={useTheme().isDark ? 'dark' : 'light'}
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      {children}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bar: {
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    borderTopWidth: 1,
    borderColor: colors.cardEdge,
    overflow: 'hidden',
  },
  // Android blurs only a marked target view, so its bar is opaque instead.
  tint: { backgroundColor: Platform.OS === 'android' ? colors.surface : colors.bar },
}));
