import { type Period, periodSchema } from '@ripieno/core/contracts/attendance';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { useMemberAttendance } from '../../services/attendance';
import { useUserId } from '../../stores/session';
import { MemberRecord } from './MemberRecord';
import { describePeriod } from './PeriodPicker';

export type MemberAttendanceParams = { groupId: string; userId: string } & Period;

export function MemberAttendanceScreen({
  groupId,
  userId,
  from,
  to,
}: MemberAttendanceParams): ReactNode {
  // The dates can come from an edited URL.
  const period = periodSchema.safeParse({ from, to }).data ?? {};
  const resource = useMemberAttendance(groupId, userId, period);
  const isOwn = userId === useUserId();
  const header = (
    <TitleBar
      title={resource.data?.displayName ?? 'Member'}
      subtitle={joinDetails('Attendance', describePeriod(period))}
    />
  );
  return (
    <DetailFrame header={header} resource={resource} isWide>
      {(attendance) => <MemberRecord attendance={attendance} isOwn={isOwn} />}
    </DetailFrame>
  );
}
