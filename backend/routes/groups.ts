import type { Route } from './route';

export const groupRoutes: Route[] = [];
