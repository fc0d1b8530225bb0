import { leaderboardApi } from '@pathlamp/domain/leaderboard';
import { getBoard } from '../services/leaderboard/leaderboard';
import { route } from './route';

export const leaderboardRoutes = [route(leaderboardApi.get, getBoard)];
