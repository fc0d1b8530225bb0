import { accountApi } from '@pathlamp/domain/accounts';
import { usersApi } from '@pathlamp/domain/accounts/user';
import type { Proof, Provider } from '@pathlamp/domain/auth';
import type { InputOf } from '@pathlamp/domain/endpoint';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { isMailFailure } from '@/hooks/auth/useSignIn';
import { KEEP_ALWAYS, useRead, useWrite } from '@/hooks/client/useRequests';
import { useClient, useServices } from '@/hooks/client/useServices';
import { isRefusal, Unreachable } from '@/services/api/errors';
import { refresh } from '@/services/client/queries';
import { eraseFromDevice } from '@/services/device/erase';
import { endSession, useSessionStore } from '@/stores/session';
import { useChangeMe } from './useMe';

export function useAccountDetails() {
  return useRead(accountApi.details, {}, { keep: KEEP_ALWAYS, staleTime: 0 });
}

/** The ways in which someone who signed in a while ago shows that it is still them. */
export function useProof(onProven: () => void) {
  const { signIn } = useServices();
  const client = useClient();
  const unansweredCode = useRef<string>(undefined);

  async function prove(proof: Proof) {
    try {
      await client.call(accountApi.prove, proof);
    } catch (error) {
      if (error instanceof Unreachable) unansweredCode.current = proof.code;
      // A try whose reply was lost may have used the code up. If it didn't, the write asks for a proof again.
      if (!isRefusal(error, 'wrong_code') || unansweredCode.current !== proof.code) throw error;
    }
    onProven();
  }

  return {
    sendCode: useMutation({ mutationFn: () => client.call(accountApi.sendProofCode, {}) }),
    prove: useMutation({ mutationFn: prove }),
    askProvider: useMutation({
      async mutationFn(provider: Provider) {
        const answer = await signIn.askProvider(provider);
        if (answer) await client.call(accountApi.prove, { answer }).then(onProven);
      },
    }),
  };
}

/** A code is also awaited when its mail has been held up. */
export function useSendEmailCode(onAwaited?: (email: string) => void) {
  const { call, queryClient } = useClient();
  return useMutation({
    mutationFn: (input: { email: string }) => call(accountApi.sendEmailCode, input),
    async onSettled(_reply, error, { email }) {
      if (error && !isMailFailure(error)) return;
      await refresh(queryClient, [accountApi.details]);
      onAwaited?.(email);
    },
  });
}

export function useConfirmEmail(onConfirmed: () => void) {
  const { call, queryClient } = useClient();
  const changeMe = useChangeMe();
  return useMutation({
    mutationFn: (input: InputOf<typeof accountApi.confirmEmail>) =>
      call(accountApi.confirmEmail, input).catch(async (error: Error) => {
        // The code may have been used up by a try whose reply was lost.
        const { user } = await call(usersApi.me, {});
        if (user.emailVerified && user.email === input.email) return user;
        throw error;
      }),
    onSuccess(user) {
      changeMe((me) => ({ ...me, user }));
      onConfirmed();
      void refresh(queryClient, [usersApi.me, accountApi.details]);
    },
  });
}

export function useUnlinkProvider(onSuccess: () => void) {
  return useWrite(accountApi.unlinkProvider, { refreshes: [accountApi.details], onSuccess });
}

export function useSetPassword(onSuccess: () => void) {
  return useWrite(accountApi.setPassword, { refreshes: [accountApi.details], onSuccess });
}

export function useSignOutOthers(onSuccess: () => void) {
  return useWrite(accountApi.signOutOthers, { refreshes: [accountApi.details], onSuccess });
}

export function useFetchPersonalData() {
  const client = useClient();
  return async () => JSON.stringify(await client.call(accountApi.data, {}), null, 2);
}

export function useDeleteAccount() {
  const { call, userId, forgetContent } = useClient();
  const token = useSessionStore(({ session }) => session?.token ?? '');
  return useMutation({
    mutationFn: () => call(accountApi.remove, {}),
    // If only the reply was lost, this or any later request is told that the account is gone.
    retry: (failures, error) => error instanceof Unreachable && failures < 1,
    async onSuccess() {
      endSession(token, 'deletion');
      await Promise.all([forgetContent(), eraseFromDevice(userId)]);
    },
  });
}
