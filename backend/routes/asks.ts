import { asksApi } from '@pathlamp/domain/asks';
import { askLeaders, closeAsk, getMyLeaders, listMemberAsks } from '../services/asks/asks';
import { route } from './route';

export const askRoutes = [
  route(asksApi.myLeaders, getMyLeaders),
  route(asksApi.send, askLeaders),
  route(asksApi.ofMember, listMemberAsks),
  route(asksApi.close, closeAsk),
];
