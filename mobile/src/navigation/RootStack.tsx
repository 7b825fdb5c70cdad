import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { SignInScreen } from '../screens/account/SignInScreen';
import { listAvailableScreens } from './availableScreens';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

export function RootStack({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={isSignedIn ? 'Tabs' : 'SignIn'}
      screenOptions={{ headerShown: false }}
      // A link that needs an account opens after sign-in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {isSignedIn && <Stack.Screen name="Tabs" component={MainTabs} />}
      {listAvailableScreens(isSignedIn).map(
        ([name, { title, signInHeading, component: Screen }]) => (
          <Stack.Screen key={name} name={name} options={{ title }}>
            {({ route }) =>
              signInHeading && !isSignedIn ? (
                <SignInScreen heading={signInHeading} />
              ) : (
                <Screen {...route.params} />
              )
            }
          </Stack.Screen>
        ),
      )}
    </Stack.Navigator>
  );
}
