import type { Route } from './route';

export const moderationRoutes: Route[] = [];
