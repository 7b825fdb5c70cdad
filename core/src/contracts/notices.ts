import { z } from 'zod';
import {
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  groupParams,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { EVENT_TYPES } from './events';
import { groupSchema, partNameSchema } from './groups';
import { searchQuerySchema } from './search';

export const NOTICE_KINDS = ['member', 'guest'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];
export const NOTICE_STATUSES = ['open', 'closed'] as const;

const noticeSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  group: groupSchema.pick({ name: true, type: true, region: true, timeZone: true, logoRef: true }),
  kind: z.enum(NOTICE_KINDS),
  parts: z.array(z.string()),
  eventId: idSchema.nullable(),
  /** The event's day in the group's time zone. */
  eventDate: z.string().nullable(),
  deadline: z.string(),
  /** The end of the deadline's day in the group's time zone. */
  closesAt: timestampSchema,
  description: z.string(),
  status: z.enum(NOTICE_STATUSES),
});
export type Notice = z.infer<typeof noticeSchema>;

const boardNoticeSchema = noticeSchema.extend({ needsMyInstrument: z.boolean() });
export type BoardNotice = z.infer<typeof boardNoticeSchema>;

const noticeDetailSchema = noticeSchema.extend({
  /** The upcoming dates that an applicant commits to. They omit titles, which may be a draft's. */
  dates: z.array(
    z.object({ type: z.enum(EVENT_TYPES), startsAt: timestampSchema, endsAt: timestampSchema }),
  ),
});
export type NoticeDetail = z.infer<typeof noticeDetailSchema>;

export const noticeInputSchema = z.object({
  kind: z.enum(NOTICE_KINDS, 'Choose members or guests.'),
  parts: z.array(partNameSchema).min(1, 'Choose at least one part.').max(100),
  eventId: idSchema.nullish(),
  deadline: dateSchema,
  description: createRequiredTextSchema(2000, 'Say who you are looking for.'),
});
export type NoticeInput = z.infer<typeof noticeInputSchema>;

const noticeUpdateSchema = noticeInputSchema.extend({ status: z.enum(NOTICE_STATUSES) }).partial();
export type NoticeUpdate = z.infer<typeof noticeUpdateSchema>;

const noticeQuerySchema = searchQuerySchema.extend({
  kind: z.enum(NOTICE_KINDS).optional(),
  /** A part or instrument name, such as "Oboe". */
  part: createTextSchema(60).optional(),
  groupId: idSchema.optional(),
});
export type NoticeQuery = z.infer<typeof noticeQuerySchema>;

const noticeParams = z.object({ noticeId: idSchema });

export const noticeEndpoints = {
  searchNotices: defineEndpoint({
    method: 'GET',
    path: '/notices',
    summary: 'Search open recruitment notices, those for my instrument first',
    access: 'public',
    topic: 'notices',
    query: noticeQuerySchema,
    response: createPageSchema(boardNoticeSchema),
  }),
  getNotice: defineEndpoint({
    method: 'GET',
    path: '/notices/:noticeId',
    summary: 'Read a recruitment notice with its dates',
    access: 'public',
    topic: 'notices',
    params: noticeParams,
    response: noticeDetailSchema,
  }),
  listGroupNotices: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/notices',
    summary: 'List a group’s notices, open and closed',
    access: 'manager',
    topic: 'notices',
    params: groupParams,
    query: pageQuerySchema,
    response: createPageSchema(noticeSchema),
  }),
  createNotice: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/notices',
    summary: 'Post a recruitment notice',
    access: 'manager',
    topic: 'notices',
    params: groupParams,
    body: noticeInputSchema,
    response: noticeSchema,
    invalidates: ['notices', 'browse'],
  }),
  updateNotice: defineEndpoint({
    method: 'PATCH',
    path: '/notices/:noticeId',
    summary: 'Edit, close or reopen a notice',
    access: 'manager',
    topic: 'notices',
    params: noticeParams,
    body: noticeUpdateSchema,
    response: noticeSchema,
    invalidates: ['notices', 'browse'],
  }),
};
