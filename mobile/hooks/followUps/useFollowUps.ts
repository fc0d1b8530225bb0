import { followUpsApi } from '@pathlamp/domain/followUps';
import { trackingApi } from '@pathlamp/domain/tracking';
import { useWrite } from '../client/useRequests';

const refreshes = [trackingApi.dashboard, trackingApi.members, trackingApi.memberCounts, trackingApi.member];

export const useFollowUp = () => useWrite(followUpsApi.createMany, { refreshes });

export const useDeleteFollowUp = () => useWrite(followUpsApi.delete, { refreshes });
