import { attendanceApi } from '@pathlamp/domain/attendance';
import { markAttendance, undoAttendance } from '../services/attendance/attendance';
import { changeAttendance } from '../services/attendance/changes';
import { getSheet, listMeetings, listRoll } from '../services/attendance/sheet';
import { route } from './route';

export const attendanceRoutes = [
  route(attendanceApi.mark, markAttendance),
  route(attendanceApi.remove, undoAttendance),
  route(attendanceApi.untick, undoAttendance),
  route(attendanceApi.change, changeAttendance),
  route(attendanceApi.recent, listMeetings),
  route(attendanceApi.sheet, getSheet),
  route(attendanceApi.roll, listRoll),
];
