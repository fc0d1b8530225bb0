import { pathwaysApi } from '@pathlamp/domain/pathways';
import { getOverview, listPeople, tickStep } from '../services/pathways/pathwayPeople';
import { createPathway, listPathways, removePathway, updatePathway } from '../services/pathways/pathways';
import { earlyRoute, route } from './route';

export const pathwayRoutes = [
  route(pathwaysApi.list, listPathways),
  route(pathwaysApi.create, createPathway),
  earlyRoute(pathwaysApi.get, getOverview),
  route(pathwaysApi.update, updatePathway),
  route(pathwaysApi.remove, removePathway),
  route(pathwaysApi.people, listPeople),
  route(pathwaysApi.tick, tickStep),
];
