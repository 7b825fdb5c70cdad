import { endpoints } from '@ripieno/core';
import type {
  AttendanceExportQuery,
  AttendanceGrid,
  AttendanceReport,
  MemberAttendance,
  MissedRehearsals,
  Period,
  Tally,
} from '@ripieno/core/contracts/attendance';
import type { Group } from '@ripieno/core/contracts/groups';
import { shareDownload } from '../api/shareDownload';
import { type Resource, useApiQuery } from '../offline/queries';
import { invalidateTopics } from '../offline/queryClient';

/** Only the open period is stored: it backs the Home tile, and its cache key never changes. */
export function useMemberAttendance(
  groupId: string,
  userId: string | null,
  period: Period,
): Resource<MemberAttendance> {
  return useApiQuery(
    endpoints.getMemberAttendance,
    userId ? { params: { groupId, userId }, query: period } : null,
    { isStored: !period.from && !period.to },
  );
}

export function useAttendanceReport(groupId: string, period: Period): Resource<AttendanceReport> {
  return useApiQuery(endpoints.getAttendanceReport, { params: { groupId }, query: period });
}

/** The tallies of a group's marked events, by event id. A null `groupId` keeps the last result. */
export function useEventTallies(groupId: string | null): Map<string, Tally> | undefined {
  const { data, error } = useApiQuery(
    endpoints.getAttendanceReport,
    groupId ? { params: { groupId }, query: {} } : null,
    { keepsPreviousData: true },
  );
  // Offline, a cached report lacks the marks that are still queued.
  if (!data || error) return undefined;
  return new Map(data.events.map(({ eventId, tally }) => [eventId, tally]));
}

export function useAttendanceGrid(groupId: string, eventIds: string[]): Resource<AttendanceGrid> {
  return useApiQuery(endpoints.getAttendanceGrid, {
    params: { groupId },
    query: { eventId: eventIds },
  });
}

export function useMissedRehearsals(performanceId: string): Resource<MissedRehearsals> {
  return useApiQuery(endpoints.getMissedRehearsals, { params: { performanceId } });
}

export function refetchAttendance(): Promise<void> {
  return invalidateTopics(['attendance']);
}

export function exportAttendance(group: Group, query: AttendanceExportQuery): Promise<void> {
  return shareDownload(
    endpoints.exportAttendance,
    { params: { groupId: group.id }, query },
    `${group.name} attendance (${query.table}).csv`,
  );
}
