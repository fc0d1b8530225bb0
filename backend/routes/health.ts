import { healthApi } from '@pathlamp/domain/health';
import { selectHealth } from '../queries/health/health';
import { route } from './route';

export const healthRoutes = [route(healthApi.check, ({ db }) => selectHealth(db))];
