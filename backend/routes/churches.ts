import { churchesApi } from '@pathlamp/domain/churches';
import { createChurch, regenerateInviteCode } from '../services/churches';
import { joinChurch } from '../services/joining';
import { changeRole, removeMember } from '../services/memberships';
import { route } from './route';

export const churchRoutes = [
  route(churchesApi.create, createChurch),
  route(churchesApi.join, joinChurch),
  route(churchesApi.regenerateCode, regenerateInviteCode),
  route(churchesApi.changeRole, changeRole),
  route(churchesApi.removeMember, removeMember),
];
