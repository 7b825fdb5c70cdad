import { useNavigation } from '@react-navigation/native';
import type { AttendanceReport, Tally } from '@ripieno/core/contracts/attendance';
import { formatRate, getAttendanceRate, MARK_LABELS } from '@ripieno/core/rules/attendance';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { DataTable, type TableColumn } from '../../components/DataTable';
import type { ReportViewProps } from './reportView';

export type ReportMember = AttendanceReport['members'][number];
type TallyColumn = TableColumn<{ tally: Tally }>;

export const RATE_COLUMN: TallyColumn = {
  title: 'Rate',
  width: 56,
  renderCell: ({ tally }) => formatRate(getAttendanceRate(tally)),
  getSortValue: ({ tally }) => getAttendanceRate(tally),
};

function createCountColumn(title: string, key: keyof Tally): TallyColumn {
  const getCount = ({ tally }: { tally: Tally }): number => tally[key];
  return { title, width: 70, renderCell: getCount, getSortValue: getCount };
}

// A narrow phone shows only the first of these without scrolling.
const MARK_COLUMN_ORDER = ['absent', 'late', 'present', 'excused'] as const;

const TALLY_COLUMNS = [
  RATE_COLUMN,
  ...MARK_COLUMN_ORDER.map((mark) => createCountColumn(MARK_LABELS[mark], mark)),
  createCountColumn('No-show', 'noShow'),
];

interface MemberTableProps extends ReportViewProps {
  /** The columns after the name; by default the member's totals. */
  columns?: TableColumn<ReportMember>[];
}

export function MemberTable({
  report,
  onOpenMember,
  columns = TALLY_COLUMNS,
}: MemberTableProps): ReactNode {
  const getName = ({ displayName }: ReportMember): string => displayName;
  return (
    <DataTable
      label="Attendance by member"
      items={report.members}
      columns={[{ title: 'Member', renderCell: getName, getSortValue: getName }, ...columns]}
      getKey={({ userId }) => userId}
      getSubtitle={({ part, isActive }) => joinDetails(part, !isActive && 'has left')}
      onPressItem={({ userId }) => onOpenMember(userId)}
    />
  );
}

export function EventTable({ report }: ReportViewProps): ReactNode {
  const navigation = useNavigation();
  return (
    <DataTable
      label="Attendance by event"
      items={report.events}
      columns={[
        {
          title: 'Event',
          renderCell: ({ startsAt }) => formatDate(startsAt, 'EEE d MMM yyyy'),
          getSortValue: ({ startsAt }) => Date.parse(startsAt),
        },
        ...TALLY_COLUMNS,
      ]}
      getKey={({ eventId }) => eventId}
      getSubtitle={({ title }) => title}
      onPressItem={({ eventId }) => navigation.navigate('RollCall', { eventId })}
    />
  );
}
