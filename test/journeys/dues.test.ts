import { readFile } from 'node:fs/promises';
import { memberships } from '@ripieno/backend/db/schema/memberships';
import { endpoints } from '@ripieno/core';
import { eq } from 'drizzle-orm';
import { insertMembers } from '../support/attendance';
import { changeCharges, createBill, listCharges } from '../support/dues';
import { createGroup, createMember } from '../support/factories';
import {
  expect,
  fillField,
  findText,
  pressButton,
  selectOption,
  selectTab,
  test,
} from '../support/journey';

let group, member;
test.beforeEach(async ({ server }) => {
  server.clock.setTime('2027-01-11T12:00:00Z');
  group = await createGroup(server);
  member = await createMember(server, group, { displayName: 'Mina Kim' });
});

const getItemPath = ({ groupId, itemId }) => `/groups/${groupId}/bills/${itemId}`;

test('acceptance 8: a bill due yesterday is refused, and due next week it gives 10 open charges', async ({
  server,
  openDevice,
}) => {
  await insertMembers(server, group, 8);
  const phone = await openDevice({ user: group.manager, path: `/groups/${group.id}/bills` });
  await pressButton(phone, 'New bill');
  await fillField(phone, 'Item', 'Spring term');
  await fillField(phone, 'Amount (GBP)', '30');
  await fillField(phone, 'Due date', '2027-01-10');
  await expect(findText(phone, '£300.00')).toBeVisible();
  await pressButton(phone, 'Send bill');
  await expect(findText(phone, 'The due date must be today or later.')).toBeVisible();
  expect(await listCharges(group)).toEqual([]);

  await fillField(phone, 'Due date', '2027-01-18');
  await pressButton(phone, 'Send bill');
  await expect(phone.getByRole('button', { name: /£30\.00 Open/ })).toHaveCount(10);
  expect(await listCharges(group)).toMatchObject(
    Array(10).fill({ amountMinor: 3000, status: 'open' }),
  );
});

test('acceptance 9: an overdue charge shows as paid once the manager confirms payment', async ({
  server,
  openDevice,
}) => {
  await createBill(server, group, [member]);
  server.clock.advanceTime({ days: 8 });
  const phone = await openDevice({ user: member, path: `/groups/${group.id}/dues` });
  await expect(phone.getByRole('button', { name: /Spring term.*Overdue/ })).toBeVisible();

  const managerPhone = await openDevice({ user: group.manager, path: `/groups/${group.id}/bills` });
  await selectTab(managerPhone, 'Who owes');
  await pressButton(managerPhone, /Mina Kim/);
  await pressButton(managerPhone, 'Confirm payment');
  await fillField(managerPhone, 'Paid on', '2027-01-17');
  await selectOption(managerPhone, 'Cash');
  await pressButton(managerPhone, 'Confirm');

  await expect(
    phone.getByRole('button', { name: /Spring term.*17 Jan · Cash £30\.00 Paid/ }),
  ).toBeVisible();
});

test('a Seoul charge turns overdue at Seoul’s midnight on an offline phone in Los Angeles', async ({
  server,
  openDevice,
}) => {
  const seoulGroup = await createGroup(server, { timeZone: 'Asia/Seoul', currency: 'KRW' });
  await createBill(server, seoulGroup, [seoulGroup.manager], { dueDate: '2027-01-11' });
  server.clock.setTime('2027-01-11T23:55:00+09:00');
  const phone = await openDevice({ user: seoulGroup.manager, timezoneId: 'America/Los_Angeles' });
  await phone.clock.install({ time: server.clock.now() });
  await phone.goto(`/groups/${seoulGroup.id}/dues`);
  await expect(phone.getByRole('button', { name: /Due 11 Jan 2027 ₩3,000 Open/ })).toBeVisible();

  await phone.setOffline(true);
  await phone.clock.fastForward('05:30');
  await expect(phone.getByRole('button', { name: /Due 11 Jan 2027 ₩3,000 Overdue/ })).toBeVisible();
});

test('an amount that can be read two ways is asked about', async ({ openDevice }) => {
  const phone = await openDevice({ user: group.manager, path: `/groups/${group.id}/bills/new` });
  await fillField(phone, 'Item', 'Tour');
  await fillField(phone, 'Amount (GBP)', '1,500');
  await pressButton(phone, 'Send bill');
  await expect(findText(phone, 'Choose one of these amounts.')).toBeVisible();

  await selectOption(phone, '£1,500.00');
  await expect(findText(phone, '2 members × £1,500.00')).toBeVisible();
});

test('guests start unticked in a new bill', async ({ server, openDevice }) => {
  await server.context.db
    .update(memberships)
    .set({ isGuest: true })
    .where(eq(memberships.userId, member.id));
  const phone = await openDevice({ user: group.manager, path: `/groups/${group.id}/bills/new` });
  await pressButton(phone, /Who pays/);
  await expect(phone.getByRole('checkbox', { name: /Mina Kim/ })).not.toBeChecked();
  await expect(findText(phone, '1 selected')).toBeVisible();
});

test('one confirmation settles everything that a member owes', async ({ server, openDevice }) => {
  await createBill(server, group, [member]);
  await createBill(server, group, [member], { item: 'Music hire', amountMinor: 750 });
  const phone = await openDevice({ user: group.manager, path: `/groups/${group.id}/bills` });
  await selectTab(phone, 'Who owes');
  await pressButton(phone, /Mina Kim/);
  await pressButton(phone, 'Confirm 2 payments · £37.50');
  await pressButton(phone, 'Confirm');
  await expect(findText(phone, 'Nothing is owed')).toBeVisible();
});

test('a manager confirms several payments and undoes them', async ({ server, openDevice }) => {
  const [charge] = await createBill(server, group, [member, group.manager]);
  const phone = await openDevice({ user: group.manager, path: getItemPath(charge) });
  await pressButton(phone, 'Select all');
  await pressButton(phone, 'Confirm 2 payments · £60.00');
  await pressButton(phone, 'Confirm');
  await expect(phone.getByRole('tab', { name: 'Paid 2', exact: true })).toBeVisible();

  await pressButton(phone, 'Undo');
  await expect(phone.getByRole('tab', { name: 'Unpaid 2' })).toBeVisible();
});

test('a manager corrects a bill and then bills a late joiner', async ({ server, openDevice }) => {
  const [charge] = await createBill(server, group, [group.manager]);
  const phone = await openDevice({ user: group.manager, path: getItemPath(charge) });
  await pressButton(phone, 'Change this bill');
  await pressButton(phone, /Correct this bill/);
  await fillField(phone, 'Amount (GBP)', '32,50');
  await pressButton(phone, 'Save changes');

  await pressButton(phone, 'Change this bill');
  await pressButton(phone, /Bill someone else/);
  await pressButton(phone, /Who pays/);
  await phone.getByRole('checkbox', { name: /Mina Kim/ }).click();
  await pressButton(phone, 'Done');
  await pressButton(phone, 'Send bill');
  await expect(phone.getByRole('button', { name: /£32\.50 Open/ })).toHaveCount(2);
});

test('a payment undone after a correction is offered the corrected amount', async ({
  server,
  openDevice,
}) => {
  const [charge] = await createBill(server, group, [member]);
  await changeCharges(group, [charge], { kind: 'pay', paidAt: '2027-01-10', method: 'Cash' });
  await group.manager.call(endpoints.correctDuesItem, {
    params: { ...group.params, itemId: charge.itemId },
    body: { amountMinor: 300 },
  });
  const phone = await openDevice({ user: group.manager, path: getItemPath(charge) });
  await selectTab(phone, 'Paid 1');
  await pressButton(phone, /Mina Kim/);
  await pressButton(phone, 'Undo payment');
  await pressButton(phone, 'Use the bill’s amount, £3.00');
  await expect.poll(() => listCharges(group)).toMatchObject([{ amountMinor: 300, status: 'open' }]);
});

test('a changed amount and a waiver appear in the charge’s history', async ({
  server,
  openDevice,
}) => {
  const [charge] = await createBill(server, group, [member]);
  const phone = await openDevice({ user: group.manager, path: getItemPath(charge) });
  await pressButton(phone, /Mina Kim/);
  await pressButton(phone, 'Change amount');
  await fillField(phone, 'Amount (GBP)', '15');
  await pressButton(phone, 'Save amount');
  await pressButton(phone, 'Waive');

  await selectTab(phone, 'Waived 1');
  await pressButton(phone, /Mina Kim/);
  await expect(phone.getByRole('dialog')).toContainText(
    /History.*Waived.*Amount changed£15\.00.*Billed£30\.00/,
  );
});

test('a bill sent by mistake is withdrawn', async ({ server, openDevice }) => {
  await createBill(server, group, [member, group.manager]);
  const phone = await openDevice({ user: group.manager, path: `/groups/${group.id}/bills` });
  await pressButton(phone, /Spring term/);
  await pressButton(phone, 'Change this bill');
  await pressButton(phone, /Withdraw unpaid charges/);
  await pressButton(phone, 'Withdraw');
  await expect(findText(phone, 'No bills yet')).toBeVisible();
});

test('a member copies the payment instructions that a manager wrote', async ({
  server,
  openDevice,
}) => {
  await createBill(server, group, [member]);
  const managerPhone = await openDevice({ user: group.manager, path: `/groups/${group.id}/bills` });
  await pressButton(managerPhone, 'Add');
  await fillField(managerPhone, 'Payment instructions', 'Account 12345678');
  await pressButton(managerPhone, 'Save');

  const phone = await openDevice({ user: member, path: `/groups/${group.id}/dues` });
  await pressButton(phone, 'Copy');
  await expect
    .poll(() => phone.evaluate(() => navigator.clipboard.readText()))
    .toBe('Account 12345678');
});

test('a manager reminds those who are overdue', async ({ server, openDevice }) => {
  await createBill(server, group, [member]);
  server.clock.advanceTime({ days: 8 });
  const phone = await openDevice({ user: group.manager, path: `/groups/${group.id}/bills` });
  await pressButton(phone, 'Remind those overdue');
  await pressButton(phone, 'Send reminders');
  await expect(findText(phone, '1 member reminded')).toBeVisible();
});

test('the item analysis is shown as a table and exported', async ({ server, openDevice }) => {
  await createBill(server, group, [member, group.manager]);
  const phone = await openDevice({ user: group.manager, path: `/groups/${group.id}/bills` });
  await selectTab(phone, 'Analysis');
  await expect(phone.getByRole('cell')).toHaveText(['£60.00', '£60.00', '£0.00', '£0.00', '£0.00']);

  await pressButton(phone, 'Export CSV');
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    pressButton(phone, /Totals by item/),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Spring term,2027-01-18,GBP,60.00',
  );
});
