import { leads } from '@pathlamp/domain/churches';
import { useNavigation, useRoute } from 'expo-router';
import { getFocusedRouteNameFromRoute, StackActions, useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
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

/** Marks the tab that the screen was opened from or, after a link, the one that leads to it. */
function Rail() {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const leadsChurch = leads(useSelectedChurch()?.role);
  const active = useNavigationState(({ routes }) => {
    const beneath = routes.slice(
      0,
      routes.findIndex((route) => route.key === key),
    );
    const tabs = beneath.findLast((route) => route.name === TABS);
    if (tabs) return getFocusedRouteNameFromRoute(tabs) ?? 'index';
    return tabThatLeadsTo(beneath[0]?.name ?? name, leadsChurch);
  });
  // The screens on the way close as they do by Back, so one that would lose work asks first.
  const open = (screen: TabName) => navigation.dispatch(StackActions.popTo(TABS, { screen, merge: true }));
  return <Destinations active={active} onChoose={open} />;
}

/** Each screen above the tabs has a rail of its own, so that none changes its width when a lesson covers it. */
export function BesideRail({ children }: { children: ReactElement }) {
  const { name } = useRoute();
  const { left } = useSafeAreaInsets();
  const railed = useIsWide() && !WITHOUT_RAIL.includes(name);
  return (
    <View className="flex-1 flex-row">
      {railed && <Rail />}
      {/* The rail has cleared the notch, so the screen's own margin for it goes under the rail. */}
      <View className="flex-1" style={{ marginLeft: railed ? -left : 0 }}>
        {children}
      </View>
    </View>
  );
}
