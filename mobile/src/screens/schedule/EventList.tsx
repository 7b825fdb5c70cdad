import type { Tally } from '@ripieno/core/contracts/attendance';
import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { Group } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import type { ButtonAction } from '../../components/Button';
import { ResourceList } from '../../components/frames/ListFrame';
import { SectionHeading } from '../../components/SectionHeading';
import type { PlaceholderProps } from '../../components/states/Placeholder';
import { useClashes, type useEvents } from '../../services/events';
import { useMyGroups } from '../../services/groups';
import { ScheduleCard } from './ScheduleCard';

export interface ScheduleViewProps {
  activeGroup: Group;
  /** The group whose events are listed; null for all of the user's groups. */
  groupId: string | null;
  /** Switches between the active group and all of the user's groups. */
  scopeAction: ButtonAction | undefined;
}

interface EventListProps extends ScheduleViewProps {
  events: ReturnType<typeof useEvents>;
  /** Consecutive events with the same heading form a section. */
  getHeading: (event: GroupEvent) => string;
  /** The marks to summarize on an event's card. */
  getTally?: (event: GroupEvent) => Tally | undefined;
  /** The heading of an empty list, which still offers `scopeAction`. */
  emptyHeading: string;
  empty: PlaceholderProps;
  intro: ReactNode;
}

export function EventList({
  groupId,
  scopeAction,
  events,
  getHeading,
  getTally,
  emptyHeading,
  empty,
  intro,
}: EventListProps): ReactNode {
  const groups = useMyGroups().data;
  const clashes = useClashes();
  const firstEvent = events.data?.[0];

  function renderEvent(event: GroupEvent, index: number): ReactNode {
    const group = groups?.find(({ id }) => id === event.groupId);
    const heading = getHeading(event);
    const startsSection = heading !== getHeading(events.data?.[index - 1] ?? event);
    return (
      <>
        {startsSection && <SectionHeading title={heading} />}
        {group && (
          <ScheduleCard
            event={event}
            group={group}
            showsGroupName={groupId === null}
            clashes={clashes.get(event.id)}
            tally={getTally?.(event)}
          />
        )}
      </>
    );
  }

  return (
    <ResourceList
      resource={events}
      getKey={(event) => event.id}
      renderItem={renderEvent}
      empty={empty}
      intro={
        <>
          {intro}
          <SectionHeading
            title={firstEvent ? getHeading(firstEvent) : emptyHeading}
            action={scopeAction}
          />
        </>
      }
    />
  );
}
