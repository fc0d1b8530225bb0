import { leads } from '@pathlamp/domain/churches';
import { type ComponentType, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { type Loadable, Pending } from '@/components/ui/Loaded';
import { loadLongList } from '@/components/ui/LongList';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/hooks/accounts/useMe';
import { useHome } from '@/hooks/home/useHome';
import { useIsOnTab } from '@/hooks/ui/useIsOnTab';
import { useT } from '@/lib/i18n';
import { keepApp, loadCode } from '@/services/code/loadCode';
import { useConnection } from '@/stores/connection';

function Arriving({ code }: { code: Loadable<unknown> }) {
  const t = useT();
  const { top } = useSafeAreaInsets();
  const pending = <Pending query={code} />;
  if (!useIsOnTab()) return <Screen title={t('common.appName')}>{pending}</Screen>;
  return (
    <View className="w-full max-w-reading self-center p-5" style={{ marginTop: top }}>
      {pending}
    </View>
  );
}

/** Screens whose code a browser fetches as one file. Unlike `React.lazy`, it can try again after a failure. */
function onDemand<Screens>(loadScreens: () => Promise<Screens>) {
  async function load() {
    const [screens] = await Promise.all([loadScreens(), loadLongList()]);
    keepApp();
    return screens;
  }

  const useCode = create<Loadable<Screens>>((set, get) => ({
    data: undefined,
    error: undefined,
    isFetching: false,
    refetch() {
      if (get().data || get().isFetching) return;
      set({ isFetching: true });
      loadCode(load).then(
        (data) => set({ data, isFetching: false }),
        (error: unknown) => set({ error, isFetching: false }),
      );
    },
  }));

  /** Nobody is waiting for this, so it never reloads the page. */
  function fetchAhead() {
    load().then(
      (data) => useCode.setState({ data }),
      () => undefined,
    );
  }

  function useFetching(wanted: boolean, fetchCode: () => unknown = fetchAhead) {
    const online = useConnection((connection) => connection.online);
    useEffect(() => {
      if (wanted) fetchCode();
    }, [wanted, fetchCode, online]);
  }

  function useScreens() {
    const code = useCode();
    useFetching(true, code.refetch);
    return code;
  }

  const screen = (name: keyof Screens) =>
    function ScreenOnDemand() {
      const code = useScreens();
      const Shown = code.data?.[name] as ComponentType | undefined;
      return Shown ? <Shown /> : <Arriving code={code} />;
    };

  return [screen, useFetching, useScreens] as const;
}

const [learnerScreen, useLearnerCode, useLearnerScreens] = onDemand(() => import('./learnerScreens'));
const [leaderScreen, useLeaderCode] = onDemand(() => import('./leaderScreens'));
export { leaderScreen, learnerScreen, useLearnerScreens };

/** Once Home shows, fetches the screens that this person may open next. */
export function ScreensAhead() {
  const shown = !useHome().isPending;
  const isLeader = useMe().memberships.some(({ role, leadsGroup }) => leads(role) || leadsGroup);
  useLearnerCode(shown);
  useLeaderCode(shown && isLeader);
  return null;
}
