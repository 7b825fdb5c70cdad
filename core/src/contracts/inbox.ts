import { z } from 'zod';
import { idSchema, okSchema, pageQuerySchema, pageSchema, timestampSchema } from './common';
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
  title: z.string(),
  body: z.string(),
  /** The app path of the record that the item is about, for example `/events/<id>`. */
  link: z.string(),
  createdAt: timestampSchema,
  isRead: z.boolean(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

export const inboxEndpoints = {
  listInbox: defineEndpoint({
    method: 'GET',
    path: '/me/inbox',
    summary: 'List my inbox, newest first',
    access: 'user',
    topic: 'inbox',
    query: pageQuerySchema,
    response: pageSchema(inboxItemSchema),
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
};
