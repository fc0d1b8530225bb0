import { accountApi } from '@pathlamp/domain/account';
import type { Proof, Provider } from '@pathlamp/domain/auth';
import { usersApi } from '@pathlamp/domain/users';
import { useMutation } from '@tanstack/react-query';
import { eraseFromDevice } from '@/services/account/erase';
import { useChangeMe } from './me';
import { KEEP_ALWAYS, useRead, useWrite } from './requests';
import { useAccount, useServices } from './services';
import { useSignOut } from './signOut';

export function useAccountDetails() {
  return useRead(accountApi.details, {}, { keep: KEEP_ALWAYS, staleTime: 0 });
}

/** The ways in which someone who signed in a while ago shows that it is still them. */
export function useProof(onProven: () => void) {
  const { signIn } = useServices();
  const account = useAccount();
  return {
    sendCode: useMutation({ mutationFn: () => account.call(accountApi.sendProofCode, {}) }),
    prove: useMutation({
      mutationFn: (proof: Proof) => account.call(accountApi.prove, proof).then(onProven),
    }),
    askProvider: useMutation({
      async mutationFn(provider: Provider) {
        const answer = await signIn.askProvider(provider);
        if (answer) await account.call(accountApi.prove, { answer }).then(onProven);
      },
    }),
  };
}

export function useSendEmailCode(onSent?: (email: string) => void) {
  return useWrite(accountApi.sendEmailCode, { onSuccess: (_reply, { email }) => onSent?.(email) });
}

export function useConfirmEmail(onConfirmed: () => void) {
  const changeMe = useChangeMe();
  return useWrite(accountApi.confirmEmail, {
    refreshes: [usersApi.me],
    onSuccess(user) {
      changeMe((me) => ({ ...me, user }));
      onConfirmed();
    },
  });
}

export function useSetPassword(onSuccess: () => void) {
  return useWrite(accountApi.setPassword, { refreshes: [accountApi.details], onSuccess });
}

export function useSignOutOthers(onSuccess: () => void) {
  return useWrite(accountApi.signOutOthers, { refreshes: [accountApi.details], onSuccess });
}

export function useFetchPersonalData() {
  const account = useAccount();
  return async () => JSON.stringify(await account.call(accountApi.data, {}), null, 2);
}

export function useDeleteAccount(onDeleted: () => void) {
  const { userId } = useAccount();
  const signOut = useSignOut();
  return useWrite(accountApi.remove, {
    async onSuccess() {
      onDeleted();
      await Promise.all([signOut(), eraseFromDevice(userId)]);
    },
  });
}
