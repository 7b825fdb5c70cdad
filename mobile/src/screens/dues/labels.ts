import type { Charge, DuesItem, DuesTotals } from '@ripieno/core/contracts/dues';
import {
  CHARGE_STATE_LABELS,
  type ChargeState,
  getStateAmount,
  groupByCurrency,
  sumAmounts,
} from '@ripieno/core/rules/dues';
import { formatMoney } from '@ripieno/core/rules/money';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { Tone } from '../../theme/tokens';

export const STATE_TONES: Record<ChargeState, Tone> = {
  paid: 'positive',
  waived: 'neutral',
  open: 'warning',
  overdue: 'negative',
};

export const STATE_SERIES = (['paid', 'waived', 'open', 'overdue'] as const).map((state) => ({
  state,
  label: CHARGE_STATE_LABELS[state],
  tone: STATE_TONES[state],
}));

/** The shares of the billed amount, for a chart. */
export function listStateSlices(
  totals: DuesTotals,
): { label: string; tone: Tone; value: number }[] {
  return STATE_SERIES.map((series) => ({ ...series, value: getStateAmount(totals, series.state) }));
}

export function formatDuesDate(isoText: string): string {
  return formatDate(isoText, 'd MMM yyyy');
}

/** One sum for each currency, for example "£30.00 + €12.00". Empty without charges. */
export function formatChargeTotal(charges: Charge[]): string {
  return groupByCurrency(charges)
    .map(({ currency, items }) => formatMoney(sumAmounts(items), currency))
    .join(' + ');
}

/** For example "Confirm 2 payments · £60.00". */
export function describeConfirmation(charges: Charge[]): string {
  return `Confirm ${formatCount(charges.length, 'payment')} · ${formatChargeTotal(charges)}`;
}

export function describeItemTerms({ amountMinor, currency, dueDate }: DuesItem): string {
  return `${formatMoney(amountMinor, currency)} · due ${formatDuesDate(dueDate)}`;
}

/** Empty for a charge that is not paid. */
export function describePayment({ paidAt, method }: Charge): string {
  return joinDetails(paidAt && `Paid ${formatDate(paidAt, 'd MMM')}`, method);
}

export function describeChargeDates(charge: Charge): string {
  return `Due ${formatDuesDate(charge.dueDate)}\n${describePayment(charge)}`.trim();
}

export function describeOwner({ part, isActive }: Charge): string {
  return joinDetails(part, !isActive && 'Has left');
}
