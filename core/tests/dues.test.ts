import { expect, test } from 'vitest';
import { computeDuesTotals, sortByUrgency } from '../src/rules/dues';

const now = new Date('2027-01-11T12:00:00Z');
const buildCharge = (status, dueDate, amountMinor) => ({
  status,
  dueDate,
  amountMinor,
  overdueAt: `${dueDate}T23:59:59Z`,
});

const overdue = buildCharge('open', '2027-01-10', 1);
const open = buildCharge('open', '2027-01-12', 10);
const paid = buildCharge('paid', '2027-01-09', 100);
const waived = buildCharge('waived', '2027-01-08', 1000);

test('only an open charge counts as overdue', () => {
  expect(computeDuesTotals([overdue, open, paid, waived], now)).toEqual({
    billed: 1111,
    paid: 100,
    waived: 1000,
    outstanding: 11,
    overdue: 1,
  });
});

test('overdue charges come first, and settled ones last', () => {
  expect(sortByUrgency([waived, open, paid, overdue])).toEqual([overdue, open, paid, waived]);
});
