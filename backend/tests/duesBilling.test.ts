import { groups } from '@ripieno/backend/db/schema/groups';
import { endpoints } from '@ripieno/core';
import { changeCharges, createBill, listCharges, sendBill } from '@ripieno/test/support/dues';
import { createGroup, createMember, createUser } from '@ripieno/test/support/factories';
import { listInbox } from '@ripieno/test/support/inbox';
import { removeMember } from '@ripieno/test/support/members';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { server } from './server';

let group, ada, ben;
beforeEach(async () => {
  group = await createGroup(server, { timeZone: 'Asia/Seoul', currency: 'KRW' });
  ada = await createMember(server, group, { displayName: 'Ada', part: 'Oboe' });
  ben = await createMember(server, group, { displayName: 'Ben' });
});

const getReport = () => group.manager.call(endpoints.getDuesReport, { params: group.params });
const listMyDues = async (user) => (await user.call(endpoints.listMyDues, {})).items;
const setCurrency = (currency) =>
  server.context.db.update(groups).set({ currency }).where(eq(groups.id, group.id));

describe('billing', () => {
  test('a bill notifies those who are billed', async () => {
    await createBill(server, group, [ada], { dueDate: '2027-01-18' });
    expect(await listInbox(ada)).toMatchObject([
      { title: 'New bill: Spring term', body: '₩3,000 is due by Mon 18 Jan.' },
    ]);
    expect(await listInbox(ben)).toEqual([]);
  });

  test.each([
    ['amountMinor', 0],
    ['amountMinor', -1],
    ['amountMinor', 30.5],
    ['amountMinor', 1e21],
    ['dueDate', '2027-01-10'],
    ['dueDate', '2027-02-30'],
    ['userIds', []],
    ['item', ' '],
  ])('%s of %j is refused', async (field, value) => {
    await expect(createBill(server, group, [ada], { [field]: value })).rejects.toMatchObject({
      status: 422,
      fields: { [field]: expect.any(String) },
    });
  });

  test('“today” is the group’s', async () => {
    server.clock.setTime('2027-01-11T14:59:59Z');
    expect(await createBill(server, group, [ada], { dueDate: '2027-01-11' })).toMatchObject([
      { overdueAt: '2027-01-11T15:00:00.000Z' },
    ]);
    server.clock.advanceTime({ seconds: 1 });
    await expect(createBill(server, group, [ada], { dueDate: '2027-01-11' })).rejects.toMatchObject(
      { status: 422 },
    );
  });

  test('the report sums unpaid charges with the instant at which they become overdue', async () => {
    await createBill(server, group, [ada, ben], { dueDate: '2027-01-18' });
    expect((await getReport()).items[0].unpaidSubtotals).toEqual([
      { amountMinor: 6000, status: 'open', overdueAt: '2027-01-18T15:00:00.000Z' },
    ]);
  });

  test('one person outside the group means that nobody is billed', async () => {
    await expect(createBill(server, group, [ada, await createUser(server)])).rejects.toMatchObject({
      status: 422,
    });
    expect((await getReport()).items).toEqual([]);
    expect(await listInbox(ada)).toEqual([]);
  });

  test('a member who is listed twice is billed once', async () => {
    expect(await createBill(server, group, [ada, ada])).toHaveLength(1);
  });

  test('concurrent repeats of a clientId bill once and get the same response', async () => {
    const receipts = await Promise.all(
      Array.from({ length: 3 }, () => sendBill(server, group, [ada, ben], { clientId: 'spring' })),
    );
    const charges = await listCharges(group);
    expect(charges).toHaveLength(2);
    expect(receipts).toEqual(Array(3).fill({ itemId: charges[0].itemId, chargeCount: 2 }));
    expect(await listInbox(ada)).toHaveLength(1);
  });

  test('a repeat still succeeds after the due date', async () => {
    const input = { clientId: 'spring', dueDate: '2027-01-12' };
    const expected = await createBill(server, group, [ada], input);
    server.clock.advanceTime({ days: 5 });
    expect(await createBill(server, group, [ada], input)).toEqual(expected);
  });

  test('an amount that was entered in the group’s earlier currency is refused', async () => {
    await setCurrency('USD');
    await expect(createBill(server, group, [ada], { currency: 'KRW' })).rejects.toMatchObject({
      status: 409,
    });
  });
});

describe('billing a late joiner', () => {
  const extendBill = ({ itemId }, user) =>
    group.manager.call(endpoints.extendBill, {
      params: { ...group.params, itemId },
      body: { amountMinor: 1500, dueDate: '2027-03-01', userIds: [user.id], clientId: 'late' },
    });

  test('adds to the same item, in the item’s currency', async () => {
    const [charge] = await createBill(server, group, [ada]);
    await setCurrency('USD');
    await extendBill(charge, ben);
    expect((await getReport()).items).toMatchObject([
      { currency: 'KRW', chargeCount: 2, totals: { billed: 4500 } },
    ]);
  });

  test('refuses someone who already has a charge', async () => {
    const [charge] = await createBill(server, group, [ada]);
    await expect(extendBill(charge, ada)).rejects.toMatchObject({
      message: 'Ada has already been billed for this.',
    });
  });

  test('refuses another group’s item', async () => {
    const otherGroup = await createGroup(server);
    const [charge] = await createBill(server, otherGroup, [otherGroup.manager]);
    await expect(extendBill(charge, ada)).rejects.toMatchObject({ status: 404 });
  });
});

describe('privacy', () => {
  let adaCharge;
  const getHistory = (user) =>
    user.call(endpoints.listChargeHistory, { params: { chargeId: adaCharge.id } });

  beforeEach(async () => {
    [adaCharge] = await createBill(server, group, [ada, ben]);
    await group.manager.call(endpoints.savePaymentInstructions, {
      params: group.params,
      body: { paymentInstructions: 'Cash only' },
    });
  });

  test('a member lists only their own charges', async () => {
    expect(await listCharges(group, ada)).toEqual([adaCharge]);
    expect(await listMyDues(ada)).toMatchObject([{ charges: [adaCharge] }]);
  });

  test('a member cannot read another member’s history', async () => {
    await expect(getHistory(ben)).rejects.toMatchObject({ status: 404 });
  });

  test('a removed member keeps their dues record', async () => {
    await removeMember(group, ada);
    expect(await listMyDues(ada)).toMatchObject([
      { isMember: false, paymentInstructions: 'Cash only', charges: [{ id: adaCharge.id }] },
    ]);
    expect((await getHistory(ada)).items).toMatchObject([{ kind: 'bill' }]);
  });

  test('a removed member who owes nothing no longer sees the payment instructions', async () => {
    await removeMember(group, ada);
    await changeCharges(group, [adaCharge], { kind: 'waive' });
    expect(await listMyDues(ada)).toMatchObject([{ paymentInstructions: '' }]);
  });

  test('a removal changes no total', async () => {
    const expected = await getReport();
    await removeMember(group, ada);
    expect(await getReport()).toEqual(expected);
  });
});

describe('the export', () => {
  async function exportLines(table) {
    const response = await group.manager.request(endpoints.exportDues, {
      params: group.params,
      query: { table },
    });
    return (await response.text()).trim().split('\r\n');
  }

  test('totals are in major units of each item’s own currency', async () => {
    for (const currency of ['JPY', 'KWD', 'USD']) {
      await setCurrency(currency);
      await createBill(server, group, [ada], { item: currency });
    }
    expect(await exportLines('items')).toEqual([
      'Item,Due date,Currency,Billed,Paid,Waived,Outstanding,Overdue',
      'JPY,2027-01-18,JPY,3000,0,0,3000,0',
      'KWD,2027-01-18,KWD,3.000,0.000,0.000,3.000,0.000',
      'USD,2027-01-18,USD,30.00,0.00,0.00,30.00,0.00',
    ]);
  });

  test('a charge’s row holds its payment', async () => {
    const charges = await createBill(server, group, [ada], { item: '=1+1' });
    await changeCharges(group, charges, { kind: 'pay', paidAt: '2027-01-10', method: 'Cash' });
    expect(await exportLines('charges')).toContain(
      "Ada,Oboe,'=1+1,3000,KRW,2027-01-18,Paid,2027-01-10,Cash",
    );
  });
});
