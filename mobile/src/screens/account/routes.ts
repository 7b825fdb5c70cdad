import type { ScreenTable } from '../../navigation/screenTable';
import { AccountScreen } from './AccountScreen';
import { NotSavedScreen } from './NotSavedScreen';
import { ProfileFormScreen } from './ProfileFormScreen';
import { SignInScreen } from './SignInScreen';

export type AccountRoutes = {
  SignIn: undefined;
  Profile: undefined;
  ProfileForm: undefined;
  NotSaved: undefined;
};

export const accountScreens: ScreenTable<AccountRoutes> = {
  SignIn: { path: 'sign-in', title: 'Sign in', access: 'signedOut', component: SignInScreen },
  Profile: { path: 'profile', title: 'Profile', component: AccountScreen },
  ProfileForm: { path: 'profile/edit', title: 'Edit profile', component: ProfileFormScreen },
  NotSaved: { path: 'not-saved', title: 'Not saved', component: NotSavedScreen },
};
