import { attendanceApi } from '@pathlamp/domain/attendance';
import { groupsApi } from '@pathlamp/domain/groups';
import { noticesApi } from '@pathlamp/domain/notices';
import { listGatherings, markAttendance } from '../services/attendance';
import {
  createGroup,
  getGroup,
  listCandidates,
  listGroups,
  putGroupMember,
  removeGroup,
  removeGroupMember,
  renameGroup,
} from '../services/groups';
import { postNotice, removeNotice } from '../services/notices';
import { route } from './route';

export const groupRoutes = [
  route(groupsApi.list, listGroups),
  route(groupsApi.create, createGroup),
  route(groupsApi.get, getGroup),
  route(groupsApi.rename, renameGroup),
  route(groupsApi.remove, removeGroup),
  route(groupsApi.candidates, listCandidates),
  route(groupsApi.putMember, putGroupMember),
  route(groupsApi.removeMember, removeGroupMember),
  route(attendanceApi.mark, markAttendance),
  route(attendanceApi.recent, listGatherings),
  route(noticesApi.post, postNotice),
  route(noticesApi.remove, removeNotice),
];
