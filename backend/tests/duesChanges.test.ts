import { endpoints } from '@ripieno/core';
import { sumAmounts, sumDuesTotals } from '@ripieno/core/rules/dues';
import { insertMembers } from '@ripieno/test/support/attendance';
import { changeCharges, createBill, listCharges } from '@ripieno/test/support/dues';
import { createGroup, createMember } from '@ripieno/test/support/factories';
import { listInbox } from '@ripieno/test/support/inbox';
import { removeMember } from '@ripieno/test/support/members';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { server } from './server';

const PAYMENT = { kind: 'pay', paidAt: '2027-01-10', method: 'Cash' };

let group, ada, ben, cy, adaCharge, benCharge, cyCharge;
beforeEach(async () => {
  group = await createGroup(server);
  ada = await createMember(server, group, { displayName: 'Ada' });
  ben = await createMember(server, group, { displayName: 'Ben' });
  cy = await createMember(server, group, { displayName: 'Cy' });
  [adaCharge, benCharge, cyCharge] = await createBill(server, group, [ada, ben, cy]);
});

const listItems = async () =>
  (await group.manager.call(endpoints.getDuesReport, { params: group.params })).items;
const listInboxTitles = async (user) => (await listInbox(user)).map(({ title }) => title);
const correctItem = (body) =>
  group.manager.call(endpoints.correctDuesItem, {
    params: { ...group.params, itemId: adaCharge.itemId },
    body,
  });

describe('payments', () => {
  test('several are confirmed at once', async () => {
    await changeCharges(group, [adaCharge, benCharge], PAYMENT);
    const paid = { status: 'paid', paidAt: '2027-01-10', method: 'Cash' };
    expect(await listCharges(group)).toMatchObject([paid, paid, { status: 'open' }]);
  });

  test('a confirmation notifies the payer', async () => {
    await changeCharges(group, [adaCharge, benCharge], PAYMENT);
    expect(await listInboxTitles(ben)).toContain('Payment confirmed: Spring term');
  });

  test('undoing a payment restores the charge', async () => {
    await changeCharges(group, [adaCharge], PAYMENT);
    await changeCharges(group, [adaCharge], { kind: 'undoPayment' });
    expect(await listCharges(group)).toContainEqual(adaCharge);
  });

  test('a payment in the future is refused', async () => {
    await expect(
      changeCharges(group, [adaCharge], { ...PAYMENT, paidAt: '2027-01-12' }),
    ).rejects.toMatchObject({
      fields: { paidAt: 'A payment can’t be in the future.' },
    });
  });

  test('a selection with one stale charge changes none of them', async () => {
    await changeCharges(group, [adaCharge], { kind: 'waive' });
    await expect(changeCharges(group, [adaCharge, benCharge], PAYMENT)).rejects.toMatchObject({
      status: 409,
    });
    expect(await listCharges(group)).toContainEqual(benCharge);
  });

  test('of a concurrent payment and waiver, one succeeds', async () => {
    const results = await Promise.allSettled(
      [PAYMENT, { kind: 'waive' }].map((change) => changeCharges(group, [adaCharge], change)),
    );
    expect(results.map(({ status }) => status).toSorted()).toEqual(['fulfilled', 'rejected']);
  });

  test('another group’s charge cannot be changed through one’s own item', async () => {
    const otherGroup = await createGroup(server);
    const [ownCharge] = await createBill(server, otherGroup, [otherGroup.manager]);
    await expect(changeCharges(otherGroup, [ownCharge, adaCharge], PAYMENT)).rejects.toMatchObject({
      status: 409,
    });
  });
});

describe('corrections', () => {
  test('a new amount spares paid charges and one person’s own amount', async () => {
    await changeCharges(group, [adaCharge], PAYMENT);
    await changeCharges(group, [benCharge], { kind: 'changeAmount', amountMinor: 1500 });
    await correctItem({ amountMinor: 3500 });
    expect((await listCharges(group)).map(({ amountMinor }) => amountMinor)).toEqual([
      3000, 1500, 3500,
    ]);
  });

  test('a new due date applies to unpaid charges', async () => {
    await changeCharges(group, [adaCharge], PAYMENT);
    await correctItem({ dueDate: '2027-02-01' });
    expect((await listCharges(group)).map(({ dueDate }) => dueDate)).toEqual([
      '2027-01-18',
      '2027-02-01',
      '2027-02-01',
    ]);
  });

  test('a new due date does not bring a late joiner’s own date forward', async () => {
    const newcomer = await createMember(server, group);
    await group.manager.call(endpoints.extendBill, {
      params: { ...group.params, itemId: adaCharge.itemId },
      body: { userIds: [newcomer.id], amountMinor: 3000, dueDate: '2027-03-01', clientId: 'late' },
    });
    await correctItem({ dueDate: '2027-02-01' });
    expect(await listCharges(group, newcomer)).toMatchObject([{ dueDate: '2027-03-01' }]);
  });

  test('an overdue item can be renamed, which tells nobody', async () => {
    server.clock.advanceTime({ days: 30 });
    await correctItem({ item: 'Lent term', dueDate: adaCharge.dueDate });
    expect(await listItems()).toMatchObject([{ name: 'Lent term' }]);
    expect(await listInboxTitles(ada)).toEqual(['New bill: Spring term']);
  });

  test('a paid charge cannot be withdrawn', async () => {
    await changeCharges(group, [adaCharge], PAYMENT);
    await expect(changeCharges(group, [adaCharge], { kind: 'withdraw' })).rejects.toMatchObject({
      status: 409,
    });
  });

  test('an item is deleted with its last charge', async () => {
    await changeCharges(group, [adaCharge, benCharge], { kind: 'withdraw' });
    expect(await listItems()).toMatchObject([{ totals: { billed: 3000 } }]);
    await changeCharges(group, [cyCharge], { kind: 'withdraw' });
    expect(await listItems()).toEqual([]);
  });

  test('a charge’s history shows who changed what and when, newest first', async () => {
    await changeCharges(group, [benCharge], { kind: 'waive' });
    await correctItem({ amountMinor: 3500 });
    server.clock.advanceTime({ hours: 1 });
    await changeCharges(group, [adaCharge], PAYMENT);
    const { items } = await ada.call(endpoints.listChargeHistory, {
      params: { chargeId: adaCharge.id },
    });
    expect(items).toMatchObject([
      { ...PAYMENT, actorName: group.manager.displayName, createdAt: '2027-01-11T13:00:00+00:00' },
      { kind: 'changeAmount', amountMinor: 3500 },
      { kind: 'bill', amountMinor: 3000, dueDate: '2027-01-18' },
    ]);
  });
});

describe('reminders', () => {
  const sendReminders = async () =>
    (await group.manager.call(endpoints.sendDuesReminders, { params: group.params, body: {} }))
      .remindedCount;

  test('nobody is reminded on the due date', async () => {
    server.clock.setTime('2027-01-18T23:59:59Z');
    expect(await sendReminders()).toBe(0);
  });

  test('only overdue members who are still in the group are reminded', async () => {
    await changeCharges(group, [adaCharge], PAYMENT);
    await removeMember(group, ben, ben);
    server.clock.setTime(cyCharge.overdueAt);
    expect(await sendReminders()).toBe(1);
    expect(await listInboxTitles(cy)).toContain('Your dues are overdue');
  });

  test('a charge prompts at most one reminder a day', async () => {
    server.clock.setTime(cyCharge.overdueAt);
    expect([await sendReminders(), await sendReminders()]).toEqual([3, 0]);
    server.clock.advanceTime({ days: 1 });
    expect(await sendReminders()).toBe(3);
  });
});

test('the totals balance after any sequence of bill, pay, undo and waive', async () => {
  const transitions = [
    { change: PAYMENT, from: 'open', to: 'paid' },
    { change: { kind: 'undoPayment' }, from: 'paid', to: 'open' },
    { change: { kind: 'waive' }, from: 'open', to: 'waived' },
    { change: { kind: 'undoWaiver' }, from: 'waived', to: 'open' },
  ];
  const billStep = fc.record({ amountMinor: fc.integer({ min: 1, max: 100_000_000_000 }) });
  const changeStep = fc.record({ index: fc.nat(3), transition: fc.constantFrom(...transitions) });
  const laterSteps = fc.array(fc.oneof(billStep, { arbitrary: changeStep, weight: 5 }), {
    minLength: 5,
    maxLength: 15,
  });

  const property = fc.asyncProperty(billStep, laterSteps, async (firstStep, steps) => {
    group = await createGroup(server);
    const people = await insertMembers(server, group, 2);
    const expectedCharges = [];
    for (const { amountMinor, index, transition } of [firstStep, ...steps]) {
      if (amountMinor) {
        expectedCharges.push(...(await createBill(server, group, people, { amountMinor })));
        continue;
      }
      const charge = expectedCharges[index % expectedCharges.length];
      const request = changeCharges(group, [charge], transition.change);
      if (charge.status === transition.from) {
        await request;
        charge.status = transition.to;
      } else {
        await expect(request).rejects.toMatchObject({ status: 409 });
      }
    }

    const sumStatus = (status) =>
      sumAmounts(expectedCharges.filter((charge) => charge.status === status));
    const { billed, paid, waived, outstanding } = sumDuesTotals(
      (await listItems()).map(({ totals }) => totals),
    );
    expect([paid, waived, outstanding]).toEqual(['paid', 'waived', 'open'].map(sumStatus));
    expect(billed).toBe(paid + waived + outstanding);
  });
  await fc.assert(property, { numRuns: 20 });
});
