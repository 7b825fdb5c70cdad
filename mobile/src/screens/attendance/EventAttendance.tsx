import type { GroupEvent } from '@ripieno/core/contracts/events';
import { isRsvpLocked } from '@ripieno/core/rules/locks';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { useNow } from '../../hooks/useNow';
import { useRollCall } from '../../services/rollCall';
import { RollCallSummary } from './RollCallSummary';

/** The state of an event's roll call, which only managers may read. */
export function EventAttendance({ event }: { event: GroupEvent }): ReactNode {
  const hasStarted = isRsvpLocked(event.startsAt, useNow());
  const rollCall = useRollCall(event.id).data;
  if (!rollCall) return null;
  if ([...rollCall.marks.values()].some(Boolean)) return <RollCallSummary rollCall={rollCall} />;
  return (
    hasStarted && (
      <Banner tone="warning" icon="alert-circle-outline" message="Attendance not taken" />
    )
  );
}
