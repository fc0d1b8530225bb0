import { churchesApi } from '@pathlamp/domain/churches';
import { createChurch, getChurch, regenerateInviteCode, updateChurch } from '../services/churches/churches';
import { joinChurch, previewInvite } from '../services/churches/joining';
import {
  changeRole,
  getContactSharing,
  letBackIn,
  listRemovedMembers,
  removeMember,
  shareContact,
} from '../services/churches/memberships';
import { route } from './route';

export const churchRoutes = [
  route(churchesApi.create, createChurch),
  route(churchesApi.get, getChurch),
  route(churchesApi.update, updateChurch),
  route(churchesApi.previewInvite, previewInvite),
  route(churchesApi.join, joinChurch),
  route(churchesApi.regenerateCode, regenerateInviteCode),
  route(churchesApi.changeRole, changeRole),
  route(churchesApi.removeMember, removeMember),
  route(churchesApi.removedMembers, listRemovedMembers),
  route(churchesApi.letBackIn, letBackIn),
  route(churchesApi.contactSharing, getContactSharing),
  route(churchesApi.shareContact, shareContact),
];
