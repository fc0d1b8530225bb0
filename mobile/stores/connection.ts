import { API_HEADER } from '@pathlamp/domain/endpoint';
import { healthApi } from '@pathlamp/domain/health';
import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** `online` means that our own server answers, which a Wi-Fi login page doesn't. */
export const useConnection = create(() => ({ online: true, onMobileData: false }));

/** Phones know whether they are on mobile data. Of browsers, only Chromium on Android and ChromeOS does. */
export function knowsMobileData() {
  return (
    process.env.EXPO_OS !== 'web' ||
    Boolean((navigator as { connection?: { type?: string } }).connection?.type)
  );
}

export function watchConnection(origin: string) {
  // Configured before any listener, or netinfo would probe a Google host.
  NetInfo.configure({
    reachabilityUrl: `${origin}/api${healthApi.check.path}`,
    reachabilityTest(response) {
      const online = response.headers.has(API_HEADER);
      // Listeners never hear of this on a network that Android itself takes for offline.
      useConnection.setState({ online });
      return Promise.resolve(online);
    },
    reachabilityShortTimeout: 3000,
    reachabilityLongTimeout: 300_000,
    useNativeReachability: false,
  });
  const unsubscribe = NetInfo.addEventListener(({ isInternetReachable, type }) =>
    useConnection.setState(({ online }) => ({
      online: isInternetReachable ?? online,
      onMobileData: type === NetInfoStateType.cellular,
    })),
  );
  const listening = new AbortController();
  // In Chromium netinfo hears only `navigator.connection`, which can stay silent as the browser goes offline.
  if (Platform.OS === 'web') {
    for (const event of ['online', 'offline'])
      addEventListener(event, () => void NetInfo.refresh(), { signal: listening.signal });
  }
  return () => {
    unsubscribe();
    listening.abort();
  };
}

/** A call's outcome is fresher than the last probe. When they disagree, netinfo looks again. */
export function reportContact(reached: boolean) {
  if (reached !== useConnection.getState().online) void NetInfo.refresh();
}
