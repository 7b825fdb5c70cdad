import type { ScreenTable } from '../../navigation/screenTable';
import { AttendanceStatsScreen } from './AttendanceStatsScreen';
import { type MemberAttendanceParams, MemberAttendanceScreen } from './MemberAttendanceScreen';
import { RollCallScreen } from './RollCallScreen';

export type AttendanceRoutes = {
  RollCall: { eventId: string };
  AttendanceStats: { groupId: string };
  MemberAttendance: MemberAttendanceParams;
};

export const attendanceScreens: ScreenTable<AttendanceRoutes> = {
  RollCall: {
    path: 'events/:eventId/attendance',
    title: 'Take attendance',
    component: RollCallScreen,
  },
  AttendanceStats: {
    path: 'groups/:groupId/attendance',
    title: 'Attendance',
    component: AttendanceStatsScreen,
  },
  MemberAttendance: {
    path: 'groups/:groupId/attendance/:userId',
    title: 'Attendance',
    component: MemberAttendanceScreen,
  },
};
