import { z } from 'zod';
import { PART_TEMPLATE_IDS } from '../music/partTemplates';
import {
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';

export const GROUP_TYPES = ['orchestra', 'choir', 'ensemble'] as const;
export const groupTypeSchema = z.enum(GROUP_TYPES, 'Choose orchestra, choir or ensemble.');
export type GroupType = z.infer<typeof groupTypeSchema>;

export const ROLES = ['member', 'manager'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

/** An entry of a group's ordered part list. Other records refer to it by `name`. */
export const partSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** An id of the instrument table; null for a part that matches none. */
  instrument: z.string().nullable(),
});
export type Part = z.infer<typeof partSchema>;

export const partNameSchema = createRequiredTextSchema(60, 'Choose a part.');

/** A group as its members see it, with the caller's own membership. */
export const groupSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: groupTypeSchema,
  region: z.string(),
  intro: z.string(),
  logoRef: idSchema.nullable(),
  isPublic: z.boolean(),
  timeZone: z.string(),
  /** The current offset of `timeZone`, so that devices need no time zone database. */
  utcOffsetMinutes: z.number(),
  currency: z.string(),
  parts: z.array(partSchema),
  memberCount: z.number(),
  /** Null unless the caller is a manager. */
  inviteCode: z.string().nullable(),
  codeExpiresAt: timestampSchema.nullable(),
  role: roleSchema,
  part: z.string().nullable(),
  isGuest: z.boolean(),
});
export type Group = z.infer<typeof groupSchema>;

export const groupInputSchema = z.object({
  name: createRequiredTextSchema(100, 'Enter the group’s name.'),
  type: groupTypeSchema,
  region: createRequiredTextSchema(80, 'Enter the region where you rehearse.'),
  intro: createTextSchema(4000),
  timeZone: createRequiredTextSchema(60, 'Choose a time zone.'),
  currency: createRequiredTextSchema(3, 'Choose a currency.').toUpperCase(),
  isPublic: z.boolean().optional(),
  partTemplate: z.enum(PART_TEMPLATE_IDS).optional(),
});
export type GroupInput = z.infer<typeof groupInputSchema>;

const localeOptionsSchema = z.object({
  timeZones: z.array(z.string()),
  currencies: z.array(z.object({ code: z.string(), name: z.string() })),
});
export type LocaleOptions = z.infer<typeof localeOptionsSchema>;

export const groupEndpoints = {
  listMyGroups: defineEndpoint({
    method: 'GET',
    path: '/me/groups',
    summary: 'List my groups',
    access: 'user',
    topic: 'groups',
    response: createPageSchema(groupSchema),
  }),
  createGroup: defineEndpoint({
    method: 'POST',
    path: '/groups',
    summary: 'Create a group and become its manager',
    access: 'user',
    topic: 'groups',
    body: groupInputSchema,
    response: groupSchema,
    invalidates: ['groups', 'browse'],
  }),
  getLocaleOptions: defineEndpoint({
    method: 'GET',
    path: '/locale-options',
    summary: 'List the time zones and currencies that a group can use',
    access: 'user',
    topic: 'groups',
    response: localeOptionsSchema,
  }),
};
