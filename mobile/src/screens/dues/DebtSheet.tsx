import type { Charge } from '@ripieno/core/contracts/dues';
import type { Group } from '@ripieno/core/contracts/groups';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { Column } from '../../components/Stack';
import { useNow } from '../../hooks/useNow';
import { ChargeRow } from './ChargeRow';
import { describeConfirmation } from './labels';
import { PaymentSheet } from './PaymentSheet';

/** One person's unpaid charges, oldest first. */
export type Debt = [Charge, ...Charge[]];

interface DebtSheetProps {
  group: Group;
  debt: Debt;
  onOpenCharge: (charge: Charge) => void;
  onClose: () => void;
}

export function DebtSheet({ group, debt, onOpenCharge, onClose }: DebtSheetProps): ReactNode {
  const now = useNow();
  const [isPaying, setPaying] = useState(false);
  if (isPaying) {
    return (
      <PaymentSheet
        group={group}
        charges={debt}
        onClose={() => setPaying(false)}
        onConfirmed={onClose}
      />
    );
  }
  return (
    <Sheet
      title={debt[0].displayName}
      onClose={onClose}
      footer={<Button label={describeConfirmation(debt)} onPress={() => setPaying(true)} />}
    >
      <Column gap="none">
        {debt.map((charge) => (
          <ChargeRow
            key={charge.id}
            charge={charge}
            now={now}
            onPress={() => onOpenCharge(charge)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
