import { z } from 'zod';
import { createPageSchema, idSchema, okSchema } from './common';
import { defineEndpoint } from './endpoint';
import { postSchema } from './posts';

export const REPORT_REASONS = ['spam', 'abuse', 'privacy', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** A post or, with `commentId`, one of its comments. */
const contentIdSchema = z.object({ postId: idSchema, commentId: idSchema.nullish() });
export type ContentId = z.infer<typeof contentIdSchema>;

const reportSchema = contentIdSchema.extend({ reason: z.enum(REPORT_REASONS).default('other') });
export type Report = z.infer<typeof reportSchema>;

const reviewSchema = contentIdSchema.extend({ decision: z.enum(['restore', 'remove']) });
export type Review = z.infer<typeof reviewSchema>;

const reportedContentSchema = postSchema.omit({ commentCount: true }).extend({
  ...contentIdSchema.shape,
  /** One for each open report. */
  reasons: z.array(z.enum(REPORT_REASONS)),
});
export type ReportedContent = z.infer<typeof reportedContentSchema>;

const blockedUserSchema = z.object({ userId: idSchema, displayName: z.string() });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const moderationEndpoints = {
  reportContent: defineEndpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report a post or comment',
    access: 'user',
    topic: 'posts',
    body: reportSchema,
    response: okSchema,
    invalidates: ['posts'],
  }),
  listReportedContent: defineEndpoint({
    method: 'GET',
    path: '/reports',
    summary: 'List the reported posts and comments that I may review',
    access: 'user',
    topic: 'posts',
    response: createPageSchema(reportedContentSchema),
  }),
  reviewContent: defineEndpoint({
    method: 'POST',
    path: '/reviews',
    summary: 'Restore or remove reported content, as a moderator or the group’s manager',
    access: 'user',
    topic: 'posts',
    body: reviewSchema,
    response: okSchema,
    invalidates: ['posts'],
  }),
  listBlockedUsers: defineEndpoint({
    method: 'GET',
    path: '/me/blocks',
    summary: 'List the people whom I have blocked',
    access: 'user',
    topic: 'posts',
    response: createPageSchema(blockedUserSchema),
  }),
  setUserBlocked: defineEndpoint({
    method: 'PUT',
    path: '/me/blocks/:userId',
    summary: 'Block or unblock a person in the community',
    access: 'user',
    topic: 'posts',
    params: z.object({ userId: idSchema }),
    body: z.object({ isBlocked: z.boolean() }),
    response: okSchema,
    invalidates: ['posts'],
  }),
};
