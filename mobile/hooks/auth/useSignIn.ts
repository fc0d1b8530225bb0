import {
  type authApi,
  INVITE_NEEDED,
  MAIL_FAILED,
  type Proof,
  PROOF_NEEDED,
  type Provider,
} from '@pathlamp/domain/auth';
import type { InputOf } from '@pathlamp/domain/endpoint';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '@/hooks/client/useServices';
import { isRefusal, type Refused } from '@/services/api/errors';
import type { NamedAnswer } from '@/services/auth/providerRequest';
import { inviteCodeIn, type Session, setDestination, startSession, waitingLink } from '@/stores/session';

export function needsProof(error: unknown): error is Refused {
  return isRefusal(error, PROOF_NEEDED);
}

export const isMailFailure = (error: unknown) => isRefusal(error, MAIL_FAILED);

export function useAbout() {
  return useQuery({ queryKey: ['about'], queryFn: useServices().signIn.about, staleTime: 60_000 });
}

/** Someone who needed an invite code to make an account goes on to join its church. */
function enter(signedIn: Session, inviteCode: string | undefined) {
  if (inviteCode && !signedIn.user.displayName) setDestination(`/join/${inviteCode}`);
  startSession(signedIn);
}

export function useEmailSignIn(mode: 'logIn' | 'register') {
  const { signIn } = useServices();
  return useMutation({
    mutationFn: async (input: InputOf<typeof authApi.register>) =>
      enter(await signIn[mode](input), input.inviteCode),
  });
}

export function useRecovery() {
  const { signIn } = useServices();
  return {
    sendCode: useMutation({ mutationFn: signIn.sendRecoveryCode }),
    recover: useMutation({ mutationFn: signIn.recover, onSuccess: startSession }),
  };
}

type SocialInput = InputOf<typeof authApi.social> & NamedAnswer;

/** A provider's answer that the server accepts only with a proof or an invite code. */
export interface HeldSignIn {
  input: SocialInput;
  refusal: Refused;
}

export function useSocialSignIn() {
  const { signIn } = useServices();
  const [held, setHeld] = useState<HeldSignIn>();

  async function attempt(input: SocialInput) {
    try {
      enter({ ...(await signIn.social(input)), suggestedName: input.name }, input.inviteCode);
    } catch (refusal) {
      const asksForMore = needsProof(refusal) || isRefusal(refusal, INVITE_NEEDED);
      if (!asksForMore || refusal.code === held?.refusal.code) throw refusal;
      setHeld({ input, refusal });
    }
  }

  const ask = useMutation({
    async mutationFn(provider: Provider) {
      const answer = await signIn.askProvider(provider);
      if (answer) await attempt({ ...answer, inviteCode: inviteCodeIn(waitingLink()) });
    },
  });
  return { ask, held, attempt, cancel: () => setHeld(undefined) };
}

export function useLinking({ input }: HeldSignIn, attempt: (input: SocialInput) => Promise<void>) {
  const { signIn } = useServices();
  return {
    sendCode: useMutation({ mutationFn: () => signIn.sendLinkingCode(input) }),
    prove: useMutation({
      mutationFn: (more: Proof & { inviteCode?: string }) => attempt({ ...input, ...more }),
    }),
  };
}
