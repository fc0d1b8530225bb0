import { useEffect } from 'react';
import { useClient, useServices } from '@/hooks/client/useServices';
import { useConnection } from '@/stores/connection';
import { endSession, useSessionStore } from '@/stores/session';

/** Signs out at once, also offline. Unsent progress and drafts stay for this account's next sign-in. */
export function useSignOut() {
  const client = useClient();
  return async () => {
    const token = useSessionStore.getState().session?.token;
    if (token) endSession(token, 'person');
    await client.forgetContent();
  };
}

const RETRY_MS = 60_000;

/** Tells the server of each sign-out as soon as it can be reached, whoever is signed in by then. */
export function useRevokeEndedSessions() {
  const { signIn } = useServices();
  const unsignedToken = useSessionStore(({ unrevoked }) => unrevoked[0]);
  const online = useConnection((connection) => connection.online);
  useEffect(() => {
    if (!unsignedToken) return;
    const forget = () =>
      useSessionStore.setState(({ unrevoked }) => ({
        unrevoked: unrevoked.filter((each) => each !== unsignedToken),
      }));
    const revoke = () => void signIn.revoke({ unsignedToken }).then(forget, () => undefined);
    revoke();
    const timer = setInterval(revoke, RETRY_MS);
    return () => clearInterval(timer);
  }, [signIn, unsignedToken, online]);
}
