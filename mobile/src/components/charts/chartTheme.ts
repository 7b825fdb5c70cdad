import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { fontFamilies } from '../../theme/fonts';
import type { Theme, Tone } from '../../theme/tokens';

export function getChartColor({ tones, isDark }: Theme, tone: Tone): string {
  return tones[tone][isDark ? 'text' : 'solid'];
}

export function getChartTheme({ colors }: Theme): CartesianChartTheme {
  return {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: colors.divider,
    axis: colors.divider,
    text: colors.text,
    mutedText: colors.secondaryText,
    typography: { fontFamily: fontFamilies.regular, axisLabelSize: 11 },
    tooltip: {
      background: colors.snackbar,
      border: colors.snackbar,
      text: colors.onSolid,
      mutedText: colors.onSolid,
    },
  };
}
