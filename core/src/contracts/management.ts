import { z } from 'zod';
import { groupParams, okSchema } from './common';
import { defineEndpoint } from './endpoint';
import { groupInputSchema, groupSchema } from './groups';

export const groupSettingsSchema = groupInputSchema.pick({
  name: true,
  type: true,
  timeZone: true,
  currency: true,
});
export type GroupSettings = z.infer<typeof groupSettingsSchema>;

const managerSummarySchema = z.object({
  pendingApplicationCount: z.number(),
  guestReviewCount: z.number(),
  /** Upcoming performances that are not published. */
  draftConcertCount: z.number(),
  /** Ended events, oldest first, that have no marks and whose attendance can still be taken. */
  unmarkedEventIds: z.array(z.string()),
  overdueChargeCount: z.number(),
  hasEvents: z.boolean(),
  hasRepertoire: z.boolean(),
  hasPerformances: z.boolean(),
});
export type ManagerSummary = z.infer<typeof managerSummarySchema>;

export const managementEndpoints = {
  getManagerSummary: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/manager-summary',
    summary: 'Count what is waiting for a group’s managers',
    access: 'manager',
    topic: 'applications',
    params: groupParams,
    response: managerSummarySchema,
  }),
  updateGroupSettings: defineEndpoint({
    method: 'PATCH',
    path: '/groups/:groupId',
    summary: 'Change a group’s name, type, time zone or currency',
    access: 'manager',
    topic: 'groups',
    params: groupParams,
    body: groupSettingsSchema.partial(),
    response: groupSchema,
    invalidates: ['groups', 'events', 'browse'],
  }),
  dissolveGroup: defineEndpoint({
    method: 'DELETE',
    path: '/groups/:groupId',
    summary: 'Archive and unlist a group of which I am the only member',
    access: 'manager',
    topic: 'groups',
    params: groupParams,
    response: okSchema,
    invalidates: ['groups', 'browse'],
  }),
  regenerateInviteCode: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/invite-codes',
    summary: 'Replace a group’s invite code',
    access: 'manager',
    topic: 'groups',
    params: groupParams,
    response: groupSchema,
    invalidates: ['groups'],
  }),
  downloadInvitePoster: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/invite-poster',
    summary: 'Download a poster with the invite code and its QR code',
    access: 'manager',
    topic: 'groups',
    params: groupParams,
    download: 'application/pdf',
  }),
};
