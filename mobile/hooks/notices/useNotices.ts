import { homeApi } from '@pathlamp/domain/home';
import { noticesApi } from '@pathlamp/domain/notices';
import { useWrite } from '../client/useRequests';

export const usePostNotice = (onSaved: () => void) =>
  useWrite(noticesApi.post, { refreshes: [homeApi.get], onSuccess: () => onSaved() });

export const useRemoveNotice = (onSaved: () => void) =>
  useWrite(noticesApi.remove, { refreshes: [homeApi.get], onSuccess: () => onSaved() });
