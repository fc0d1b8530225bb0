import { attendanceApi } from '@pathlamp/domain/attendance';
import { listMeetings, markAttendance } from '../services/attendance/attendance';
import { route } from './route';

export const attendanceRoutes = [
  route(attendanceApi.mark, markAttendance),
  route(attendanceApi.recent, listMeetings),
];
