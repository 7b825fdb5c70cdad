import { z } from 'zod';
import { createTextSchema, groupParams, idSchema, okSchema, timeOfDaySchema } from './common';
import { defineEndpoint } from './endpoint';
import { groupInputSchema, groupTypeSchema, partNameSchema } from './groups';
import { PICTURE_UPLOAD } from './pictures';

export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Shown by the app, and indexed so that a typed day finds the groups that rehearse on it. */
export const WEEKDAY_LABELS: Record<Weekday, string> = {
  monday: 'Mondays',
  tuesday: 'Tuesdays',
  wednesday: 'Wednesdays',
  thursday: 'Thursdays',
  friday: 'Fridays',
  saturday: 'Saturdays',
  sunday: 'Sundays',
};

export const GROUP_LEVELS = ['beginner', 'intermediate', 'advanced', 'mixed'] as const;
export type GroupLevel = (typeof GROUP_LEVELS)[number];

export const AUDITION_POLICIES = ['none', 'informal', 'required'] as const;
export type AuditionPolicy = (typeof AUDITION_POLICIES)[number];

export const GROUP_PICTURE_KINDS = ['logo', 'cover'] as const;
export type GroupPictureKind = (typeof GROUP_PICTURE_KINDS)[number];

const vacantPartSchema = z.object({
  part: z.string(),
  /** The value of the search's `part` filter that finds it. */
  key: z.string(),
  isGuest: z.boolean(),
  /** The date of the guest notice's event. */
  date: z.string().nullable(),
});
export type VacantPart = z.infer<typeof vacantPartSchema>;

/** The public summary of a listed group. */
export const groupSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  type: groupTypeSchema,
  region: z.string(),
  town: z.string(),
  logoRef: idSchema.nullable(),
  rehearsalDays: z.array(z.enum(WEEKDAYS)),
  level: z.enum(GROUP_LEVELS).nullable(),
  audition: z.enum(AUDITION_POLICIES).nullable(),
  memberCount: z.number(),
  /** Published concerts that have taken place. */
  concertCount: z.number(),
  vacantParts: z.array(vacantPartSchema),
});
export type GroupSummary = z.infer<typeof groupSummarySchema>;

const groupPageSchema = groupSummarySchema.extend({
  intro: z.string(),
  /** False only for the members of an unlisted group; others get a 404. */
  isPublic: z.boolean(),
  coverRef: idSchema.nullable(),
  conductor: z.string(),
  foundedYear: z.number().nullable(),
  /** `HH:mm`, or empty. */
  rehearsalTime: z.string(),
  rehearsalVenue: z.string(),
  fees: z.string(),
  website: z.string(),
  /** The vacant parts that the page names itself, without a notice. */
  vacancies: z.array(z.string()),
  partSizes: z.array(
    z.object({ part: z.string(), instrument: z.string().nullable(), memberCount: z.number() }),
  ),
  composerCount: z.number(),
  topComposers: z.array(
    z.object({ name: z.string(), surname: z.string(), concertCount: z.number() }),
  ),
});
export type GroupPage = z.infer<typeof groupPageSchema>;

const YEAR_MESSAGE = 'Enter a year such as 1998.';

const websiteSchema = createTextSchema(300)
  .overwrite((text) => (text === '' || /^[a-z]+:/i.test(text) ? text : `https://${text}`))
  .refine(
    (text) => text === '' || z.httpUrl().safeParse(text).success,
    'Enter a web address such as example.org.',
  );

export const groupPageInputSchema = groupInputSchema.pick({ intro: true, region: true }).extend({
  isPublic: z.boolean(),
  town: createTextSchema(80),
  conductor: createTextSchema(80),
  foundedYear: z.int(YEAR_MESSAGE).min(1000, YEAR_MESSAGE).max(2199, YEAR_MESSAGE).nullable(),
  rehearsalDays: z
    .array(z.enum(WEEKDAYS))
    .max(WEEKDAYS.length)
    .overwrite((days) => WEEKDAYS.filter((day) => days.includes(day))),
  rehearsalTime: timeOfDaySchema,
  rehearsalVenue: createTextSchema(120),
  level: z.enum(GROUP_LEVELS).nullable(),
  audition: z.enum(AUDITION_POLICIES).nullable(),
  fees: createTextSchema(120),
  website: websiteSchema,
  vacancies: z.array(partNameSchema).max(200),
});
export type GroupPageInput = z.infer<typeof groupPageInputSchema>;

const pictureParams = groupParams.extend({ kind: z.enum(GROUP_PICTURE_KINDS) });

export const groupPageEndpoints = {
  getGroupPage: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId',
    summary: 'Read the page of a listed group, or of a group of mine',
    access: 'public',
    topic: 'browse',
    params: groupParams,
    response: groupPageSchema,
  }),
  updateGroupPage: defineEndpoint({
    method: 'PATCH',
    path: '/groups/:groupId/page',
    summary: 'Edit a group’s page, or list or unlist the group',
    access: 'manager',
    topic: 'browse',
    params: groupParams,
    body: groupPageInputSchema.partial(),
    response: groupPageSchema,
    invalidates: ['browse', 'groups', 'notices', 'works'],
  }),
  saveGroupPicture: defineEndpoint({
    method: 'PUT',
    path: '/groups/:groupId/pictures/:kind',
    summary: 'Set a group’s logo or cover photo',
    access: 'manager',
    topic: 'browse',
    params: pictureParams,
    upload: PICTURE_UPLOAD,
    response: z.object({ fileRef: idSchema }),
    invalidates: ['browse'],
  }),
  deleteGroupPicture: defineEndpoint({
    method: 'DELETE',
    path: '/groups/:groupId/pictures/:kind',
    summary: 'Remove a group’s logo or cover photo',
    access: 'manager',
    topic: 'browse',
    params: pictureParams,
    response: okSchema,
    invalidates: ['browse'],
  }),
};
