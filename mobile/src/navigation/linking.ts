import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { getServerUrl } from '../api/serverUrl';
import { useSessionStore } from '../stores/session';
import { listAvailableScreens } from './availableScreens';
import { type RootRoutes, stackScreens } from './routes';

const stackPaths = Object.entries(stackScreens).map(([name, { path }]): [string, string] => [
  name,
  path,
]);

/**
 * A signed-out stack has no tabs below the linked screen. React Navigation ignores the browser's
 * Back button if the state names a route that the stack lacks.
 */
const getAvailableState: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const route = state?.routes.at(-1);
  if (!route || useSessionStore.getState().credentials) return state;
  const isAvailable = listAvailableScreens(false).some(([name]) => name === route.name);
  return isAvailable ? { routes: [route] } : state;
};

export function createLinkingOptions(): LinkingOptions<RootRoutes> {
  return {
    prefixes: [createURL('/'), getServerUrl()],
    getStateFromPath: getAvailableState,
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Home: '',
            Schedule: 'schedule',
            Scores: 'scores',
            Browse: 'browse',
            Community: 'community',
          },
        },
        ...Object.fromEntries(stackPaths),
      },
    },
  };
}
