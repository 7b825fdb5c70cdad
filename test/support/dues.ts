import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import type { BillInput, BillReceipt, ChargeChange } from '@ripieno/core/contracts/billing';
import type { Charge } from '@ripieno/core/contracts/dues';
import { getDateAtOffset, shiftDate } from '@ripieno/core/rules/wallClock';
import type { TestGroup, TestUser } from './factories';
import type { TestServer } from './testServer';

/** Bills `people` 3,000 minor units, due a week after the test clock. */
export function sendBill(
  server: TestServer,
  group: TestGroup,
  people: { id: string }[],
  input: Partial<BillInput> = {},
): Promise<BillReceipt> {
  return group.manager.call(endpoints.createBill, {
    params: group.params,
    body: {
      item: 'Spring term',
      amountMinor: 3000,
      dueDate: shiftDate(getDateAtOffset(server.clock.now(), group.utcOffsetMinutes), 7),
      userIds: people.map(({ id }) => id),
      clientId: randomUUID(),
      ...input,
    },
  });
}

/** Like `sendBill`, but resolves to the new charges, in the order of their owners' names. */
export async function createBill(
  server: TestServer,
  group: TestGroup,
  people: { id: string }[],
  input?: Partial<BillInput>,
): Promise<Charge[]> {
  const { itemId } = await sendBill(server, group, people, input);
  const { items } = await group.manager.call(endpoints.listCharges, {
    params: group.params,
    query: {},
  });
  return items.filter((charge) => charge.itemId === itemId);
}

/** `charges` must belong to one item. */
export async function changeCharges(
  group: TestGroup,
  charges: Charge[],
  change: ChargeChange,
): Promise<void> {
  await group.manager.call(endpoints.changeCharges, {
    params: { ...group.params, itemId: charges[0]?.itemId ?? '' },
    body: { chargeIds: charges.map(({ id }) => id), change },
  });
}

export async function listCharges(
  group: TestGroup,
  caller: TestUser = group.manager,
): Promise<Charge[]> {
  const { items } = await caller.call(endpoints.listCharges, { params: group.params, query: {} });
  return items;
}
