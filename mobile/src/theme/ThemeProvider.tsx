import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, DefaultTheme, PaperProvider } from 'react-native-paper';
import { usePreferencesStore } from '../stores/preferences';
import { fontFamilies } from './fonts';
import { useForcedDarkStore } from './forcedDarkTheme';
import { darkTheme, lightTheme, type Theme } from './tokens';
import { ThemeContext } from './useTheme';

type PaperProps = ComponentProps<typeof PaperProvider>;

const paperSettings: PaperProps['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} />
  ),
};

/** Paper's Babel plugin cannot resolve `MD3DarkTheme`, so importing it would bundle all of Paper. */
function createPaperTheme({ isDark, colors, tones }: Theme): PaperProps['theme'] {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: tones.accent.text,
      error: tones.negative.text,
      background: colors.backdrop,
      surface: colors.surface,
      surfaceVariant: colors.control,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.fieldEdge,
      outlineVariant: colors.divider,
    },
  };
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore((state) => state.theme);
  const isForcedDark = useForcedDarkStore((state) => state.requestCount > 0);
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = isForcedDark || scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
