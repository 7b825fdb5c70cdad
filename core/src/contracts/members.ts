import { z } from 'zod';
import { normalizeInviteCode } from '../rules/inviteCode';
import {
  createPageSchema,
  createTextSchema,
  groupParams,
  idSchema,
  okSchema,
  outputIdSchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { groupSchema, partNameSchema, roleSchema } from './groups';

export const MEMBERSHIP_STATUSES = ['active', 'removed'] as const;

const membershipSchema = z.object({
  id: outputIdSchema,
  groupId: outputIdSchema,
  userId: outputIdSchema,
  displayName: z.string(),
  avatarRef: z.string().nullable(),
  role: roleSchema,
  part: z.string().nullable(),
  status: z.enum(MEMBERSHIP_STATUSES),
  isGuest: z.boolean(),
  /** The guest's concert is over, so a manager should keep or release them. */
  isGuestReviewDue: z.boolean(),
  joinedAt: timestampSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

const inviteCodeSchema = createTextSchema(100).overwrite(normalizeInviteCode);

const joinSchema = z.object({
  code: inviteCodeSchema,
  /** Omitted: the part that matches the profile. Null: no part yet. */
  part: partNameSchema.nullish(),
});
export type JoinInput = z.infer<typeof joinSchema>;

export const invitationSchema = groupSchema
  .pick({ name: true, type: true, region: true, parts: true })
  .extend({ suggestedPart: z.string().nullable() });
export type Invitation = z.infer<typeof invitationSchema>;

const memberUpdateSchema = z.object({
  role: roleSchema.optional(),
  part: partNameSchema.nullish(),
  /** Keeps a guest as a full member. */
  isGuest: z.literal(false).optional(),
});
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;

const memberParams = groupParams.extend({ userId: idSchema });

export const memberEndpoints = {
  previewInvitation: defineEndpoint({
    method: 'POST',
    path: '/invitation-previews',
    summary: 'Read the group and parts behind an invite code, without joining',
    access: 'user',
    topic: 'members',
    body: z.object({ code: inviteCodeSchema }),
    response: invitationSchema,
  }),
  joinGroup: defineEndpoint({
    method: 'POST',
    path: '/memberships',
    summary: 'Join a group with its invite code',
    access: 'user',
    topic: 'members',
    body: joinSchema,
    response: membershipSchema,
    invalidates: ['groups', 'members', 'events', 'applications'],
  }),
  listMembers: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/members',
    summary: 'List the active members of a group',
    access: 'member',
    topic: 'members',
    params: groupParams,
    response: createPageSchema(membershipSchema),
  }),
  updateMember: defineEndpoint({
    method: 'PATCH',
    path: '/groups/:groupId/members/:userId',
    summary: 'Change my own part or, as a manager, a member’s role or part',
    access: 'member',
    topic: 'members',
    params: memberParams,
    body: memberUpdateSchema,
    response: membershipSchema,
    invalidates: ['groups', 'members'],
  }),
  handOverGroup: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/handovers',
    summary: 'Make another member a manager in my place',
    access: 'manager',
    topic: 'members',
    params: groupParams,
    body: z.object({ userId: idSchema }),
    response: okSchema,
    invalidates: ['groups', 'members'],
  }),
  removeMember: defineEndpoint({
    method: 'DELETE',
    path: '/groups/:groupId/members/:userId',
    summary: 'Leave a group or, as a manager, remove a member',
    access: 'member',
    topic: 'members',
    params: memberParams,
    response: okSchema,
    invalidates: ['groups', 'members', 'events'],
  }),
};
