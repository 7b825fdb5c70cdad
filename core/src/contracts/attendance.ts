import { z } from 'zod';
import {
  dateSchema,
  editStampSchema,
  eventParams,
  groupParams,
  idSchema,
  personSchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { EVENT_TYPES, rsvpAnswerSchema } from './events';

export const MARKS = ['present', 'late', 'absent', 'excused'] as const;
const markSchema = z.enum(MARKS, 'Choose present, late, absent or excused.');
export type Mark = z.infer<typeof markSchema>;

export const MAX_MARKS_PER_WRITE = 500;
export const MAX_GRID_EVENTS = 12;

/** A null `mark` clears the member's mark. */
export const markEditSchema = editStampSchema.extend({
  userId: idSchema,
  mark: markSchema.nullable(),
});
export type MarkEdit = z.infer<typeof markEditSchema>;

const rollCallMemberSchema = personSchema.extend({
  answer: rsvpAnswerSchema.nullable(),
  reason: z.string().nullable(),
  /** False for someone who was marked and has since left the group or the event's audience. */
  isCalled: z.boolean(),
  /** True for someone who joined the group after the event ended. */
  hasJoinedLater: z.boolean(),
});
export type RollCallMember = z.infer<typeof rollCallMemberSchema>;

const rollCallSchema = z.object({
  endsAt: timestampSchema,
  members: z.array(rollCallMemberSchema),
  marks: z.array(markEditSchema),
});
export type RollCall = z.infer<typeof rollCallSchema>;

const savedMarksSchema = z.object({
  /** The winning edit for each member in the request. */
  marks: z.array(markEditSchema),
  /** Why some of the marks were left out; null when all were accepted. */
  refusal: z.string().nullable(),
});
export type SavedMarks = z.infer<typeof savedMarksSchema>;

/** Both dates are the group's and are included. A missing one leaves that end open. */
export const periodSchema = z
  .object({ from: dateSchema.optional(), to: dateSchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'The last day can’t be before the first.',
  });
export type Period = z.infer<typeof periodSchema>;
export const closedPeriodSchema = periodSchema.safeExtend({ from: dateSchema, to: dateSchema });

const tallySchema = z.object({
  present: z.number(),
  late: z.number(),
  absent: z.number(),
  excused: z.number(),
  /** The absences that followed a yes. */
  noShow: z.number(),
});
export type Tally = z.infer<typeof tallySchema>;

/** A percentage to one decimal place; null when no mark counts. */
const rateSchema = z.number().nullable();

const eventSummarySchema = z.object({
  eventId: idSchema,
  type: z.enum(EVENT_TYPES),
  title: z.string(),
  startsAt: timestampSchema,
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

const memberAttendanceSchema = z.object({
  displayName: z.string(),
  tally: tallySchema,
  rate: rateSchema,
  groupRate: rateSchema,
  /** Oldest first; `month` is its first day. */
  months: z.array(z.object({ month: dateSchema, rate: rateSchema, groupRate: rateSchema })),
  /** Newest first. */
  marks: z.array(
    eventSummarySchema.extend({ mark: markSchema, isNoShow: z.boolean(), groupRate: rateSchema }),
  ),
});
export type MemberAttendance = z.infer<typeof memberAttendanceSchema>;

const attendanceReportSchema = z.object({
  tally: tallySchema,
  /** The events that have a mark, newest first. */
  events: z.array(eventSummarySchema.extend({ tally: tallySchema })),
  /** Every active member, and former members who have a mark. */
  members: z.array(personSchema.extend({ isActive: z.boolean(), tally: tallySchema })),
  /** By the part that each member played when they were marked. */
  sections: z.array(z.object({ part: z.string().nullable(), tally: tallySchema })),
  /** The concerts that the marked rehearsals prepare, newest first. */
  concerts: z.array(
    z.object({ performanceId: idSchema, title: z.string(), date: timestampSchema }),
  ),
});
export type AttendanceReport = z.infer<typeof attendanceReportSchema>;

const attendanceGridSchema = z.object({
  marks: z.array(z.object({ eventId: idSchema, userId: idSchema, mark: markSchema })),
});
export type AttendanceGrid = z.infer<typeof attendanceGridSchema>;

const missedRehearsalsSchema = z.object({
  /** The active members who missed any, most first. */
  members: z.array(personSchema.extend({ tally: tallySchema })),
});
export type MissedRehearsals = z.infer<typeof missedRehearsalsSchema>;

const exportQuerySchema = periodSchema.safeExtend({
  table: z.enum(['members', 'events']).default('members'),
});
export type AttendanceExportQuery = z.infer<typeof exportQuerySchema>;

export const attendanceEndpoints = {
  getRollCall: defineEndpoint({
    method: 'GET',
    path: '/events/:eventId/attendance',
    summary: 'Read an event’s roll call: who is called, their answers and their marks',
    access: 'manager',
    // Who is called changes with the event and the roster. New marks arrive by socket.
    topic: 'events',
    params: eventParams,
    response: rollCallSchema,
  }),
  saveMarks: defineEndpoint({
    method: 'PUT',
    path: '/events/:eventId/attendance',
    summary: 'Set or clear the marks of the given members',
    access: 'manager',
    topic: 'attendance',
    params: eventParams,
    body: z.object({
      marks: z
        .array(markEditSchema)
        .min(1, 'Send at least one mark.')
        .max(MAX_MARKS_PER_WRITE, `Send at most ${MAX_MARKS_PER_WRITE} marks at once.`),
    }),
    response: savedMarksSchema,
  }),
  getMemberAttendance: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/members/:userId/attendance',
    summary: 'Read my attendance or, as a manager, a member’s, beside the group’s averages',
    access: 'member',
    topic: 'attendance',
    params: groupParams.extend({ userId: idSchema }),
    query: periodSchema,
    response: memberAttendanceSchema,
  }),
  getAttendanceReport: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/attendance',
    summary: 'Read attendance totals by event, member and section',
    access: 'manager',
    topic: 'attendance',
    params: groupParams,
    query: periodSchema,
    response: attendanceReportSchema,
  }),
  getAttendanceGrid: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/attendance/grid',
    summary: 'Read every mark of the given events',
    access: 'manager',
    topic: 'attendance',
    params: groupParams,
    query: z.object({ eventId: z.union([idSchema, z.array(idSchema).max(MAX_GRID_EVENTS)]) }),
    response: attendanceGridSchema,
  }),
  getMissedRehearsals: defineEndpoint({
    method: 'GET',
    path: '/performances/:performanceId/missed-rehearsals',
    summary: 'List who has missed rehearsals for a concert',
    access: 'manager',
    topic: 'attendance',
    params: z.object({ performanceId: idSchema }),
    response: missedRehearsalsSchema,
  }),
  exportAttendance: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/attendance.csv',
    summary: 'Export attendance by member or by event',
    access: 'manager',
    topic: 'attendance',
    params: groupParams,
    query: exportQuerySchema,
    download: 'text/csv; charset=utf-8',
  }),
};
