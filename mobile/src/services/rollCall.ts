import { endpoints } from '@ripieno/core';
import {
  type Mark,
  type MarkEdit,
  MARKS,
  MAX_MARKS_PER_WRITE,
  type RollCall,
  type RollCallMember,
} from '@ripieno/core/contracts/attendance';
import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { Group } from '@ripieno/core/contracts/groups';
import { MARK_LABELS, selectLatestMarks } from '@ripieno/core/rules/attendance';
import { splitIntoChunks } from '@ripieno/core/rules/collections';
import { isAttendanceLocked } from '@ripieno/core/rules/locks';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { useMemo } from 'react';
import { getServerNow } from '../api/serverClock';
import { createEditStamp } from '../offline/editStamps';
import { type Resource, useApiQuery } from '../offline/queries';
import {
  invalidateResponses,
  removeUnusedResponses,
  updateCachedResponses,
} from '../offline/queryClient';
import { usePendingInputs } from '../offline/queueStore';
import { enqueueWrite, type WriteHandler } from '../offline/writeQueue';

export interface RollCallState {
  members: RollCallMember[];
  /** By user id, with the unsent edits applied. */
  marks: Map<string, Mark | null>;
  unsentMarkCount: number;
}

export interface MarkChange {
  member: RollCallMember;
  mark: Mark | null;
}

export function canTakeAttendance(event: GroupEvent, group: Group, now: Date): boolean {
  return group.role === 'manager' && !event.isCancelled && !isAttendanceLocked(event.endsAt, now);
}

/** The server's copy, which stays on the device for use with no signal. */
export function useStoredRollCall(eventId: string): Resource<RollCall> {
  return useApiQuery(endpoints.getRollCall, { params: { eventId } }, { isStored: true });
}

export function useRollCall(eventId: string): Resource<RollCallState> {
  const rollCall = useStoredRollCall(eventId);
  const pendingInputs = usePendingInputs(endpoints.saveMarks);
  const data = useMemo(() => {
    if (!rollCall.data) return undefined;
    const pendingEdits = pendingInputs
      .filter(({ params }) => params.eventId === eventId)
      .flatMap(({ body }) => body.marks);
    const edits = [...rollCall.data.marks, ...pendingEdits];
    return {
      members: rollCall.data.members,
      marks: new Map(edits.map(({ userId, mark }) => [userId, mark])),
      unsentMarkCount: new Set(pendingEdits.map((edit) => edit.userId)).size,
    };
  }, [rollCall.data, pendingInputs, eventId]);
  return { ...rollCall, data };
}

/** Names everyone, so that a refused roll call can be read back from the "Not saved" list. */
function describeChanges(event: GroupEvent, changes: MarkChange[]): string {
  const lines = [...MARKS, null].flatMap((mark) => {
    const names = changes
      .filter((change) => change.mark === mark)
      .map(({ member }) => member.displayName);
    return names.length > 0
      ? [`${mark ? MARK_LABELS[mark] : 'Unmarked'}: ${names.join(', ')}`]
      : [];
  });
  return [`Attendance for ${event.title}, ${formatDate(event.startsAt)}`, ...lines].join('\n');
}

export function saveMarks(event: GroupEvent, changes: MarkChange[]): void {
  for (const chunk of splitIntoChunks(changes, MAX_MARKS_PER_WRITE)) {
    const marks = chunk.map(({ member, mark }) => ({
      userId: member.userId,
      mark,
      ...createEditStamp(),
    }));
    enqueueWrite(
      endpoints.saveMarks,
      { params: { eventId: event.id }, body: { marks } },
      describeChanges(event, chunk),
    );
  }
}

export function mergeCachedMarks(eventId: string, marks: MarkEdit[]): void {
  updateCachedResponses(endpoints.getRollCall, { eventId }, (rollCall) => ({
    ...rollCall,
    marks: selectLatestMarks([...rollCall.marks, ...marks]),
  }));
}

export function refetchRollCall(eventId: string): Promise<void> {
  return invalidateResponses(endpoints.getRollCall, { eventId });
}

/** Without this, a manager's device would keep a roll call for every event of the past year. */
export function removeLockedRollCalls(): void {
  removeUnusedResponses(endpoints.getRollCall, ({ endsAt }) =>
    isAttendanceLocked(endsAt, getServerNow()),
  );
}

export const marksWriteHandler: WriteHandler<typeof endpoints.saveMarks> = {
  endpoint: endpoints.saveMarks,
  applyResult: ({ params }, { marks }) => mergeCachedMarks(params.eventId, marks),
  getPartialRefusal: ({ refusal }) => refusal,
};
