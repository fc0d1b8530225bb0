import { churchesApi } from '@pathlamp/domain/churches';
import { usersApi } from '@pathlamp/domain/users';
import { refresh } from '@/services/account/queries';
import { useSelectChurch } from './me';
import { useWrite } from './requests';
import { useAccount } from './services';

/** A new membership can change any screen. */
function useEnterChurch() {
  const { queryClient } = useAccount();
  const selectChurch = useSelectChurch();
  return async (churchId: string) => {
    selectChurch(churchId);
    await queryClient.invalidateQueries({ refetchType: 'none' });
    await refresh(queryClient, [usersApi.me]);
  };
}

export function useJoinChurch() {
  const enter = useEnterChurch();
  return useWrite(churchesApi.join, { onSuccess: ({ churchId }) => enter(churchId) });
}

export function useCreateChurch() {
  const enter = useEnterChurch();
  return useWrite(churchesApi.create, { onSuccess: ({ id }) => enter(id) });
}
