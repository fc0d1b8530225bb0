import { followUpsApi } from '@pathlamp/domain/followUps';
import { deleteFollowUp, followUp, followUpMany } from '../services/followUps/followUps';
import { route } from './route';

export const followUpRoutes = [
  route(followUpsApi.create, followUp),
  route(followUpsApi.createMany, followUpMany),
  route(followUpsApi.delete, deleteFollowUp),
];
