import { followUpsApi } from '@pathlamp/domain/followUps';
import { readsShowing } from '@/services/client/readsShowing';
import { useWrite } from '../client/useRequests';

const refreshes = readsShowing.followUps;

export const useFollowUp = () => useWrite(followUpsApi.createMany, { refreshes });

export const useDeleteFollowUp = () => useWrite(followUpsApi.delete, { refreshes });
