import type { Route } from './route';

export const editorRoutes: Route[] = [];
