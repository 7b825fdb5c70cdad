import type { AttendanceReport } from '@ripieno/core/contracts/attendance';

/** The props that every view of a managers' report takes. */
export interface ReportViewProps {
  groupId: string;
  report: AttendanceReport;
  onOpenMember: (userId: string) => void;
}
