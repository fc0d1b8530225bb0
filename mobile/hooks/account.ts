import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type Account, openAccount } from '@/services/account';
import { eraseFromDevice } from '@/services/account/erase';
import { openShelf } from '@/services/deviceStore';
import { openDeviceFiles } from '@/services/library/openDeviceFiles';
import { reportContact } from '@/stores/connection';
import { endSession, useSessionStore } from '@/stores/session';
import { useServices } from './services';

function tokenOf(userId: string) {
  const { session } = useSessionStore.getState();
  return session?.user.id === userId ? session.token : undefined;
}

/** Syncs at launch, on reconnecting and on coming to the front, whichever screen is open. */
function useSyncTriggers(account: Account | undefined) {
  useEffect(() => {
    if (!account) return;
    const { queue, sync } = account;
    void sync.run();
    const stops = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((on) => {
        if (on) void queue.reread().then(sync.run, sync.run);
      }),
    );
    return () => stops.forEach((stop) => stop());
  }, [account]);
}

export function useOpenAccount(userId: string) {
  const { api, media } = useServices();
  const [opening, setOpening] = useState<{ attempt: number; data?: Account; error?: unknown }>({
    attempt: 0,
  });
  const { attempt, data, error } = opening;

  useEffect(() => {
    let wanted = true;
    const opened = openAccount({
      userId,
      api,
      shelf: (name) => openShelf(userId, name),
      media,
      files: openDeviceFiles(userId),
      clock: () => new Date(),
      session: {
        token: () => tokenOf(userId),
        onTokenRefused(token, { details: { accountDeleted } }) {
          if (!endSession(token, accountDeleted ? 'deletion' : 'server')) return;
          void opened.then(async (account) => {
            await account.forgetContent();
            if (accountDeleted) await eraseFromDevice(userId);
          });
        },
        onContact: reportContact,
      },
    });
    opened.then(
      (account) => wanted && setOpening({ attempt, data: account }),
      (failure: unknown) => wanted && setOpening({ attempt, error: failure }),
    );
    return () => {
      wanted = false;
      opened.then((account) => account.close()).catch(() => undefined);
    };
  }, [api, media, userId, attempt]);

  useSyncTriggers(data);
  return { data, error, isFetching: !data && !error, refetch: () => setOpening({ attempt: attempt + 1 }) };
}
