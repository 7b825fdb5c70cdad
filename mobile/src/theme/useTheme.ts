import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, type Theme, type Tone } from './tokens';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns a hook that picks the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

export type ContentColor = 'primary' | 'secondary' | 'onSolid' | Tone;

/** The colour of text or an icon. */
export function useContentColor(color: ContentColor): string {
  const { colors, tones } = useTheme();
  if (color === 'primary') return colors.text;
  if (color === 'secondary') return colors.secondaryText;
  if (color === 'onSolid') return colors.onSolid;
  return tones[color].text;
}
