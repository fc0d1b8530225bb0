import { clsx } from 'clsx';
import { router } from 'expo-router';
import { View } from 'react-native';
import { ChurchSwitcher } from '@/components/churches/ChurchSwitcher';
import { Avatar } from '@/components/ui/Avatar';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMe } from '@/hooks/accounts/useMe';
import { useIsCramped } from '@/hooks/ui/useTheme';
import { t, useT } from '@/lib/i18n';
import { familiarName } from '@/lib/names';

function greeting() {
  const hour = new Date().getHours();
  if (hour < 12) return t('home.morning');
  return t(hour < 18 ? 'home.afternoon' : 'home.evening');
}

export function HomeHeader() {
  const t = useT();
  const name = useMe().user.displayName ?? '';
  const cramped = useIsCramped();
  return (
    <Hero title={t('common.tabs.index')} continues>
      <View className="flex-row gap-3">
        <View className={clsx('flex-1', !cramped && 'pt-5')}>
          <ChurchSwitcher />
          {!cramped && (
            <Text tone="mist" className="mt-3">
              {greeting()}
            </Text>
          )}
          <Text variant="title" tone="white" heading={1} numberOfLines={1}>
            {familiarName(name)}
          </Text>
        </View>
        {!cramped && (
          <Touchable
            aria-label={t('home.openProfile')}
            className="mt-2 self-start rounded-full"
            onPress={() => router.navigate('/profile')}
          >
            <Avatar name={name} size={44} gold />
          </Touchable>
        )}
      </View>
    </Hero>
  );
}
