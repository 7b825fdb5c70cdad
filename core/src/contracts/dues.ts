import { z } from 'zod';
import { createPageSchema, dateSchema, groupParams, idSchema, timestampSchema } from './common';
import { defineEndpoint } from './endpoint';

export const CHARGE_STATUSES = ['open', 'paid', 'waived'] as const;
export type ChargeStatus = (typeof CHARGE_STATUSES)[number];

export const DUES_ACTION_KINDS = [
  'bill',
  'rename',
  'changeAmount',
  'changeDueDate',
  'pay',
  'undoPayment',
  'waive',
  'undoWaiver',
  'remind',
] as const;

const chargeSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  userId: idSchema,
  displayName: z.string(),
  part: z.string().nullable(),
  /** False once the person has left the group. */
  isActive: z.boolean(),
  itemId: idSchema,
  item: z.string(),
  amountMinor: z.number(),
  currency: z.string(),
  dueDate: dateSchema,
  /** The end of `dueDate` in the group's time zone, from which an open charge is overdue. */
  overdueAt: timestampSchema,
  status: z.enum(CHARGE_STATUSES),
  paidAt: dateSchema.nullable(),
  method: z.string().nullable(),
});
export type Charge = z.infer<typeof chargeSchema>;

/** In minor units. billed = paid + waived + outstanding, and `overdue` is part of `outstanding`. */
const duesTotalsSchema = z.object({
  billed: z.number(),
  paid: z.number(),
  waived: z.number(),
  outstanding: z.number(),
  overdue: z.number(),
});
export type DuesTotals = z.infer<typeof duesTotalsSchema>;

const duesItemSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** The standard amount; one person's charge can differ. */
  amountMinor: z.number(),
  currency: z.string(),
  dueDate: dateSchema,
  totals: duesTotalsSchema,
  chargeCount: z.number(),
  unpaidCount: z.number(),
  /** The unpaid charges summed by due date, from which a client keeps `totals.overdue` current. */
  unpaidSubtotals: z.array(chargeSchema.pick({ amountMinor: true, status: true, overdueAt: true })),
});
export type DuesItem = z.infer<typeof duesItemSchema>;

const duesReportSchema = z.object({
  paymentInstructions: z.string(),
  /** The latest due date first. */
  items: z.array(duesItemSchema),
});
export type DuesReport = z.infer<typeof duesReportSchema>;

const duesAccountSchema = z.object({
  groupId: idSchema,
  groupName: z.string(),
  isMember: z.boolean(),
  paymentInstructions: z.string(),
  charges: z.array(chargeSchema),
});
/** One user's dues in one group. */
export type DuesAccount = z.infer<typeof duesAccountSchema>;

/** The values are those that the action set; the others are null. */
const duesActionSchema = z.object({
  id: z.number(),
  kind: z.enum(DUES_ACTION_KINDS),
  /** Null once the manager has deleted their account. */
  actorName: z.string().nullable(),
  createdAt: timestampSchema,
  name: z.string().nullable(),
  amountMinor: z.number().nullable(),
  dueDate: dateSchema.nullable(),
  paidAt: dateSchema.nullable(),
  method: z.string().nullable(),
});
export type DuesAction = z.infer<typeof duesActionSchema>;

const chargeQuerySchema = z.object({
  itemId: idSchema.optional(),
  status: z.enum(CHARGE_STATUSES).optional(),
});
export type ChargeQuery = z.infer<typeof chargeQuerySchema>;

const exportTableSchema = z.enum(['charges', 'items']);
export type DuesExportTable = z.infer<typeof exportTableSchema>;

export const duesEndpoints = {
  listMyDues: defineEndpoint({
    method: 'GET',
    path: '/me/dues',
    summary: 'List my dues in each of my groups, including those that I have left',
    access: 'user',
    topic: 'dues',
    response: createPageSchema(duesAccountSchema),
  }),
  listChargeHistory: defineEndpoint({
    method: 'GET',
    path: '/charges/:chargeId/history',
    summary: 'List who changed what on a charge of mine, or of a group that I manage',
    access: 'user',
    topic: 'dues',
    params: z.object({ chargeId: idSchema }),
    response: createPageSchema(duesActionSchema),
  }),
  listCharges: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/charges',
    summary: 'List my charges or, as a manager, everyone’s',
    access: 'member',
    topic: 'dues',
    params: groupParams,
    query: chargeQuerySchema,
    response: createPageSchema(chargeSchema),
  }),
  getDuesReport: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/dues-report',
    summary: 'Read what is billed, paid, waived and outstanding for each item',
    access: 'manager',
    topic: 'dues',
    params: groupParams,
    response: duesReportSchema,
  }),
  exportDues: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/dues.csv',
    summary: 'Export every charge, or the totals of each item',
    access: 'manager',
    topic: 'dues',
    params: groupParams,
    query: z.object({ table: exportTableSchema.default('charges') }),
    download: 'text/csv; charset=utf-8',
  }),
};
