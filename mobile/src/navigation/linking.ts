import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { getServerUrl } from '../api/serverUrl';
import { type RootRoutes, stackScreens } from './routes';

const stackPaths = Object.entries(stackScreens).map(([name, { path }]): [string, string] => [
  name,
  path,
]);

export function createLinkingOptions(): LinkingOptions<RootRoutes> {
  return {
    prefixes: [createURL('/'), getServerUrl()],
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
