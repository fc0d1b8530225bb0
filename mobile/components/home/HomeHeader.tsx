import { router } from 'expo-router';
import { View } from 'react-native';
import { ChurchSwitcher } from '@/components/churches/ChurchSwitcher';
import { Avatar } from '@/components/ui/Avatar';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMe } from '@/hooks/accounts/useMe';
import { useIsCramped } from '@/hooks/ui/useTheme';
import { useClock } from '@/hooks/ui/useToday';
import { useT } from '@/lib/i18n';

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
  return (
    <Hero title={t('common.tabs.index')}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text variant={cramped ? 'control' : 'heading'} tone="white" heading={1} numberOfLines={3}>
            {cramped ? name : greeting}
          </Text>
          <ChurchSwitcher />
        </View>
        {!cramped && (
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
