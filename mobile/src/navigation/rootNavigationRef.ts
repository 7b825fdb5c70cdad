import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { useSessionStore } from '../stores/session';
import type { RootRoutes, TabRoutes } from './routes';

export const rootNavigationRef = createNavigationContainerRef<RootRoutes>();

/** A screen that was opened by a link may have nothing below it. */
export function goBack(): void {
  if (rootNavigationRef.canGoBack()) return rootNavigationRef.goBack();
  rootNavigationRef.reset({
    routes: [{ name: useSessionStore.getState().credentials ? 'Tabs' : 'SignIn' }],
  });
}

/** Closes every screen above the tabs. */
export function openTab(screen: keyof TabRoutes): void {
  rootNavigationRef.dispatch(StackActions.popTo('Tabs', { screen }));
}

/** Opens a screen in place of the current one, as a form does with the record that it created. */
export function replaceScreen<Name extends keyof RootRoutes>(
  name: Name,
  params: RootRoutes[Name],
): void {
  rootNavigationRef.dispatch(StackActions.replace(name, params));
}
