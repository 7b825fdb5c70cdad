import { z } from 'zod';
import { countDaysBetween } from '../rules/wallClock';
import {
  createPageSchema,
  dateSchema,
  eventParams,
  idSchema,
  okSchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { rsvpAnswerSchema, rsvpCountsSchema, rsvpReasonSchema } from './events';

const MAX_ABSENCE_DAYS = 366;

const memberReplySchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  answer: rsvpAnswerSchema.nullable(),
  reason: z.string(),
});
export type MemberReply = z.infer<typeof memberReplySchema>;

const partRepliesSchema = z.object({
  /** Null holds the members who have no part. */
  part: z.string().nullable(),
  rsvpCounts: rsvpCountsSchema,
  /** Empty unless the caller is a manager. */
  members: z.array(memberReplySchema),
});
export type PartReplies = z.infer<typeof partRepliesSchema>;

const eventRepliesSchema = z.object({
  /** Every called part in score order, including those that nobody plays. */
  parts: z.array(partRepliesSchema),
  nudgedAt: timestampSchema.nullable(),
});
export type EventReplies = z.infer<typeof eventRepliesSchema>;

const absenceSchema = z.object({
  id: idSchema,
  groupId: idSchema.nullable(),
  startsOn: dateSchema,
  endsOn: dateSchema,
  reason: z.string(),
});
export type Absence = z.infer<typeof absenceSchema>;

export const absenceInputSchema = z
  .object({
    /** Omitted or null: all of my groups. */
    groupId: idSchema.nullish(),
    startsOn: dateSchema,
    endsOn: dateSchema,
    reason: rsvpReasonSchema.optional(),
  })
  .superRefine(({ startsOn, endsOn }, context) => {
    const dayCount = countDaysBetween(startsOn, endsOn) + 1;
    const addIssue = (message: string): void =>
      context.addIssue({ code: 'custom', path: ['endsOn'], message });
    if (dayCount < 1) addIssue('The last day can’t be before the first.');
    if (dayCount > MAX_ABSENCE_DAYS) addIssue('Choose at most a year at a time.');
  });
export type AbsenceInput = z.infer<typeof absenceInputSchema>;

export const replyEndpoints = {
  getEventReplies: defineEndpoint({
    method: 'GET',
    path: '/events/:eventId/replies',
    summary: 'Read an event’s answers by part; managers also get names and reasons',
    access: 'member',
    topic: 'rsvps',
    params: eventParams,
    response: eventRepliesSchema,
  }),
  sendNudge: defineEndpoint({
    method: 'POST',
    path: '/events/:eventId/nudges',
    summary: 'Ask those who have not replied to answer',
    access: 'manager',
    topic: 'rsvps',
    params: eventParams,
    response: z.object({ recipientCount: z.number() }),
    invalidates: ['rsvps'],
  }),
  listAbsences: defineEndpoint({
    method: 'GET',
    path: '/me/absences',
    summary: 'List my current and future times away',
    access: 'user',
    topic: 'events',
    response: createPageSchema(absenceSchema),
  }),
  createAbsence: defineEndpoint({
    method: 'POST',
    path: '/me/absences',
    summary: 'Answer no to a range of dates, including events added later',
    access: 'user',
    topic: 'events',
    body: absenceInputSchema,
    response: absenceSchema,
    invalidates: ['events', 'rsvps', 'performances'],
  }),
  deleteAbsence: defineEndpoint({
    method: 'DELETE',
    path: '/me/absences/:absenceId',
    summary: 'Remove a time away and withdraw its answers',
    access: 'user',
    topic: 'events',
    params: z.object({ absenceId: idSchema }),
    response: okSchema,
    invalidates: ['events', 'rsvps', 'performances'],
  }),
};
