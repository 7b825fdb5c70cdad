import { endpoints } from '@ripieno/core';
import { listInbox, markInboxRead } from '../services/inbox/inbox';
import {
  getNotificationSettings,
  saveNotificationSettings,
  unsubscribeFromMail,
} from '../services/inbox/settings';
import { bindEndpoint, type Route } from './route';

export const inboxRoutes: Route[] = [
  bindEndpoint(endpoints.listInbox, ({ context, caller, query }) =>
    listInbox(context, caller.userId, query),
  ),
  bindEndpoint(endpoints.markInboxRead, ({ context, caller, body }) =>
    markInboxRead(context, caller.userId, body.ids),
  ),
  bindEndpoint(endpoints.getNotificationSettings, ({ context, caller }) =>
    getNotificationSettings(context, caller.userId),
  ),
  bindEndpoint(endpoints.saveNotificationSettings, ({ context, caller, body }) =>
    saveNotificationSettings(context, caller.userId, body),
  ),
  bindEndpoint(endpoints.unsubscribeFromMail, ({ context, params }) =>
    unsubscribeFromMail(context, params.token),
  ),
];
