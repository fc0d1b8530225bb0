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
import { earlyRoute } from './route';

export const trackingRoutes = [
  earlyRoute(trackingApi.dashboard, getDashboard),
  earlyRoute(trackingApi.activity, getActivity),
  earlyRoute(trackingApi.members, listMembers),
  earlyRoute(trackingApi.memberCounts, countMembers),
  earlyRoute(trackingApi.memberTotal, getMemberTotal),
  earlyRoute(trackingApi.member, getMember),
  earlyRoute(trackingApi.courseInsight, getCourseInsight),
];
