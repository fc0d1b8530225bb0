import { trackingApi } from '@pathlamp/domain/tracking';
import { listMembers } from '../services/tracking/memberList';
import {
  countMembers,
  getActivity,
  getCourseInsight,
  getDashboard,
  getMember,
  getMemberTotal,
} from '../services/tracking/tracking';
import { route } from './route';

export const trackingRoutes = [
  route(trackingApi.dashboard, getDashboard),
  route(trackingApi.activity, getActivity),
  route(trackingApi.members, listMembers),
  route(trackingApi.memberCounts, countMembers),
  route(trackingApi.memberTotal, getMemberTotal),
  route(trackingApi.member, getMember),
  route(trackingApi.courseInsight, getCourseInsight),
];
