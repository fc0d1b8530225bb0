import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ClientLoader } from '@/components/shell/ClientLoader';
import { Scene } from '@/components/shell/Screens';
import { SteadyLayout } from '@/components/shell/SteadyLayout';
import { TabBar } from '@/components/shell/TabBar';
import { useColors, useIsWide } from '@/hooks/ui/useTheme';

export default function TabsLayout() {
  const rail = useIsWide();
  const tabBarPosition = rail ? 'left' : 'bottom';
  const { left, right, bottom } = useSafeAreaInsets();
  // The tab bar clears the edge that it stands on, and each header the top.
  const sceneStyle = {
    backgroundColor: useColors().page,
    paddingLeft: rail ? 0 : left,
    paddingRight: right,
    paddingBottom: rail ? bottom : 0,
  };
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      layout={({ children }) => <ClientLoader>{children}</ClientLoader>}
      screenLayout={({ children }) => (
        <Scene>
          <SteadyLayout>{children}</SteadyLayout>
        </Scene>
      )}
      screenOptions={{ headerShown: false, tabBarPosition, sceneStyle }}
    />
  );
}
