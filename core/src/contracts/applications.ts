import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  groupParams,
  idSchema,
  okSchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { partNameSchema } from './groups';
import { invitationSchema } from './members';
import { NOTICE_KINDS } from './notices';
import { performerEndpoints } from './performers';

export const APPLICATION_STATUSES = ['pending', 'accepted', 'declined', 'withdrawn'] as const;

const applicationSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  groupName: z.string(),
  noticeId: idSchema.nullable(),
  kind: z.enum(NOTICE_KINDS),
  userId: idSchema,
  displayName: z.string(),
  instrument: z.string(),
  part: z.string().nullable(),
  message: z.string(),
  status: z.enum(APPLICATION_STATUSES),
  reply: z.string(),
  createdAt: timestampSchema,
});
export type Application = z.infer<typeof applicationSchema>;

export const applicationInputSchema = z.object({
  noticeId: idSchema.nullish(),
  part: partNameSchema.nullish(),
  message: createTextSchema(2000),
});
export type ApplicationInput = z.infer<typeof applicationInputSchema>;

export const decisionSchema = z.object({
  status: z.enum(['accepted', 'declined']),
  /** Omitted: the part that the applicant asked for. */
  part: partNameSchema.nullish(),
  reply: createTextSchema(2000).optional(),
});
export type Decision = z.infer<typeof decisionSchema>;

const applicationParams = z.object({ applicationId: idSchema });

export const applicationEndpoints = {
  getApplicationOptions: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/application-options',
    summary: 'Read the parts for which I can apply to a listed group',
    access: 'user',
    topic: 'applications',
    params: groupParams,
    response: invitationSchema,
  }),
  createApplication: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/applications',
    summary: 'Apply to a listed group, or to one of its notices',
    access: 'user',
    topic: 'applications',
    params: groupParams,
    body: applicationInputSchema,
    response: applicationSchema,
    invalidates: ['applications'],
  }),
  listMyApplications: defineEndpoint({
    method: 'GET',
    path: '/me/applications',
    summary: 'List my applications',
    access: 'user',
    topic: 'applications',
    response: createPageSchema(applicationSchema),
  }),
  withdrawApplication: defineEndpoint({
    method: 'DELETE',
    path: '/me/applications/:applicationId',
    summary: 'Withdraw my pending application',
    access: 'user',
    topic: 'applications',
    params: applicationParams,
    response: okSchema,
    invalidates: ['applications'],
  }),
  listPendingApplications: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/applications',
    summary: 'List a group’s pending applications',
    access: 'manager',
    topic: 'applications',
    params: groupParams,
    response: createPageSchema(applicationSchema),
  }),
  listApplicantRecord: defineEndpoint({
    method: 'GET',
    path: '/applications/:applicationId/performances',
    summary: 'List the published performances of a pending applicant',
    access: 'manager',
    topic: 'performances',
    params: applicationParams,
    response: performerEndpoints.listPerformanceRecord.response,
  }),
  decideApplication: defineEndpoint({
    method: 'PATCH',
    path: '/applications/:applicationId',
    summary: 'Accept or decline an application',
    access: 'manager',
    topic: 'applications',
    params: applicationParams,
    body: decisionSchema,
    response: applicationSchema,
    invalidates: ['applications', 'members', 'groups'],
  }),
};
