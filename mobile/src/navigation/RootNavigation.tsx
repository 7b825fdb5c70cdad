import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { Portal } from 'react-native-paper';
import { ConfirmationHost } from '../components/overlays/confirm';
import { ToastHost } from '../components/overlays/ToastHost';
import { useSessionStore } from '../stores/session';
import type { Theme } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AccountSync } from './AccountSync';
import { createLinkingOptions } from './linking';
import { rootNavigationRef } from './rootNavigationRef';
import { RootStack } from './RootStack';

function createNavigationTheme({ isDark, colors, tones }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: tones.accent.text,
      background: colors.backdrop,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: tones.negative.solid,
    },
  };
}

export function RootNavigation(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const token = useSessionStore((state) => state.credentials?.token);
  const [linking] = useState(createLinkingOptions);
  const [isReady, setReady] = useState(false);
  return (
    <NavigationContainer
      ref={rootNavigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={{
        formatter: (options, route) => `${String(options?.title ?? route?.name)} · Ripieno`,
      }}
      onReady={() => setReady(true)}
    >
      {/* Inside the container, so that the content of a sheet can navigate. */}
      <Portal.Host>
        <RootStack isSignedIn={token !== undefined} />
        <ConfirmationHost />
      </Portal.Host>
      <ToastHost />
      {token !== undefined && isReady && <AccountSync token={token} />}
    </NavigationContainer>
  );
}
