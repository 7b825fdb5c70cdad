import { z } from 'zod';
import {
  clientIdSchema,
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  groupParams,
  idSchema,
  okSchema,
  timestampSchema,
} from './common';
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

const MAX_AMOUNT_MINOR = 100_000_000_000;
const MAX_CHARGES_PER_WRITE = 2000;

const amountSchema = z
  .number('Enter an amount.')
  .positive('Enter an amount greater than 0.')
  .max(MAX_AMOUNT_MINOR, 'That amount is too large.')
  .refine(Number.isInteger, 'The amount must be a whole number of minor units.');

function createIdListSchema(emptyMessage: string): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema, emptyMessage)
    .min(1, emptyMessage)
    .max(MAX_CHARGES_PER_WRITE, `Choose at most ${MAX_CHARGES_PER_WRITE.toLocaleString('en')}.`)
    .overwrite((ids) => [...new Set(ids)]);
}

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

export const itemTermsSchema = z.object({
  item: createRequiredTextSchema(100, 'Say what the bill is for.'),
  amountMinor: amountSchema,
  dueDate: dateSchema,
});
export type ItemCorrection = Partial<z.infer<typeof itemTermsSchema>>;

export const billSchema = itemTermsSchema.extend({
  userIds: createIdListSchema('Choose at least one member.'),
  /** The currency that the amount was entered in. It is refused if it is no longer the group's. */
  currency: createTextSchema(3).optional(),
  clientId: clientIdSchema,
});
export type BillInput = z.infer<typeof billSchema>;

export const extraBillSchema = billSchema.omit({ item: true, currency: true });
export type ExtraBillInput = z.infer<typeof extraBillSchema>;

const billReceiptSchema = z.object({
  /** Null for the repeat of a bill whose item has since been withdrawn. */
  itemId: idSchema.nullable(),
  chargeCount: z.number(),
});
export type BillReceipt = z.infer<typeof billReceiptSchema>;

export const paymentSchema = z.object({
  paidAt: dateSchema,
  method: createRequiredTextSchema(40, 'Choose how it was paid.'),
});
export const amountChangeSchema = z.object({ amountMinor: amountSchema });

const chargeChangeSchema = z.discriminatedUnion(
  'kind',
  [
    paymentSchema.extend({ kind: z.literal('pay') }),
    amountChangeSchema.extend({ kind: z.literal('changeAmount') }),
    z.object({ kind: z.enum(['undoPayment', 'waive', 'undoWaiver', 'withdraw']) }),
  ],
  'Choose what to do with the charges.',
);
export type ChargeChange = z.infer<typeof chargeChangeSchema>;

export const paymentInstructionsSchema = z.object({ paymentInstructions: createTextSchema(1000) });

const chargeQuerySchema = z.object({
  itemId: idSchema.optional(),
  status: z.enum(CHARGE_STATUSES).optional(),
});
export type ChargeQuery = z.infer<typeof chargeQuerySchema>;

const exportTableSchema = z.enum(['charges', 'items']);
export type DuesExportTable = z.infer<typeof exportTableSchema>;

const itemParams = groupParams.extend({ itemId: idSchema });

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
  createBill: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/charges',
    summary: 'Bill members for a new item, all or nothing',
    access: 'manager',
    topic: 'dues',
    params: groupParams,
    body: billSchema,
    response: billReceiptSchema,
    invalidates: ['dues'],
  }),
  extendBill: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/dues-items/:itemId/charges',
    summary: 'Bill further members for an existing item',
    access: 'manager',
    topic: 'dues',
    params: itemParams,
    body: extraBillSchema,
    response: billReceiptSchema,
    invalidates: ['dues'],
  }),
  changeCharges: defineEndpoint({
    method: 'PATCH',
    path: '/groups/:groupId/dues-items/:itemId/charges',
    summary: 'Confirm, waive, reopen, reprice or withdraw charges, all or nothing',
    access: 'manager',
    topic: 'dues',
    params: itemParams,
    body: z.object({
      chargeIds: createIdListSchema('Choose at least one charge.'),
      change: chargeChangeSchema,
    }),
    response: okSchema,
    invalidates: ['dues'],
  }),
  correctDuesItem: defineEndpoint({
    method: 'PATCH',
    path: '/groups/:groupId/dues-items/:itemId',
    summary: 'Correct an item and its unpaid charges',
    access: 'manager',
    topic: 'dues',
    params: itemParams,
    body: itemTermsSchema.partial(),
    response: okSchema,
    invalidates: ['dues'],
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
  sendDuesReminders: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/dues-reminders',
    summary: 'Remind the members who are overdue, for one item or for all',
    access: 'manager',
    topic: 'dues',
    params: groupParams,
    body: chargeQuerySchema.pick({ itemId: true }),
    response: z.object({ remindedCount: z.number() }),
    invalidates: ['dues'],
  }),
  savePaymentInstructions: defineEndpoint({
    method: 'PUT',
    path: '/groups/:groupId/payment-instructions',
    summary: 'Set the text that tells members how to pay',
    access: 'manager',
    topic: 'dues',
    params: groupParams,
    body: paymentInstructionsSchema,
    response: okSchema,
    invalidates: ['dues'],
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
