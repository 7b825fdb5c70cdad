import type { ReactNode } from 'react';
import { RoundButton } from '../../../components/RoundButton';
import type { Paging } from '../viewport/usePaging';

interface TurnButtonProps {
  paging: Paging;
  direction: 1 | -1;
}

export function TurnButton({ paging, direction }: TurnButtonProps): ReactNode {
  return (
    <RoundButton
      label={direction === 1 ? 'Next page' : 'Previous page'}
      icon={direction === 1 ? 'arrow-forward' : 'arrow-back'}
      surface="card"
      isDisabled={!paging.canTurn(direction)}
      onPress={() => paging.turnPage(direction)}
    />
  );
}
