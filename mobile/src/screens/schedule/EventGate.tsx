import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { Group } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { ResourceGate } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { useEvent } from '../../services/events';
import { GroupGate } from '../groups/GroupGate';

export interface EventProps {
  event: GroupEvent;
  group: Group;
}

interface EventGateProps {
  eventId: string;
  title: string;
  requiresManager?: boolean;
  children: (event: GroupEvent, group: Group) => ReactNode;
}

/** `GroupGate` for a screen that is addressed by an event. */
export function EventGate({ eventId, children, ...gateProps }: EventGateProps): ReactNode {
  return (
    <ResourceGate header={<TitleBar title={gateProps.title} />} resource={useEvent(eventId)}>
      {(event) => (
        <GroupGate groupId={event.groupId} {...gateProps}>
          {(group) => children(event, group)}
        </GroupGate>
      )}
    </ResourceGate>
  );
}
