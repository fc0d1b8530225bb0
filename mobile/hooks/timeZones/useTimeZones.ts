import { timeZonesApi } from '@pathlamp/domain/timeZones';
import { useRead } from '@/hooks/client/useRequests';

export const useTimeZones = () => useRead(timeZonesApi.list, {}, { staleTime: Infinity });
