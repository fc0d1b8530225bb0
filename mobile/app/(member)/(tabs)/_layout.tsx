import { Tabs } from 'expo-router/js-tabs';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { screenLayout } from '@/components/shell/Screens';
import { TabBar } from '@/components/shell/TabBar';
import { useColors, useIsWide } from '@/hooks/theme';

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
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, tabBarPosition, sceneStyle }}
    />
  );
}
