import { endpoints } from '@ripieno/core';
import type {
  BillInput,
  BillReceipt,
  ChargeChange,
  ExtraBillInput,
  ItemCorrection,
} from '@ripieno/core/contracts/billing';
import type {
  Charge,
  ChargeQuery,
  DuesAccount,
  DuesAction,
  DuesExportTable,
  DuesItem,
  DuesReport,
} from '@ripieno/core/contracts/dues';
import type { Group } from '@ripieno/core/contracts/groups';
import { groupBy } from '@ripieno/core/rules/collections';
import { computeDuesTotals } from '@ripieno/core/rules/dues';
import { shareDownload } from '../api/shareDownload';
import { useNow } from '../hooks/useNow';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages, useApiQuery } from '../offline/queries';

export type ItemRef = { groupId: string; itemId: string };

export function useMyDues(): Resource<DuesAccount[]> {
  return useApiPages(endpoints.listMyDues, {}, { isStored: true });
}

export function useCharges(groupId: string, query: ChargeQuery): Resource<Charge[]> {
  return useApiPages(endpoints.listCharges, { params: { groupId }, query });
}

export function useChargeHistory(chargeId: string): Resource<DuesAction[]> {
  return useApiPages(endpoints.listChargeHistory, { params: { chargeId } });
}

function updateOverdueTotal(item: DuesItem, now: Date): DuesItem {
  const { overdue } = computeDuesTotals(item.unpaidSubtotals, now);
  return { ...item, totals: { ...item.totals, overdue } };
}

/** Overdue totals follow the clock, because a due date can pass while the report is on screen. */
export function useDuesReport(groupId: string): Resource<DuesReport> {
  const now = useNow();
  const { data, ...resource } = useApiQuery(endpoints.getDuesReport, { params: { groupId } });
  return {
    ...resource,
    data: data && { ...data, items: data.items.map((item) => updateOverdueTotal(item, now)) },
  };
}

export function createBill(groupId: string, body: BillInput): Promise<BillReceipt> {
  return sendWrite(endpoints.createBill, { params: { groupId }, body });
}

export function extendBill(
  { groupId, itemId }: ItemRef,
  body: ExtraBillInput,
): Promise<BillReceipt> {
  return sendWrite(endpoints.extendBill, { params: { groupId, itemId }, body });
}

/** Sends one request for each item among `charges`. Each request is all or nothing. */
export async function changeCharges(charges: Charge[], change: ChargeChange): Promise<void> {
  for (const itemCharges of groupBy(charges, ({ itemId }) => itemId).values()) {
    const [{ groupId, itemId }] = itemCharges;
    await sendWrite(endpoints.changeCharges, {
      params: { groupId, itemId },
      body: { chargeIds: itemCharges.map(({ id }) => id), change },
    });
  }
}

export async function correctDuesItem(
  { groupId, itemId }: ItemRef,
  body: ItemCorrection,
): Promise<void> {
  await sendWrite(endpoints.correctDuesItem, { params: { groupId, itemId }, body });
}

/** Resolves to the number of members who were reminded. */
export async function sendDuesReminders(groupId: string, itemId?: string): Promise<number> {
  return (await sendWrite(endpoints.sendDuesReminders, { params: { groupId }, body: { itemId } }))
    .remindedCount;
}

export async function savePaymentInstructions(
  groupId: string,
  paymentInstructions: string,
): Promise<void> {
  await sendWrite(endpoints.savePaymentInstructions, {
    params: { groupId },
    body: { paymentInstructions },
  });
}

export function exportDues(group: Group, table: DuesExportTable): Promise<void> {
  return shareDownload(
    endpoints.exportDues,
    { params: { groupId: group.id }, query: { table } },
    `${group.name} dues (${table}).csv`,
  );
}
