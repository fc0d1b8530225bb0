import { leads } from '@pathlamp/domain/churches';
import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { LampMark } from '@/components/ui/LampMark';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TYPE_SCALE } from '@/constants/theme';
import { useSelectedChurch } from '@/hooks/accounts/useMe';
import { useIsWide, useRailWidth } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';

const ICONS = { index: House, marketplace: Store, leaderboard: Trophy, lead: Users, profile: User };
export type TabName = keyof typeof ICONS;

/** Five labels fill a bar that is this many times as wide as their type is high. */
const BAR_WIDTH_IN_EMS = 29;

function Tab({ name, active, onPress }: { name: TabName; active: boolean; onPress: () => void }) {
  const t = useT();
  const rail = useIsWide();
  const { width, fontScale } = useWindowDimensions();
  const fontSize = Math.min(TYPE_SCALE.tab.size * fontScale, width / BAR_WIDTH_IN_EMS);
  const tone = active ? 'accent' : 'quiet';
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      onPress={onPress}
      className={clsx('min-w-11 items-center gap-1 py-2', !rail && 'grow')}
    >
      {active && !rail && <View className="absolute top-0 h-[3px] w-8 rounded-b-full bg-accent" />}
      <View className={clsx(rail && 'rounded-full px-4 py-1.5', rail && active && 'bg-accent-wash')}>
        <Icon as={ICONS[name]} tone={tone} size={24} />
      </View>
      <Text
        variant="tab"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

/** A bar along the foot of a phone, and a rail down the side of anything wider. */
export function Destinations({
  active,
  onChoose,
}: {
  active: string | undefined;
  onChoose: (name: TabName) => void;
}) {
  const t = useT();
  const church = useSelectedChurch();
  const insets = useSafeAreaInsets();
  const rail = useRailWidth();
  const tabs = (Object.keys(ICONS) as TabName[])

    .filter((name) => name !== 'lead' || leads(church?.role) || church?.leadsGroup)
    .map((name) => <Tab key={name} name={name} active={name === active} onPress={() => onChoose(name)} />);
  const list = { role: 'tablist', 'aria-label': t('common.tabs.label'), children: tabs } as const;

  if (!rail)
    return (
      <View
        {...list}
        className="flex-row border-t border-line bg-card"
        style={{ paddingBottom: insets.bottom }}
      />
    );
  return (
    <View
      className="z-10 border-r border-line bg-card"
      style={{ width: rail + insets.left, paddingTop: insets.top, paddingLeft: insets.left }}
    >
      <ScrollView contentContainerClassName="items-center gap-4 py-6">
        <LampMark size={36} tone="gold-ink" />
        <View {...list} className="gap-2 self-stretch" />
      </ScrollView>
    </View>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <Destinations
      active={state.routes[state.index]?.name}
      onChoose={(name) => navigation.navigate(name, undefined, { merge: true })}
    />
  );
}
