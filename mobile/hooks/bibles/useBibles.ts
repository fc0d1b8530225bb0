import { biblesApi } from '@pathlamp/domain/bibles';
import { useRead } from '@/hooks/client/useRequests';

export const useBibles = () => useRead(biblesApi.list, {});
