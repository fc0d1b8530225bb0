import type { Route } from './route';

export const trackingRoutes: Route[] = [];
