import { timeZonesApi } from '@pathlamp/domain/timeZones';
import { listTimeZones } from '../services/timeZones/timeZones';
import { route } from './route';

export const timeZoneRoutes = [route(timeZonesApi.list, listTimeZones)];
