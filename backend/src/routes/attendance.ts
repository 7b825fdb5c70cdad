import { endpoints } from '@ripieno/core';
import { exportAttendance } from '../services/attendance/exportAttendance';
import { getMemberAttendance } from '../services/attendance/memberAttendance';
import {
  getAttendanceGrid,
  getAttendanceReport,
  getMissedRehearsals,
} from '../services/attendance/report';
import { getRollCall } from '../services/attendance/rollCall';
import { saveMarks } from '../services/attendance/saveMarks';
import { bindEndpoint, type Route } from './route';

export const attendanceRoutes: Route[] = [
  bindEndpoint(endpoints.getRollCall, ({ context, caller, params }) =>
    getRollCall(context, caller, params.eventId),
  ),
  bindEndpoint(endpoints.saveMarks, ({ context, caller, params, body }) =>
    saveMarks(context, caller, params.eventId, body.marks),
  ),
  bindEndpoint(endpoints.getMemberAttendance, ({ context, caller, params, query }) =>
    getMemberAttendance(context, caller, params.userId, query),
  ),
  bindEndpoint(endpoints.getAttendanceReport, ({ context, caller, query }) =>
    getAttendanceReport(context, caller, query),
  ),
  bindEndpoint(endpoints.getAttendanceGrid, ({ context, caller, query }) =>
    getAttendanceGrid(context, caller.groupId, [query.eventId].flat()),
  ),
  bindEndpoint(endpoints.getMissedRehearsals, ({ context, caller, params }) =>
    getMissedRehearsals(context, caller, params.performanceId),
  ),
  bindEndpoint(endpoints.exportAttendance, ({ context, caller, query }) =>
    exportAttendance(context, caller, query),
  ),
];
