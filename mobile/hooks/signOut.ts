import { exportCache } from '@/services/exports/cache';
import { endSession, useSessionStore } from '@/stores/session';
import { useAccount, useServices } from './services';

/** Signs out at once, also offline. Unsent progress and drafts stay for this account's next sign-in. */
export function useSignOut() {
  const { signIn } = useServices();
  const account = useAccount();
  return async () => {
    const token = useSessionStore.getState().session?.token;
    if (token) endSession(token, 'person');
    await Promise.allSettled([
      account.forgetContent(),
      Promise.resolve().then(exportCache.clear),
      ...(token ? [signIn.logOut(token)] : []),
    ]);
  };
}
