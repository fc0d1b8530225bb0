import { authApi } from '@pathlamp/domain/auth';
import { logIn, register } from '../services/auth';
import { endSession } from '../services/sessions';
import { route } from './route';

export const authRoutes = [
  route(authApi.register, register),
  route(authApi.logIn, logIn),
  route(authApi.logOut, endSession),
];
