import type { Charge, DuesAction } from '@ripieno/core/contracts/dues';
import { formatMoney } from '@ripieno/core/rules/money';
import { joinDetails } from '@ripieno/core/rules/text';
import { getWallTime } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SectionHeading } from '../../components/SectionHeading';
import { Column, Row } from '../../components/Stack';
import { ResourceView } from '../../components/states/ResourceView';
import { Text } from '../../components/Text';
import { useChargeHistory } from '../../services/dues';
import type { Tone } from '../../theme/tokens';
import { formatDuesDate } from './labels';

const ACTION_STYLES: Record<DuesAction['kind'], { label: string; icon: IconName; tone: Tone }> = {
  bill: { label: 'Billed', icon: 'receipt-outline', tone: 'accent' },
  rename: { label: 'Renamed', icon: 'pencil-outline', tone: 'neutral' },
  changeAmount: { label: 'Amount changed', icon: 'pencil-outline', tone: 'neutral' },
  changeDueDate: { label: 'Date changed', icon: 'calendar-outline', tone: 'neutral' },
  pay: { label: 'Payment confirmed', icon: 'checkmark', tone: 'positive' },
  undoPayment: { label: 'Payment undone', icon: 'arrow-undo-outline', tone: 'warning' },
  waive: { label: 'Waived', icon: 'gift-outline', tone: 'neutral' },
  undoWaiver: { label: 'Waiver undone', icon: 'arrow-undo-outline', tone: 'warning' },
  remind: { label: 'Reminder sent', icon: 'notifications-outline', tone: 'warning' },
};

function ActionRow({ action, currency }: { action: DuesAction; currency: string }): ReactNode {
  const { label, icon, tone } = ACTION_STYLES[action.kind];
  const { name, amountMinor, dueDate, paidAt, method, actorName, createdAt } = action;
  const values = joinDetails(
    name,
    amountMinor !== null && formatMoney(amountMinor, currency),
    dueDate && `Due ${formatDuesDate(dueDate)}`,
    method,
    paidAt && formatDuesDate(paidAt),
  );
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} size={32} />
      <Column gap="none" fills>
        <Text variant="strong">{label}</Text>
        {values ? <Text variant="detail">{values}</Text> : null}
        <Text variant="caption" color="secondary">
          {joinDetails(
            actorName ?? 'A former manager',
            `${formatDuesDate(createdAt)}, ${getWallTime(createdAt)}`,
          )}
        </Text>
      </Column>
    </Row>
  );
}

export function ChargeHistory({ charge }: { charge: Charge }): ReactNode {
  return (
    <>
      <SectionHeading title="History" />
      <ResourceView resource={useChargeHistory(charge.id)} skeletonCardCount={1}>
        {(actions) =>
          actions.map((action) => (
            <ActionRow key={action.id} action={action} currency={charge.currency} />
          ))
        }
      </ResourceView>
    </>
  );
}
