import { z } from 'zod';
import { createPageSchema, idSchema, okSchema, pageQuerySchema, timestampSchema } from './common';
import { defineEndpoint } from './endpoint';

export const NOTIFICATION_KINDS = [
  'announcement',
  'event',
  'reminder',
  'score',
  'alert',
  'application',
  'decision',
  'membership',
  'dues',
  'post',
  'comment',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const inboxItemSchema = z.object({
  id: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  groupId: idSchema.nullable(),
  groupName: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  /** The app path of the record that the item is about, for example `/events/<id>`. */
  link: z.string(),
  createdAt: timestampSchema,
  isRead: z.boolean(),
  /** The user had turned this kind off, so it gives no notification or mail. */
  isMuted: z.boolean(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

const notificationSettingsSchema = z.object({
  mutedKinds: z.array(z.enum(NOTIFICATION_KINDS)).max(NOTIFICATION_KINDS.length),
  isMailEnabled: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const inboxEndpoints = {
  listInbox: defineEndpoint({
    method: 'GET',
    path: '/me/inbox',
    summary: 'List my inbox, newest first',
    access: 'user',
    topic: 'inbox',
    query: pageQuerySchema,
    response: createPageSchema(inboxItemSchema),
  }),
  markInboxRead: defineEndpoint({
    method: 'POST',
    path: '/me/inbox/reads',
    summary: 'Mark the given inbox items, or all of them, as read',
    access: 'user',
    topic: 'inbox',
    body: z.object({ ids: z.array(idSchema).max(500).optional() }),
    response: okSchema,
    invalidates: ['inbox'],
  }),
  getNotificationSettings: defineEndpoint({
    method: 'GET',
    path: '/me/notification-settings',
    summary: 'Read my notification settings',
    access: 'user',
    topic: 'account',
    response: notificationSettingsSchema,
  }),
  saveNotificationSettings: defineEndpoint({
    method: 'PUT',
    path: '/me/notification-settings',
    summary: 'Replace my notification settings',
    access: 'user',
    topic: 'account',
    body: notificationSettingsSchema,
    response: notificationSettingsSchema,
    invalidates: ['account'],
  }),
  unsubscribeFromMail: defineEndpoint({
    method: 'POST',
    path: '/mail-unsubscriptions/:token',
    summary: 'Turn mail off with the token from a mail',
    access: 'public',
    topic: 'account',
    params: z.object({ token: z.string() }),
    response: okSchema,
    invalidates: ['account'],
  }),
};
