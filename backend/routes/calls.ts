import { callsApi } from '@pathlamp/domain/calls';
import { handCalls, listCallTakers } from '../services/calls/calls';
import { route } from './route';

export const callRoutes = [route(callsApi.takers, listCallTakers), route(callsApi.hand, handCalls)];
