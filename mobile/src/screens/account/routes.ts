import type { ScreenTable } from '../../navigation/screenTable';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { NotSavedScreen } from './NotSavedScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ProfileFormScreen } from './ProfileFormScreen';
import { ProfileScreen } from './ProfileScreen';
import { SignInScreen } from './SignInScreen';

export type AccountRoutes = {
  SignIn: undefined;
  Profile: undefined;
  ProfileForm: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  NotSaved: undefined;
};

export const accountScreens: ScreenTable<AccountRoutes> = {
  SignIn: { path: 'sign-in', title: 'Sign in', access: 'signedOut', component: SignInScreen },
  Profile: { path: 'profile', title: 'Profile', component: ProfileScreen },
  ProfileForm: { path: 'profile/edit', title: 'Edit profile', component: ProfileFormScreen },
  NotSaved: { path: 'not-saved', title: 'Not saved', component: NotSavedScreen },
  Privacy: { path: 'profile/privacy', title: 'Privacy and account', component: PrivacyScreen },
  DeleteAccount: {
    path: 'profile/delete',
    title: 'Delete account',
    component: DeleteAccountScreen,
  },
};
