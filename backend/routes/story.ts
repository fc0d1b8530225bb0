import { storyApi } from '@pathlamp/domain/story';
import { assignToMember, getPlaces, getTimeline } from '../services/story/story';
import { route } from './route';

export const storyRoutes = [
  route(storyApi.timeline, getTimeline),
  route(storyApi.places, getPlaces),
  route(storyApi.assign, assignToMember),
];
