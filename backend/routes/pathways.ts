import { assignmentsApi } from '@pathlamp/domain/assignments';
import { pathwaysApi } from '@pathlamp/domain/pathways';
import { getAssignment, saveAssignment } from '../services/assignments';
import { getOverview, listPeople, tickStep } from '../services/pathwayPeople';
import { createPathway, listPathways, removePathway, updatePathway } from '../services/pathways';
import { route } from './route';

export const pathwayRoutes = [
  route(pathwaysApi.list, listPathways),
  route(pathwaysApi.create, createPathway),
  route(pathwaysApi.get, getOverview),
  route(pathwaysApi.update, updatePathway),
  route(pathwaysApi.remove, removePathway),
  route(pathwaysApi.people, listPeople),
  route(pathwaysApi.tick, tickStep),
  route(assignmentsApi.get, getAssignment),
  route(assignmentsApi.save, saveAssignment),
];
