import { Redirect, usePathname, useSegments, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { PasswordErased } from '@/components/accounts/PasswordErased';
import { loadPdfPage } from '@/components/player/loadPdfPage';
import { useAccountLanguage } from '@/hooks/accounts/useAccountLanguage';
import { useMeQuery } from '@/hooks/accounts/useMe';
import { useOpenClient } from '@/hooks/client/useOpenClient';
import { useOfflineCopies } from '@/hooks/offline/useOfflineCopies';
import { useCopyPlayedVideos } from '@/hooks/offline/usePlayedMedia';
import { useKeepReminder } from '@/hooks/reminders/useKeepReminder';
import { useOwnTimeZone } from '@/hooks/timeZones/useOwnTimeZone';
import { useIsOnTab } from '@/hooks/ui/useIsOnTab';
import { useSystemBackToHome } from '@/hooks/ui/useSystemBack';
import { launchPath } from '@/lib/navigation';
import { setDestination, useSessionStore, waitingLink } from '@/stores/session';
import { ClientProvider, OpeningContext } from './ClientLoader';

const ONBOARDING = '/onboarding';

/** Keeps the link that was opened, for after a detour through Sign-in or Onboarding. */
function useKeepLink(detour: boolean) {
  // On Android the router has no address until a screen has rendered.
  const href = useUnstableGlobalHref() || launchPath();
  // After the browser's Back from Sign-in, the address is for a moment still that of Sign-in.
  const [group = '(member)'] = useSegments();
  const [link] = useState(group === '(member)' && href !== ONBOARDING ? href : null);
  useEffect(() => {
    if (!detour || !link) return;
    if (link !== '/') setDestination(link);
    // Whoever opens the app afresh didn't ask for an account's settings.
    else if (waitingLink()?.startsWith('/account')) setDestination(null);
  }, [detour, link]);
}

function OfflineCopies() {
  useCopyPlayedVideos();
  useOfflineCopies(loadPdfPage);
  return null;
}

function Timekeeping() {
  useOwnTimeZone();
  useKeepReminder();
  return null;
}

/** What goes on whichever screen is open. */
function BackgroundWork() {
  const me = useMeQuery().data;
  const onboarding = usePathname() === ONBOARDING;
  const named = Boolean(me?.user.displayName);
  useEffect(() => {
    if (named && !onboarding) setDestination(null);
  }, [named, onboarding]);

  const onTab = useIsOnTab();
  useSystemBackToHome(named && !onTab);
  useKeepLink(Boolean(me) && !named);
  useAccountLanguage(me?.user);
  // The first screen goes first.
  const drawn = useDeferredValue(true, false);
  if (named)
    return (
      <>
        {drawn && <OfflineCopies />}
        {drawn && <Timekeeping />}
        {!onboarding && <PasswordErased />}
      </>
    );
  return me && !onboarding ? <Redirect href={ONBOARDING} /> : null;
}

function Opened({ userId, children }: { userId: string; children: ReactNode }) {
  const client = useOpenClient(userId);
  return (
    <OpeningContext value={client}>
      {children}
      {client.data && (
        <ClientProvider client={client.data}>
          <BackgroundWork />
        </ClientProvider>
      )}
    </OpeningContext>
  );
}

/** Opens the account of whoever is signed in, or leads to Sign-in. */
export function SignedInGate({ children }: { children: ReactNode }) {
  const userId = useSessionStore(({ session }) => session?.user.id);
  const [arrivedSignedOut] = useState(!userId);
  useKeepLink(arrivedSignedOut);

  if (!userId) return <Redirect href="/sign-in" />;
  return (
    <Opened key={userId} userId={userId}>
      {children}
    </Opened>
  );
}
