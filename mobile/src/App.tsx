import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigation } from './navigation/RootNavigation';
import { queryClient } from './offline/queryClient';
import { type PushGateway, PushGatewayContext } from './ports/pushGateway';
import { restoreSession } from './services/session';
import { FONT_ASSETS } from './theme/fonts';
import { ThemeProvider } from './theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

export function App({ pushGateway }: { pushGateway: PushGateway }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isSessionRestored, setSessionRestored] = useState(false);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreSession().finally(() => setSessionRestored(true));
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <PushGatewayContext value={pushGateway}>
            <ThemeProvider>
              <RootNavigation />
            </ThemeProvider>
          </PushGatewayContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
