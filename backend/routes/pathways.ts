import type { Route } from './route';

export const pathwayRoutes: Route[] = [];
