import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { MAX_TITLE_FONT_SCALE, type TextVariant, textVariants } from '../theme/tokens';
import { type ContentColor, useContentColor } from '../theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  isCentered?: boolean;
  /** For `role="heading"`: 1 for the screen's title, and by default 2. */
  'aria-level'?: 1 | 2;
}

export function Text({
  variant = 'body',
  color = 'primary',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyle = { color: useContentColor(color) };
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <NativeText
      aria-level={props.role === 'heading' ? 2 : undefined}
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : undefined}
      style={[
        styles.base,
        variantStyles[variant],
        colorStyle,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(textVariants);
const styles = StyleSheet.create({ base: { flexShrink: 1 }, centered: { textAlign: 'center' } });
