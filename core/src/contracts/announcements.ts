import { z } from 'zod';
import {
  clientIdSchema,
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  groupParams,
  idSchema,
  okSchema,
  pageQuerySchema,
  personSchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { partNameSchema } from './groups';

const announcementSchema = z.object({
  /** Also the id of the recipients' inbox item. */
  id: idSchema,
  groupId: idSchema,
  title: z.string(),
  body: z.string(),
  /** The parts that it was sent to; empty for the whole group. */
  parts: z.array(z.string()),
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  sentAt: timestampSchema,
  isPinned: z.boolean(),
});
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementInputSchema = z.object({
  title: createRequiredTextSchema(120, 'Enter a title.'),
  body: createRequiredTextSchema(4000, 'Write your announcement.'),
  parts: z.array(partNameSchema).max(100).optional(),
  clientId: clientIdSchema,
});
export type AnnouncementInput = z.infer<typeof announcementInputSchema>;

const announcementQuerySchema = pageQuerySchema.extend({ q: createTextSchema(100).optional() });
export type AnnouncementQuery = z.infer<typeof announcementQuerySchema>;

const recipientSchema = personSchema.extend({ isRead: z.boolean() });
export type Recipient = z.infer<typeof recipientSchema>;

const announcementParams = z.object({ announcementId: idSchema });

export const announcementEndpoints = {
  listAnnouncements: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/announcements',
    summary: 'List or search a group’s announcements, the pinned one first',
    access: 'member',
    topic: 'announcements',
    params: groupParams,
    query: announcementQuerySchema,
    response: createPageSchema(announcementSchema),
  }),
  sendAnnouncement: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/announcements',
    summary: 'Send an announcement to the group or to chosen parts',
    access: 'manager',
    topic: 'announcements',
    params: groupParams,
    body: announcementInputSchema,
    response: announcementSchema,
    invalidates: ['announcements'],
  }),
  getAnnouncement: defineEndpoint({
    method: 'GET',
    path: '/announcements/:announcementId',
    summary: 'Read an announcement',
    access: 'member',
    topic: 'announcements',
    params: announcementParams,
    response: announcementSchema,
  }),
  pinAnnouncement: defineEndpoint({
    method: 'PATCH',
    path: '/announcements/:announcementId',
    summary: 'Pin an announcement in place of the pinned one, or unpin it',
    access: 'manager',
    topic: 'announcements',
    params: announcementParams,
    body: z.object({ isPinned: z.boolean() }),
    response: announcementSchema,
    invalidates: ['announcements'],
  }),
  deleteAnnouncement: defineEndpoint({
    method: 'DELETE',
    path: '/announcements/:announcementId',
    summary: 'Delete an announcement and its inbox items',
    access: 'manager',
    topic: 'announcements',
    params: announcementParams,
    response: okSchema,
    invalidates: ['announcements', 'inbox'],
  }),
  listRecipients: defineEndpoint({
    method: 'GET',
    path: '/announcements/:announcementId/recipients',
    summary: 'List who has and has not read an announcement',
    access: 'manager',
    topic: 'announcements',
    params: announcementParams,
    response: createPageSchema(recipientSchema),
  }),
};
