import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { openUserClient, type UserClient } from '@/services/client';
import { eraseFromDevice } from '@/services/device/erase';
import { openKeyValueStore } from '@/services/device/keyValueStore';
import { openDeviceFiles } from '@/services/device/openDeviceFiles';
import { exportCache } from '@/services/exports/cache';
import { reportContact } from '@/stores/connection';
import { endSession, useSessionStore } from '@/stores/session';
import { useServices } from './useServices';

function tokenOf(userId: string) {
  const { session } = useSessionStore.getState();
  return session?.user.id === userId ? session.token : undefined;
}

/** Syncs at launch, on reconnecting and on coming to the front, whichever screen is open. */
function useSyncTriggers(client: UserClient | undefined) {
  useEffect(() => {
    if (!client) return;
    const { queue, sync } = client;
    void sync.run();
    const stops = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((on) => {
        if (on) void queue.reread().then(sync.run, sync.run);
      }),
    );
    return () => stops.forEach((stop) => stop());
  }, [client]);
}

export function useOpenClient(userId: string) {
  const { api, media } = useServices();
  const [opening, setOpening] = useState<{ attempt: number; data?: UserClient; error?: unknown }>({
    attempt: 0,
  });
  const { attempt, data, error } = opening;

  useEffect(() => {
    let wanted = true;
    const opened = openUserClient({
      userId,
      api,
      storage: (name) => openKeyValueStore(userId, name),
      media,
      files: openDeviceFiles(userId),
      clearExports: exportCache.clear,
      clock: () => new Date(),
      session: {
        token: () => tokenOf(userId),
        onTokenRefused(token, { details: { accountDeleted } }) {
          if (!endSession(token, accountDeleted ? 'deletion' : 'server')) return;
          void opened.then(async (client) => {
            await client.forgetContent();
            if (accountDeleted) await eraseFromDevice(userId);
          });
        },
        onContact: reportContact,
      },
    });
    opened.then(
      (client) => wanted && setOpening({ attempt, data: client }),
      (failure: unknown) => wanted && setOpening({ attempt, error: failure }),
    );
    return () => {
      wanted = false;
      opened.then((client) => client.close()).catch(() => undefined);
    };
  }, [api, media, userId, attempt]);

  useSyncTriggers(data);
  return { data, error, isFetching: !data && !error, refetch: () => setOpening({ attempt: attempt + 1 }) };
}
