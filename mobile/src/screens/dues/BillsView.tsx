import type { DuesItem, DuesReport } from '@ripieno/core/contracts/dues';
import { groupByCurrency, sumDuesTotals } from '@ripieno/core/rules/dues';
import { formatMoney } from '@ripieno/core/rules/money';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DisclosureIcon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { confirmReminders } from './confirmedActions';
import { InstructionsEditor } from './InstructionsEditor';
import { describeItemTerms, STATE_TONES } from './labels';
import { TotalsCard } from './TotalsCard';

function ItemBadge({ item: { totals, currency } }: { item: DuesItem }): ReactNode {
  if (totals.overdue > 0)
    return (
      <Badge
        tone={STATE_TONES.overdue}
        label={`${formatMoney(totals.overdue, currency)} overdue`}
      />
    );
  if (totals.outstanding > 0)
    return (
      <Badge tone={STATE_TONES.open} label={`${formatMoney(totals.outstanding, currency)} open`} />
    );
  return <Badge tone={STATE_TONES.paid} icon="checkmark" label="Settled" />;
}

function ItemCard({ item, onPress }: { item: DuesItem; onPress: () => void }): ReactNode {
  const { name, totals, chargeCount, unpaidCount } = item;
  const segments = [
    { value: totals.paid, tone: STATE_TONES.paid },
    { value: totals.waived, tone: STATE_TONES.waived },
  ];
  return (
    <Card onPress={onPress}>
      <Row>
        <Column gap="none" fills>
          <Text variant="heading">{name}</Text>
          <Text variant="detail" color="secondary">
            {describeItemTerms(item)}
          </Text>
        </Column>
        <DisclosureIcon />
      </Row>
      <ProgressBar label="Settled" total={totals.billed} segments={segments} />
      <Row justify="space-between" wraps>
        <Text
          variant="caption"
          color="secondary"
        >{`${chargeCount - unpaidCount} of ${chargeCount} settled`}</Text>
        <ItemBadge item={item} />
      </Row>
    </Card>
  );
}

interface BillsViewProps {
  groupId: string;
  report: DuesReport;
  onOpenItem: (item: DuesItem) => void;
}

export function BillsView({ groupId, report, onOpenItem }: BillsViewProps): ReactNode {
  return (
    <>
      {groupByCurrency(report.items).map(({ currency, items }) => (
        <TotalsCard
          key={currency}
          currency={currency}
          totals={sumDuesTotals(items.map(({ totals }) => totals))}
          onRemind={() => confirmReminders(groupId)}
        />
      ))}
      {report.items.map((item) => (
        <ItemCard key={item.id} item={item} onPress={() => onOpenItem(item)} />
      ))}
      <InstructionsEditor groupId={groupId} text={report.paymentInstructions} />
    </>
  );
}
