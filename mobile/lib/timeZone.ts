import { timeZone } from '@pathlamp/domain/timeZones';
import { getCalendars } from 'expo-localization';

/** Nothing if the device goes by a bare offset. */
export const deviceTimeZone = () => timeZone.safeParse(getCalendars()[0].timeZone).data;

/** America/New_York as New York. */
export const placeOf = (zone: string) => zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
