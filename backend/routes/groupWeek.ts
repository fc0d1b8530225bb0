import { groupWeekApi } from '@pathlamp/domain/groupWeek';
import {
  getGroupLesson,
  getGroupWeek,
  listGroupHealth,
  listOwnGroups,
  saveMeetingTime,
} from '../services/groupWeek/groupWeek';
import { earlyRoute, route } from './route';

export const groupWeekRoutes = [
  route(groupWeekApi.get, getGroupWeek),
  route(groupWeekApi.lesson, getGroupLesson),
  route(groupWeekApi.saveTime, saveMeetingTime),
  route(groupWeekApi.mine, listOwnGroups),
  earlyRoute(groupWeekApi.health, listGroupHealth),
];
