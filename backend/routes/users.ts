import { usersApi } from '@pathlamp/domain/users';
import { getMe, updateMe } from '../services/users';
import { route } from './route';

export const userRoutes = [route(usersApi.me, getMe), route(usersApi.update, updateMe)];
