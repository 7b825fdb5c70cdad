import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { Group } from '@ripieno/core/contracts/groups';
import { ATTENDANCE_EDIT_DAYS } from '@ripieno/core/rules/locks';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { formatDate, getWallDate } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useCallback, useState } from 'react';
import { SearchField } from '../../components/fields/SearchField';
import { ResourceGate } from '../../components/frames/DetailFrame';
import { ScreenFrame } from '../../components/frames/ScreenFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { IconText } from '../../components/IconText';
import { RoundButton } from '../../components/RoundButton';
import { useGroupToday } from '../../hooks/useGroupToday';
import { useNow } from '../../hooks/useNow';
import {
  canTakeAttendance,
  type MarkChange,
  saveMarks,
  useRollCall,
} from '../../services/rollCall';
import { EventGate } from '../schedule/EventGate';
import { RollCallActions } from './RollCallActions';
import { RollCallList } from './RollCallList';
import { RollCallSummary } from './RollCallSummary';

function describeOfflineState(unsentMarkCount: number): string {
  return unsentMarkCount === 0
    ? 'Offline. Marks will be saved on this device.'
    : `Offline. ${formatCount(unsentMarkCount, 'mark')} saved on this device.`;
}

function describeLock({ isCancelled }: GroupEvent): string {
  return isCancelled
    ? 'This event is cancelled, so its marks don’t count.'
    : `Attendance closed ${ATTENDANCE_EDIT_DAYS} days after this event.`;
}

function EventRollCall({ event, group }: { event: GroupEvent; group: Group }): ReactNode {
  const resource = useRollCall(event.id);
  const isEditable = canTakeAttendance(event, group, useNow());
  const isOnLaterDay = getWallDate(event.startsAt) > useGroupToday(group);
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  const saveChange = useCallback((change: MarkChange) => saveMarks(event, [change]), [event]);

  const header = (
    <>
      <TitleBar
        title={isEditable ? 'Take attendance' : 'Attendance'}
        subtitle={joinDetails(formatDate(event.startsAt), event.title)}
      >
        <RoundButton
          icon={isSearching ? 'close' : 'search'}
          label={isSearching ? 'Close search' : 'Search'}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      </TitleBar>
      {isSearching && (
        <SearchField label="Name or part" value={query} onChange={setQuery} autoFocus />
      )}
    </>
  );

  return (
    <ResourceGate header={header} resource={resource}>
      {(rollCall) => {
        // The summary and the bulk actions concern everyone, so a search hides them.
        const showsEveryone = !isSearching && rollCall.members.length > 0;
        const summary = (
          <RollCallSummary rollCall={rollCall}>
            {!isEditable && <IconText icon="lock-closed-outline" text={describeLock(event)} />}
            {isEditable && isOnLaterDay && (
              <IconText
                icon="calendar-outline"
                text={`Not counted until ${formatDate(event.startsAt)}.`}
              />
            )}
          </RollCallSummary>
        );
        return (
          <ScreenFrame
            header={header}
            offlineMessage={isEditable ? describeOfflineState(rollCall.unsentMarkCount) : undefined}
            footer={
              isEditable && showsEveryone && <RollCallActions event={event} rollCall={rollCall} />
            }
          >
            <RollCallList
              rollCall={rollCall}
              parts={group.parts}
              query={query ?? ''}
              isEditable={isEditable}
              intro={showsEveryone && summary}
              onChange={saveChange}
            />
          </ScreenFrame>
        );
      }}
    </ResourceGate>
  );
}

export function RollCallScreen({ eventId }: { eventId: string }): ReactNode {
  return (
    <EventGate eventId={eventId} title="Take attendance" requiresManager>
      {(event, group) => <EventRollCall event={event} group={group} />}
    </EventGate>
  );
}
