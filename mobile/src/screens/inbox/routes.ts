import type { ScreenTable } from '../../navigation/screenTable';
import { InboxScreen } from './InboxScreen';

export type InboxRoutes = { Inbox: undefined };

export const inboxScreens: ScreenTable<InboxRoutes> = {
  Inbox: { path: 'inbox', title: 'Inbox', component: InboxScreen },
};
