import { dateSchema } from '@ripieno/core/contracts/common';
import {
  type EventInput,
  eventInputSchema,
  type EventUpdate,
  eventUpdateSchema,
  type GroupEvent,
  type PlanItem,
} from '@ripieno/core/contracts/events';
import { isSameVenue } from '@ripieno/core/rules/venues';
import {
  countDaysBetween,
  getWallDate,
  getWallTime,
  shiftDate,
} from '@ripieno/core/rules/wallClock';
import { z } from 'zod';
import type { SchemaForm } from '../../../hooks/useSchemaForm';

/** `key` identifies the item while the form is open. */
export type PlanEntry = PlanItem & { key: string };

const timeSchema = z.iso.time('Choose a time.');

// The fields keep the API's names, so that the server's messages appear beside them.
export const eventFormSchema = eventInputSchema
  .omit({ clientId: true })
  .required()
  .extend({
    date: dateSchema,
    startsAt: timeSchema,
    endsAt: timeSchema,
    /** The days from the start to the end: 1 for an event that runs past midnight. */
    endDayOffset: z.number(),
    callAt: z.string(),
    replyBy: z.string(),
    plan: z.custom<PlanEntry[]>(),
    /** 0 for a single event. */
    everyWeeks: z.number(),
    until: z.string(),
    skippedDates: z.array(z.string()),
    scope: eventUpdateSchema.shape.scope,
    isNewVenue: eventUpdateSchema.shape.isNewVenue,
  });
export type EventFormValues = z.output<typeof eventFormSchema>;
export type EventForm = SchemaForm<EventFormValues>;

export const newEventFormSchema = eventFormSchema.refine(
  ({ everyWeeks, until }) => everyWeeks === 0 || until !== '',
  { path: ['until'], message: 'Choose a date.' },
);

export const BLANK_EVENT_FORM: EventFormValues = {
  type: 'rehearsal',
  title: '',
  date: '',
  startsAt: '19:30',
  endsAt: '21:30',
  endDayOffset: 0,
  callAt: '',
  replyBy: '',
  venue: '',
  address: '',
  dress: '',
  notes: '',
  plan: [],
  audience: 'everyone',
  audienceParts: [],
  audienceUserIds: [],
  performanceId: null,
  everyWeeks: 0,
  until: '',
  skippedDates: [],
  isAnnounced: true,
  scope: 'event',
};

export function toFormValues(event: GroupEvent, audienceUserIds: string[]): EventFormValues {
  return {
    ...BLANK_EVENT_FORM,
    ...event,
    audienceUserIds,
    plan: event.plan.map((item, index) => ({ ...item, key: String(index) })),
    date: getWallDate(event.startsAt),
    startsAt: getWallTime(event.startsAt),
    endsAt: getWallTime(event.endsAt),
    endDayOffset: countDaysBetween(event.startsAt, event.endsAt),
    callAt: event.callAt ? getWallTime(event.callAt) : '',
    replyBy: event.replyBy ?? '',
  };
}

/** A call at 23:00 for a midnight mass is on the evening before. */
function getCallDate({ date, startsAt, callAt }: EventFormValues): string {
  return startsAt < '06:00' && callAt >= '18:00' ? shiftDate(date, -1) : date;
}

export function toEventInput(values: EventFormValues): EventInput {
  return {
    type: values.type,
    title: values.title,
    startsAt: `${values.date}T${values.startsAt}`,
    endsAt: `${shiftDate(values.date, values.endDayOffset)}T${values.endsAt}`,
    callAt: values.callAt ? `${getCallDate(values)}T${values.callAt}` : null,
    replyBy: values.replyBy || null,
    venue: values.venue,
    address: values.address,
    dress: values.dress,
    notes: values.notes,
    plan: values.plan.map(({ key, ...item }) => item),
    audience: values.audience,
    audienceParts: values.audienceParts,
    audienceUserIds: values.audienceUserIds,
    performanceId: values.performanceId,
  };
}

export function isVenueEdited(initial: EventFormValues, edited: EventFormValues): boolean {
  return initial.venue !== edited.venue || initial.address !== edited.address;
}

/** The editor's explicit choice or, without one, the same heuristic that the server applies. */
export function hasNewVenue(initial: EventFormValues, edited: EventFormValues): boolean {
  return edited.isNewVenue ?? !isSameVenue(initial.venue, edited.venue);
}

/** Fields that only make sense together are sent together. */
const FIELD_GROUPS = [
  ['title'],
  ['startsAt', 'endsAt', 'callAt'],
  ['replyBy'],
  ['venue', 'address'],
  ['dress'],
  ['notes'],
  ['plan'],
  ['audience', 'audienceParts', 'audienceUserIds'],
  ['performanceId'],
] as const;

/**
 * Holds only what was edited, so that later events of a series keep their own plans and notes, and
 * another manager's edit of a different field survives.
 */
export function toEventUpdate(initial: EventFormValues, edited: EventFormValues): EventUpdate {
  const before = toEventInput(initial);
  const after = toEventInput(edited);
  const changedFields = FIELD_GROUPS.filter((fields) =>
    fields.some((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field])),
  ).flat();
  return {
    ...Object.fromEntries(changedFields.map((field) => [field, after[field]])),
    // The server would move an unnamed reply-by date with the event, away from what the form shows.
    ...(edited.date !== initial.date && after.replyBy && { replyBy: after.replyBy }),
    scope: edited.scope,
    ...(isVenueEdited(initial, edited) && { isNewVenue: hasNewVenue(initial, edited) }),
  };
}
