import type { ReactNode } from 'react';
import { RoundButton } from '../../../components/RoundButton';
import type { Paging } from '../viewport/usePaging';

interface TurnButtonProps {
  paging: Paging;
  direction: 1 | -1;
  surface: 'backdrop' | 'card';
}

export function TurnButton({ paging, direction, surface }: TurnButtonProps): ReactNode {
  return (
    <RoundButton
      label={direction === 1 ? 'Next page' : 'Previous page'}
      icon={direction === 1 ? 'arrow-forward' : 'arrow-back'}
      surface={surface}
      isDisabled={!paging.canTurn(direction)}
      onPress={() => paging.turnPage(direction)}
    />
  );
}
