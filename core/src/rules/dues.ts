import type { Charge, ChargeStatus, DuesTotals } from '../contracts/dues';
import { groupBy } from './collections';
import { sumBy } from './numbers';

/** Overdue is derived and never stored. */
export type ChargeState = ChargeStatus | 'overdue';

export const CHARGE_STATE_LABELS: Record<ChargeState, string> = {
  overdue: 'Overdue',
  open: 'Open',
  paid: 'Paid',
  waived: 'Waived',
};

export const DUES_TOTAL_FIELDS: { key: keyof DuesTotals; label: string }[] = [
  { key: 'billed', label: 'Billed' },
  { key: 'paid', label: 'Paid' },
  { key: 'waived', label: 'Waived' },
  { key: 'outstanding', label: 'Outstanding' },
  { key: 'overdue', label: 'Overdue' },
];

export function getChargeState(
  { status, overdueAt }: Pick<Charge, 'status' | 'overdueAt'>,
  now: Date,
): ChargeState {
  return status === 'open' && now >= new Date(overdueAt) ? 'overdue' : status;
}

/** The amounts must share one currency. */
export function sumAmounts(charges: Pick<Charge, 'amountMinor'>[]): number {
  return sumBy(charges, ({ amountMinor }) => amountMinor);
}

/** `charges` must share one currency. */
export function computeDuesTotals(
  charges: Pick<Charge, 'amountMinor' | 'status' | 'overdueAt'>[],
  now: Date,
): DuesTotals {
  const sumStates = (...states: ChargeState[]): number =>
    sumAmounts(charges.filter((charge) => states.includes(getChargeState(charge, now))));
  return {
    billed: sumAmounts(charges),
    paid: sumStates('paid'),
    waived: sumStates('waived'),
    outstanding: sumStates('open', 'overdue'),
    overdue: sumStates('overdue'),
  };
}

/** `totals` must share one currency. */
export function sumDuesTotals(totals: DuesTotals[]): DuesTotals {
  const sumField = (name: keyof DuesTotals): number => sumBy(totals, (entry) => entry[name]);
  return {
    billed: sumField('billed'),
    paid: sumField('paid'),
    waived: sumField('waived'),
    outstanding: sumField('outstanding'),
    overdue: sumField('overdue'),
  };
}

/** The four states divide the billed amount between them. */
export function getStateAmount(totals: DuesTotals, state: ChargeState): number {
  return state === 'open' ? totals.outstanding - totals.overdue : totals[state];
}

/** Currencies are never added together, so every total starts from one of these groups. */
export function groupByCurrency<Item extends { currency: string }>(
  items: Item[],
): { currency: string; items: Item[] }[] {
  const itemsByCurrency = groupBy(items, ({ currency }) => currency);
  return Array.from(itemsByCurrency, ([currency, currencyItems]) => ({
    currency,
    items: currencyItems,
  }));
}

/** Unpaid charges by due date, which puts overdue ones first; then the others, newest first. */
export function sortByUrgency<Item extends Pick<Charge, 'status' | 'dueDate'>>(
  charges: Item[],
): Item[] {
  const byDueDate = [...charges].sort((first, second) =>
    first.dueDate.localeCompare(second.dueDate),
  );
  return [
    ...byDueDate.filter(({ status }) => status === 'open'),
    ...byDueDate.filter(({ status }) => status !== 'open').reverse(),
  ];
}
