import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { Group } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { ResourceGate } from '../../../components/frames/DetailFrame';
import { TitleBar } from '../../../components/frames/TitleBar';
import { useEventReplies } from '../../../services/replies';
import { EventGate } from '../EventGate';
import { type EventFormValues, toFormValues } from './eventForm';

interface EventValuesGateProps {
  eventId: string;
  title: string;
  children: (values: EventFormValues, event: GroupEvent, group: Group) => ReactNode;
}

/** Loads an event as form values. The people called come from its replies, which managers can read. */
export function EventValuesGate({ eventId, title, children }: EventValuesGateProps): ReactNode {
  const replies = useEventReplies(eventId);
  const calledIds = replies.data?.parts.flatMap(({ members }) =>
    members.map(({ userId }) => userId),
  );
  return (
    <EventGate eventId={eventId} title={title} requiresManager>
      {(event, group) => (
        <ResourceGate
          header={<TitleBar title={title} />}
          resource={{ ...replies, data: event.audience === 'people' ? calledIds : [] }}
        >
          {(userIds) => children(toFormValues(event, userIds), event, group)}
        </ResourceGate>
      )}
    </EventGate>
  );
}
