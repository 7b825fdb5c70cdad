import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import { formatRate } from '@ripieno/core/rules/attendance';
import type { ReactNode } from 'react';
import { StatTile } from '../../components/StatTile';
import { useMemberAttendance } from '../../services/attendance';
import { useUserId } from '../../stores/session';

export function AttendanceTile({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const attendance = useMemberAttendance(group.id, useUserId(), {}).data;
  return (
    <StatTile
      icon="stats-chart"
      tone="woodwind"
      value={formatRate(attendance?.rate ?? null)}
      label="Attendance"
      onPress={() => navigation.navigate('AttendanceStats', { groupId: group.id })}
    />
  );
}
