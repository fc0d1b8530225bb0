import type { Route } from './route';

export const leaderboardRoutes: Route[] = [];
