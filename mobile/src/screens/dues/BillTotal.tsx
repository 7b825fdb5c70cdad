import { formatMoney } from '@ripieno/core/rules/money';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { HeroFigure } from '../../components/HeroFigure';

interface BillTotalProps {
  amountMinor: number;
  currency: string;
  memberCount: number;
}

export function BillTotal({ amountMinor, currency, memberCount }: BillTotalProps): ReactNode {
  return (
    <HeroFigure
      label="Total"
      value={formatMoney(amountMinor * memberCount, currency)}
      detail={`${formatCount(memberCount, 'member')} × ${formatMoney(amountMinor, currency)}`}
    />
  );
}
