import { type Proof, PROOF_NEEDED, type Provider, type ProviderAnswer } from '@pathlamp/domain/auth';
import { useMutation, useQuery } from '@tanstack/react-query';
import { isRefusal, type Refused } from '@/services/errors';
import { startSession } from '@/stores/session';
import { useServices } from './services';

export function needsProof(error: unknown): error is Refused {
  return isRefusal(error, PROOF_NEEDED);
}

export function useAbout() {
  return useQuery({ queryKey: ['about'], queryFn: useServices().signIn.about, staleTime: 60_000 });
}

export function useEmailSignIn(mode: 'logIn' | 'register') {
  return useMutation({ mutationFn: useServices().signIn[mode], onSuccess: startSession });
}

export function useRecovery() {
  const { signIn } = useServices();
  return {
    sendCode: useMutation({ mutationFn: signIn.sendRecoveryCode }),
    recover: useMutation({ mutationFn: signIn.recover, onSuccess: startSession }),
  };
}

/** A provider's answer that the server accepts only with a proof, and its words for why. */
export interface Unproven {
  answer: ProviderAnswer;
  message: string;
}

export function useSocialSignIn() {
  const { signIn } = useServices();
  return useMutation({
    async mutationFn(provider: Provider): Promise<Unproven | null> {
      const answer = await signIn.askProvider(provider);
      if (!answer) return null;
      try {
        startSession(await signIn.social(answer));
        return null;
      } catch (error) {
        if (needsProof(error)) return { answer, message: error.message };
        throw error;
      }
    },
  });
}

export function useLinking(answer: ProviderAnswer) {
  const { signIn } = useServices();
  return {
    sendCode: useMutation({ mutationFn: () => signIn.sendLinkingCode(answer) }),
    prove: useMutation({
      mutationFn: (proof: Proof) => signIn.social({ ...answer, ...proof }).then(startSession),
    }),
  };
}
