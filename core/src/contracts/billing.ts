import { z } from 'zod';
import {
  clientIdSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  groupParams,
  idSchema,
  okSchema,
} from './common';
import { defineEndpoint } from './endpoint';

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

const itemParams = groupParams.extend({ itemId: idSchema });

/** A manager's writes to dues. The records and their reads are in `dues.ts`. */
export const billingEndpoints = {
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
  sendDuesReminders: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/dues-reminders',
    summary: 'Remind the members who are overdue, for one item or for all',
    access: 'manager',
    topic: 'dues',
    params: groupParams,
    body: z.object({ itemId: idSchema.optional() }),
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
};
