import { type User, usersApi } from '@pathlamp/domain/accounts/user';
import { marketplaceApi } from '@pathlamp/domain/marketplace';
import type { Language } from '@pathlamp/locales/languages';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { useClient } from '@/hooks/client/useServices';
import type { UserClient } from '@/services/client';
import { keyOf, refresh } from '@/services/client/queries';
import { useConnection } from '@/stores/connection';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { deviceLanguage } from './useLanguage';

const inTurn = pLimit(1);

async function tellServer({ call, queryClient }: UserClient, locale: Language, wasChosen: boolean) {
  await call(usersApi.update, { locale });
  queryClient.setQueryData(keyOf(usersApi.me, {}), (me) => me && { ...me, user: { ...me.user, locale } });
  if (!wasChosen) return;
  // This also drops any reading of the account that set out before the change.
  void refresh(queryClient, [usersApi.me, marketplaceApi.search]);
  if (usePreferences.getState().unsentLanguage?.language === locale) setPreferences({ unsentLanguage: null });
}

/** A choice made on this device goes to the account. Otherwise the account's applies, and one with none takes the device's. */
export function useAccountLanguage(user: User | undefined) {
  const client = useClient();
  const online = useConnection((connection) => connection.online);
  const chosen = usePreferences(({ unsentLanguage: unsent }) =>
    unsent && (unsent.userId ?? client.userId) === client.userId ? unsent.language : null,
  );
  const language = user && (chosen ?? user.locale ?? deviceLanguage());
  const wasChosen = Boolean(chosen);
  const untold = wasChosen || !user?.locale;

  useEffect(() => {
    if (language) setPreferences({ language });
  }, [language]);
  useEffect(() => {
    // Nobody is waiting for it, and the next connection or launch tries again.
    if (language && online && untold) inTurn(tellServer, client, language, wasChosen).catch(() => undefined);
  }, [client, online, untold, language, wasChosen]);
}
