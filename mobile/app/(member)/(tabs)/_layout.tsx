import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '@/components/shell/TabBar';
import { useColors, useIsWide } from '@/hooks/theme';

export default function TabsLayout() {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  const sceneStyle = { backgroundColor: useColors().page };
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      backBehavior="history"
      detachInactiveScreens
      screenOptions={{ headerShown: false, tabBarPosition, sceneStyle }}
    />
  );
}
