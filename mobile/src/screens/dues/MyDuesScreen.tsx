import { useNavigation } from '@react-navigation/native';
import type { Charge, DuesAccount } from '@ripieno/core/contracts/dues';
import {
  CHARGE_STATE_LABELS,
  computeDuesTotals,
  getStateAmount,
  groupByCurrency,
  sortByUrgency,
} from '@ripieno/core/rules/dues';
import { formatMoney } from '@ripieno/core/rules/money';
import { formatCount } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ExpandableListCard } from '../../components/ExpandableListCard';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { HeroFigure } from '../../components/HeroFigure';
import { LinkedText } from '../../components/LinkedText';
import { Sheet } from '../../components/overlays/Sheet';
import { copyText } from '../../components/overlays/copyText';
import { SectionHeading } from '../../components/SectionHeading';
import { Row } from '../../components/Stack';
import { Placeholder } from '../../components/states/Placeholder';
import { StatTile } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useMyDues } from '../../services/dues';
import { useIsManager } from '../../services/groups';
import { ChargeHistory } from './ChargeHistory';
import { ChargeRow } from './ChargeRow';
import { STATE_TONES } from './labels';

const TOTAL_TILES = [
  { state: 'overdue', icon: 'alert-circle' },
  { state: 'open', icon: 'time' },
  { state: 'paid', icon: 'checkmark-circle' },
] as const;

interface BalanceProps {
  currency: string;
  charges: Charge[];
  now: Date;
}

function Balance({ currency, charges, now }: BalanceProps): ReactNode {
  const totals = computeDuesTotals(charges, now);
  const unpaidCount = charges.filter(({ status }) => status === 'open').length;
  return (
    <>
      <HeroFigure
        label="To pay"
        value={formatMoney(totals.outstanding, currency)}
        detail={
          unpaidCount > 0
            ? formatCount(unpaidCount, 'unpaid charge')
            : 'You’re all paid up. Thank you.'
        }
      />
      <Row wraps align="stretch">
        {TOTAL_TILES.map(({ state, icon }) => (
          <StatTile
            key={state}
            icon={icon}
            tone={getStateAmount(totals, state) > 0 ? STATE_TONES[state] : 'neutral'}
            value={formatMoney(getStateAmount(totals, state), currency)}
            label={CHARGE_STATE_LABELS[state]}
          />
        ))}
      </Row>
    </>
  );
}

function PaymentInstructions({ text }: { text: string }): ReactNode {
  return (
    <>
      <SectionHeading
        title="How to pay"
        action={{
          label: 'Copy',
          icon: 'copy-outline',
          onPress: () => copyText(text, 'Payment instructions copied'),
        }}
      />
      <Card>
        <LinkedText text={text} />
      </Card>
    </>
  );
}

function AccountView({
  account: { charges, paymentInstructions },
}: {
  account: DuesAccount;
}): ReactNode {
  const now = useNow();
  const [openChargeId, setOpenChargeId] = useState<string | null>(null);
  const openCharge = charges.find(({ id }) => id === openChargeId);
  return (
    <>
      {groupByCurrency(charges).map(({ currency, items }) => (
        <Balance key={currency} currency={currency} charges={items} now={now} />
      ))}
      <SectionHeading title="Charges" />
      <ExpandableListCard initialRowCount={8}>
        {sortByUrgency(charges).map((charge) => (
          <ChargeRow
            key={charge.id}
            charge={charge}
            now={now}
            onPress={() => setOpenChargeId(charge.id)}
          />
        ))}
      </ExpandableListCard>
      {paymentInstructions ? <PaymentInstructions text={paymentInstructions} /> : null}
      {!paymentInstructions && charges.some(({ status }) => status === 'open') && (
        <Text color="secondary">Ask one of the group’s managers how to pay.</Text>
      )}
      {openCharge && (
        <Sheet title="Charge" onClose={() => setOpenChargeId(null)}>
          <ChargeRow charge={openCharge} now={now} />
          <ChargeHistory charge={openCharge} />
        </Sheet>
      )}
    </>
  );
}

/** Has no `GroupGate`, because a former member keeps their dues record. */
export function MyDuesScreen({ groupId }: { groupId: string }): ReactNode {
  const navigation = useNavigation();
  const accounts = useMyDues();
  const account = accounts.data?.find((candidate) => candidate.groupId === groupId);
  const isManager = useIsManager(groupId);
  const header = (
    <TitleBar title="My dues" subtitle={account?.groupName}>
      {isManager && (
        <Button
          variant="link"
          label="Manage"
          onPress={() => navigation.navigate('DuesAdmin', { groupId })}
        />
      )}
    </TitleBar>
  );
  return (
    <DetailFrame header={header} resource={accounts}>
      {() =>
        account && account.charges.length > 0 ? (
          <AccountView account={account} />
        ) : (
          <Placeholder
            icon="wallet-outline"
            title="Nothing to pay"
            message="When the group bills you, you’re notified and the charge appears here."
          />
        )
      }
    </DetailFrame>
  );
}
