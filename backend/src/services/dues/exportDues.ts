import type { DuesExportTable } from '@ripieno/core/contracts/dues';
import { CHARGE_STATE_LABELS, DUES_TOTAL_FIELDS, getChargeState } from '@ripieno/core/rules/dues';
import { formatMajorUnits } from '@ripieno/core/rules/money';
import type { Context, Member } from '../../context';
import { createCsvDownload, type CsvCell } from '../../documents/csv';
import type { Download } from '../../media/transfer';
import { listCharges } from './readCharges';
import { getDuesReport } from './report';

async function buildChargeTable(context: Context, caller: Member): Promise<CsvCell[][]> {
  const { items: charges } = await listCharges(context, caller, {});
  return [
    ['Name', 'Part', 'Item', 'Amount', 'Currency', 'Due date', 'Status', 'Paid on', 'Method'],
    ...charges.map((charge) => [
      charge.displayName,
      charge.part,
      charge.item,
      formatMajorUnits(charge.amountMinor, charge.currency),
      charge.currency,
      charge.dueDate,
      CHARGE_STATE_LABELS[getChargeState(charge, context.clock.now())],
      charge.paidAt,
      charge.method,
    ]),
  ];
}

async function buildItemTable(context: Context, caller: Member): Promise<CsvCell[][]> {
  const { items } = await getDuesReport(context, caller);
  return [
    ['Item', 'Due date', 'Currency', ...DUES_TOTAL_FIELDS.map(({ label }) => label)],
    ...items.map(({ name, dueDate, currency, totals }) => [
      name,
      dueDate,
      currency,
      ...DUES_TOTAL_FIELDS.map(({ key }) => formatMajorUnits(totals[key], currency)),
    ]),
  ];
}

export async function exportDues(
  context: Context,
  caller: Member,
  table: DuesExportTable,
): Promise<Download> {
  const buildTable = table === 'items' ? buildItemTable : buildChargeTable;
  return createCsvDownload(`dues-${table}.csv`, await buildTable(context, caller));
}
