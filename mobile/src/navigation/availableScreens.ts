import { stackScreens } from './routes';
import type { ScreenDefinition } from './screenTable';

type ScreenEntry = [name: string, definition: ScreenDefinition<object>];

export function listAvailableScreens(isSignedIn: boolean): ScreenEntry[] {
  // ScreenTable has checked each component against its parameters, so the list can drop those types.
  return (Object.entries(stackScreens) as ScreenEntry[]).filter(([, { access, signInHeading }]) =>
    isSignedIn ? access !== 'signedOut' : access !== undefined || signInHeading !== undefined,
  );
}
