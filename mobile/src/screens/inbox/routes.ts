import type { ScreenTable } from '../../navigation/screenTable';
import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { UnsubscribeScreen } from './UnsubscribeScreen';

export type InboxRoutes = {
  Inbox: undefined;
  NotificationSettings: undefined;
  Unsubscribe: { token: string };
};

export const inboxScreens: ScreenTable<InboxRoutes> = {
  Inbox: { path: 'inbox', title: 'Inbox', component: InboxScreen },
  NotificationSettings: {
    path: 'profile/notifications',
    title: 'Notifications',
    component: NotificationSettingsScreen,
  },
  Unsubscribe: {
    path: 'unsubscribe/:token',
    title: 'Stop emails',
    access: 'public',
    component: UnsubscribeScreen,
  },
};
