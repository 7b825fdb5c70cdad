import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { SignInScreen } from '../screens/account/SignInScreen';
import { MainTabs } from './MainTabs';
import { stackScreens } from './routes';
import type { ScreenDefinition } from './screenTable';

const Stack = createNativeStackNavigator();

// ScreenTable has checked each component against its parameters, so the list can drop those types.
const screenEntries = Object.entries(stackScreens) as [string, ScreenDefinition<object>][];

export function RootStack({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  const availableScreens = screenEntries.filter(([, { access, signInHeading }]) =>
    isSignedIn ? access !== 'signedOut' : access !== undefined || signInHeading !== undefined,
  );
  return (
    <Stack.Navigator
      initialRouteName={isSignedIn ? 'Tabs' : 'SignIn'}
      screenOptions={{ headerShown: false }}
      // A link that needs an account opens after sign-in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {isSignedIn && <Stack.Screen name="Tabs" component={MainTabs} />}
      {availableScreens.map(([name, { title, signInHeading, component: Screen }]) => (
        <Stack.Screen key={name} name={name} options={{ title }}>
          {({ route }) =>
            signInHeading && !isSignedIn ? (
              <SignInScreen heading={signInHeading} />
            ) : (
              <Screen {...route.params} />
            )
          }
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
