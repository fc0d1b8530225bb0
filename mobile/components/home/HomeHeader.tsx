import { router } from 'expo-router';
import { View } from 'react-native';
import { ChurchSwitcher } from '@/components/churches/ChurchSwitcher';
import { ChurchLogo } from '@/components/logos/ChurchLogo';
import { Avatar } from '@/components/ui/Avatar';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMe, useSelectedChurch } from '@/hooks/accounts/useMe';
import { useIsCramped, useIsWide } from '@/hooks/ui/useTheme';
import { useClock } from '@/hooks/ui/useToday';
import { useT } from '@/lib/i18n';
import { BY_THE_CLOCK } from '@/lib/lastHome';

/** A wider logo would squeeze a phone's greeting, so it stands above it. */
const WIDEST_BESIDE = 1.5;

function partOfDay(now: Date) {
  const hour = now.getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader() {
  const t = useT();
  // Whole, since no rule can tell which part of a name someone goes by.
  const name = useMe().user.displayName ?? '';
  const greeting = t(`home.${useClock(partOfDay)}`, { name });
  const cramped = useIsCramped();
  const wide = useIsWide();
  const logo = useSelectedChurch()?.churchLogo;
  const beside = logo && !cramped && (wide || logo.aspect <= WIDEST_BESIDE);
  return (
    <Hero title={t('common.tabs.index')}>
      {logo && !beside && <ChurchLogo logo={logo} height={36} />}
      <View className="flex-row items-center gap-3">
        {beside && <ChurchLogo logo={logo} height={48} />}
        <View className="flex-1 gap-1">
          <Text
            variant={cramped ? 'control' : 'heading'}
            tone="white"
            heading={1}
            numberOfLines={3}
            {...BY_THE_CLOCK}
          >
            {cramped ? name : greeting}
          </Text>
          <ChurchSwitcher />
        </View>
        {!cramped && (wide || !beside) && (
          <Touchable
            aria-label={t('home.openProfile')}
            className="rounded-full"
            onPress={() => router.navigate('/profile')}
          >
            <Avatar name={name} size={44} gold />
          </Touchable>
        )}
      </View>
    </Hero>
  );
}
