import { groupsApi } from '@pathlamp/domain/groups';
import {
  addGroupMembers,
  createGroup,
  getGroup,
  listCandidates,
  listGroups,
  putGroupMember,
  removeGroup,
  removeGroupMember,
  renameGroup,
} from '../services/groups/groups';
import { earlyRoute, route } from './route';

export const groupRoutes = [
  earlyRoute(groupsApi.list, listGroups),
  route(groupsApi.create, createGroup),
  route(groupsApi.get, getGroup),
  route(groupsApi.rename, renameGroup),
  route(groupsApi.remove, removeGroup),
  route(groupsApi.candidates, listCandidates),
  route(groupsApi.addMembers, addGroupMembers),
  route(groupsApi.putMember, putGroupMember),
  route(groupsApi.removeMember, removeGroupMember),
];
