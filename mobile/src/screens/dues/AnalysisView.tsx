import type { DuesItem } from '@ripieno/core/contracts/dues';
import { DUES_TOTAL_FIELDS, groupByCurrency } from '@ripieno/core/rules/dues';
import { formatMoney } from '@ripieno/core/rules/money';
import { Fragment, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { DataTable, type TableColumn } from '../../components/DataTable';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeading } from '../../components/SectionHeading';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDuesDate, listStateSlices, STATE_SERIES } from './labels';

const MAX_CHART_ITEMS = 10;

/** The outstanding amount comes first, because a phone shows only two totals without scrolling. */
const TOTAL_FIELDS = [
  ...DUES_TOTAL_FIELDS.filter(({ key }) => key === 'outstanding'),
  ...DUES_TOTAL_FIELDS.filter(({ key }) => key !== 'outstanding'),
];

const TOTAL_COLUMNS = TOTAL_FIELDS.map(({ key, label }): TableColumn<DuesItem> => ({
  title: label,
  width: 104,
  renderCell: ({ totals, currency }) => formatMoney(totals[key], currency),
  getSortValue: ({ totals }) => totals[key],
}));

/** The bars share one scale, so `items` must share one currency. */
function ItemChart({ items }: { items: DuesItem[] }): ReactNode {
  const maxBilled = Math.max(...items.map(({ totals }) => totals.billed));
  return (
    <Card>
      {items.map(({ id, name, totals, currency }) => (
        <Column key={id} gap="xs">
          <Row>
            <Column fills>
              <Text variant="detail">{name}</Text>
            </Column>
            <Text variant="label">{formatMoney(totals.billed, currency)}</Text>
          </Row>
          <Column style={{ width: `${(100 * totals.billed) / maxBilled}%` }}>
            <ProgressBar label={name} total={totals.billed} segments={listStateSlices(totals)} />
          </Column>
        </Column>
      ))}
      <ChartLegend entries={STATE_SERIES} />
    </Card>
  );
}

interface AnalysisViewProps {
  items: DuesItem[];
  onOpenItem: (item: DuesItem) => void;
}

export function AnalysisView({ items: allItems, onOpenItem }: AnalysisViewProps): ReactNode {
  const getName = ({ name }: DuesItem): string => name;
  return groupByCurrency(allItems).map(({ currency, items }) => (
    <Fragment key={currency}>
      <SectionHeading
        title={`Billed in ${currency}`}
        note={items.length > MAX_CHART_ITEMS ? `Latest ${MAX_CHART_ITEMS}` : undefined}
      />
      <ItemChart items={items.slice(0, MAX_CHART_ITEMS)} />
      <DataTable
        label={`Dues by item in ${currency}`}
        items={items}
        columns={[{ title: 'Item', renderCell: getName, getSortValue: getName }, ...TOTAL_COLUMNS]}
        getKey={({ id }) => id}
        getSubtitle={({ dueDate }) => formatDuesDate(dueDate)}
        onPressItem={onOpenItem}
      />
    </Fragment>
  ));
}
