import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { rootNavigationRef } from '../src/navigation/rootNavigationRef';
import { launchApp, restartApp, standIn } from './support/app';
import { buildPage, group, user } from './support/records';

const person = { groupId: group.id, userId: user.id, displayName: user.displayName, part: null };
const charge = {
  ...person,
  id: randomUUID(),
  isActive: true,
  itemId: randomUUID(),
  item: 'Spring term',
  amountMinor: 3000,
  currency: 'JPY',
  dueDate: '2020-01-11',
  overdueAt: '2020-01-11T15:00:00Z',
  status: 'open',
  paidAt: null,
  method: null,
};

function setCharges(...charges) {
  standIn.setResponse(
    endpoints.listMyDues,
    buildPage({
      groupId: group.id,
      groupName: group.name,
      isMember: true,
      paymentInstructions: 'Cash only',
      charges,
    }),
  );
}

test('Home names the overdue share of the open dues', async () => {
  setCharges(charge, { ...charge, id: randomUUID(), overdueAt: '2199-01-11T15:00:00Z' });
  await launchApp();
  expect(await screen.findByRole('button', { name: /¥6,000/ })).toHaveTextContent(/¥3,000 overdue/);
});

test('my dues open offline without an earlier visit', async () => {
  setCharges(charge);
  await launchApp();
  await screen.findByText('¥3,000');

  standIn.setFault({ kind: 'drop' });
  await restartApp();
  fireEvent.press(await screen.findByText('Dues overdue'));
  expect(await screen.findByText('Spring term')).toBeOnTheScreen();
  expect(screen.getByText('Cash only')).toBeOnTheScreen();
});

test('a manager’s totals become overdue by the clock, whatever the report said', async () => {
  const item = {
    id: charge.itemId,
    name: charge.item,
    amountMinor: 3000,
    currency: 'JPY',
    dueDate: charge.dueDate,
    totals: { billed: 5000, paid: 0, waived: 0, outstanding: 5000, overdue: 0 },
    chargeCount: 2,
    unpaidCount: 2,
    unpaidSubtotals: [charge, { ...charge, amountMinor: 2000, overdueAt: '2199-01-11T15:00:00Z' }],
  };
  standIn.setResponse(endpoints.getDuesReport, { paymentInstructions: '', items: [item] });
  await launchApp();
  await screen.findByRole('tab', { name: 'Schedule' });
  act(() => rootNavigationRef.navigate('DuesAdmin', { groupId: group.id }));
  expect(await screen.findByText('¥3,000 overdue')).toBeOnTheScreen();
});

test('a bill that got no response is sent again with the same clientId', async () => {
  const membership = {
    ...person,
    id: randomUUID(),
    role: 'manager',
    status: 'active',
    isGuest: false,
    isGuestReviewDue: false,
    avatarRef: null,
    joinedAt: user.createdAt,
  };
  standIn.setResponse(endpoints.listMembers, buildPage(membership));
  standIn.setResponse(endpoints.createBill, { itemId: charge.itemId, chargeCount: 1 });
  standIn.setFault({ kind: 'drop' }, endpoints.createBill);
  await launchApp();
  await screen.findByRole('tab', { name: 'Schedule' });
  act(() => rootNavigationRef.navigate('NewBill', { groupId: group.id }));

  fireEvent.changeText(await screen.findByLabelText('Item'), 'Spring term');
  fireEvent.changeText(screen.getByLabelText('Amount (GBP)'), '30,00');
  fireEvent.press(screen.getByRole('button', { name: 'Send bill' }));
  await screen.findByText(/Can’t reach Ripieno/);
  standIn.setFault(null, endpoints.createBill);
  fireEvent.press(await screen.findByRole('button', { name: 'Send bill', busy: false }));
  await screen.findByText('1 member billed');

  const [first, second] = standIn.listRequests(endpoints.createBill);
  expect(second.body).toEqual(first.body);
});
