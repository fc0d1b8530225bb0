import { leads } from '@pathlamp/domain/churches';
import { useNavigation, useNavigationContainerRef, useRoute } from 'expo-router';
import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigationState,
} from 'expo-router/react-navigation';
import { createContext, type ReactNode, use, useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelectedChurch } from '@/hooks/accounts/useMe';
import { useIsWide } from '@/hooks/ui/useTheme';
import { Destinations, type TabName } from './TabBar';

const TABS = '(tabs)';

/** A lesson is free of distraction, and someone who has no name yet has nowhere else to go. */
const WITHOUT_RAIL = ['course/[courseId]/lesson/[lessonId]', 'onboarding'];

function tabThatLeadsTo(routeName: string, leadsChurch: boolean): TabName {
  if (/^(lead|groups|pathways|attendance|notice)\b/.test(routeName)) return 'lead';
  if (routeName.startsWith('editor')) return leadsChurch ? 'lead' : 'profile';
  return /^(account|blocked|downloads|notes|reminders)\b/.test(routeName) ? 'profile' : 'index';
}

/**
 * Leaves this screen for a tab. The screens on the way close as they do by Back, so one that would lose work asks
 * first. A browser returns to the tab beneath and only then goes on, or Back would skip that tab afterwards.
 */
function useLeaveForTab() {
  const navigation = useNavigation();
  const root = useNavigationContainerRef();
  const onward = useRef<{ payload: unknown; tab: TabName }>(undefined);
  useEffect(() => {
    // Whoever chose to stay may leave later by another way.
    const stopListening = navigation.addListener('beforeRemove', ({ data }) => {
      if (data.action.payload !== onward.current?.payload) onward.current = undefined;
    });
    return () => {
      stopListening();
      const tab = onward.current?.tab;
      if (tab) setTimeout(() => root.dispatch(CommonActions.navigate(tab, undefined, { merge: true })));
    };
  }, [navigation, root]);

  return (tab: TabName, beneath: string | undefined) => {
    const inTwoSteps = Platform.OS === 'web' && beneath !== undefined && beneath !== tab;
    const action = StackActions.popTo(TABS, { screen: inTwoSteps ? beneath : tab, merge: true });
    onward.current = inTwoSteps ? { payload: action.payload, tab } : undefined;
    navigation.dispatch(action);
  };
}

type LeaveForTab = ReturnType<typeof useLeaveForTab>;

const LeaveContext = createContext<LeaveForTab | null>(null);

/** Marks the tab that the screen was opened from or, after a link, the one that leads to it. */
function Rail({ leaveFor }: { leaveFor: LeaveForTab }) {
  const { key, name } = useRoute();
  const leadsChurch = leads(useSelectedChurch()?.role);
  const routes = useNavigationState((state) => state.routes);
  const earlier = routes.slice(
    0,
    routes.findIndex((route) => route.key === key),
  );
  const tabs = earlier.findLast((route) => route.name === TABS);
  const beneath = tabs && (getFocusedRouteNameFromRoute(tabs) ?? 'index');
  return (
    <Destinations
      active={beneath ?? tabThatLeadsTo(earlier[0]?.name ?? name, leadsChurch)}
      onChoose={(tab) => leaveFor(tab, beneath)}
    />
  );
}

function Railed({ leaveFor, children }: { leaveFor: LeaveForTab; children: ReactNode }) {
  const { name } = useRoute();
  const { left } = useSafeAreaInsets();
  const railed = useIsWide() && !WITHOUT_RAIL.includes(name);
  return (
    <View className="flex-1 flex-row">
      {railed && <Rail leaveFor={leaveFor} />}
      {/* The rail has cleared the notch, so the screen's own margin for it goes under the rail. */}
      <View className="flex-1" style={{ marginLeft: railed ? -left : 0 }}>
        {children}
      </View>
    </View>
  );
}

/** Each screen above the tabs has a rail of its own, so that none changes its width when a lesson covers it. */
export function BesideRail({ children }: { children: ReactNode }) {
  const leaveFor = useLeaveForTab();
  return (
    <LeaveContext value={leaveFor}>
      <Railed leaveFor={leaveFor}>{children}</Railed>
    </LeaveContext>
  );
}

/** The rail again, for a layer that covers its screen. The layer closes first, since the screen may have a question. */
export function LayerBesideRail({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const leaveScreenFor = use(LeaveContext);
  const leaveFor: LeaveForTab = (...destination) => {
    onClose();
    leaveScreenFor?.(...destination);
  };
  return <Railed leaveFor={leaveFor}>{children}</Railed>;
}
