import type { Concert } from '@ripieno/core/contracts/concerts';
import type { Group } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { ResourceGate } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { useConcert } from '../../services/concerts';
import { GroupGate } from '../groups/GroupGate';

export interface ConcertProps {
  concert: Concert;
  group: Group;
}

interface ConcertGateProps {
  performanceId: string;
  title: string;
  requiresManager?: boolean;
  children: (props: ConcertProps) => ReactNode;
}

/** `GroupGate` for a screen that is addressed by a performance. */
export function ConcertGate({
  performanceId,
  children,
  ...gateProps
}: ConcertGateProps): ReactNode {
  return (
    <ResourceGate
      header={<TitleBar title={gateProps.title} />}
      resource={useConcert(performanceId)}
    >
      {(concert) => (
        <GroupGate groupId={concert.groupId} {...gateProps}>
          {(group) => children({ concert, group })}
        </GroupGate>
      )}
    </ResourceGate>
  );
}
