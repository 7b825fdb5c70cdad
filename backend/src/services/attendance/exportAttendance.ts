import {
  type AttendanceExportQuery,
  type AttendanceReport,
  MARKS,
  type Tally,
} from '@ripieno/core/contracts/attendance';
import { getAttendanceRate, MARK_LABELS } from '@ripieno/core/rules/attendance';
import { getWallDate, getWallTime } from '@ripieno/core/rules/wallClock';
import type { Context, Member } from '../../context';
import { createCsvDownload, type CsvCell } from '../../documents/csv';
import type { Download } from '../../media/transfer';
import { getAttendanceGrid, getAttendanceReport } from './report';

const TALLY_HEADINGS = [
  'Rate (%)',
  ...MARKS.map((mark) => MARK_LABELS[mark]),
  'Absent after a yes',
];

function listTallyCells(tally: Tally): CsvCell[] {
  return [getAttendanceRate(tally), ...MARKS.map((mark) => tally[mark]), tally.noShow];
}

function buildEventTable({ events }: AttendanceReport): CsvCell[][] {
  return [
    ['Date', 'Time', 'Event', ...TALLY_HEADINGS],
    ...events
      .toReversed()
      .map(({ startsAt, title, tally }) => [
        getWallDate(startsAt),
        getWallTime(startsAt),
        title,
        ...listTallyCells(tally),
      ]),
  ];
}

/** A member's totals, followed by their mark at each event. */
async function buildMemberTable(
  context: Context,
  groupId: string,
  report: AttendanceReport,
): Promise<CsvCell[][]> {
  const events = report.events.toReversed();
  const eventIds = events.map((event) => event.eventId);
  const { marks } = await getAttendanceGrid(context, groupId, eventIds);
  const labels = new Map(
    marks.map(({ eventId, userId, mark }) => [eventId + userId, MARK_LABELS[mark]]),
  );
  const eventHeadings = events.map(({ startsAt, title }) => `${getWallDate(startsAt)} ${title}`);
  return [
    ['Name', 'Part', 'Membership', ...TALLY_HEADINGS, ...eventHeadings],
    ...report.members.map(({ userId, displayName, part, isActive, tally }) => [
      displayName,
      part,
      isActive ? 'Current' : 'Former',
      ...listTallyCells(tally),
      ...eventIds.map((eventId) => labels.get(eventId + userId) ?? null),
    ]),
  ];
}

export async function exportAttendance(
  context: Context,
  caller: Member,
  { table, ...period }: AttendanceExportQuery,
): Promise<Download> {
  const report = await getAttendanceReport(context, caller, period);
  const rows =
    table === 'events'
      ? buildEventTable(report)
      : await buildMemberTable(context, caller.groupId, report);
  return createCsvDownload(`attendance-${table}.csv`, rows);
}
