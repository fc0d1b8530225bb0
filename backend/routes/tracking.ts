import { followUpsApi } from '@pathlamp/domain/followUps';
import { trackingApi } from '@pathlamp/domain/tracking';
import { deleteFollowUp, followUp, followUpMany } from '../services/followUps';
import {
  countMembers,
  getActivity,
  getCourseInsight,
  getDashboard,
  getMember,
  listMembers,
} from '../services/tracking';
import { route } from './route';

export const trackingRoutes = [
  route(trackingApi.dashboard, getDashboard),
  route(trackingApi.activity, getActivity),
  route(trackingApi.members, listMembers),
  route(trackingApi.memberCounts, countMembers),
  route(trackingApi.member, getMember),
  route(trackingApi.courseInsight, getCourseInsight),
  route(followUpsApi.create, followUp),
  route(followUpsApi.createMany, followUpMany),
  route(followUpsApi.delete, deleteFollowUp),
];
