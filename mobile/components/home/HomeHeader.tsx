import { router } from 'expo-router';
import { View } from 'react-native';
import { ChurchSwitcher } from '@/components/churches/ChurchSwitcher';
import { Avatar } from '@/components/ui/Avatar';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMe } from '@/hooks/me';
import { t } from '@/locales';

function greeting() {
  const hour = new Date().getHours();
  if (hour < 12) return t('home.morning');
  return t(hour < 18 ? 'home.afternoon' : 'home.evening');
}

export function HomeHeader() {
  const name = useMe().user.displayName ?? '';
  return (
    <Hero title={t('common.tabs.index')} continues>
      <View className="flex-row gap-3 pt-2">
        <View className="flex-1 pt-3">
          <ChurchSwitcher />
          <Text tone="mist" className="mt-3">
            {greeting()}
          </Text>
          <Text variant="title" tone="white" heading={1} numberOfLines={1}>
            {name.split(' ')[0]}
          </Text>
        </View>
        <Touchable
          aria-label={t('home.openProfile')}
          className="self-start rounded-full"
          onPress={() => router.navigate('/profile')}
        >
          <Avatar name={name} size={44} gold />
        </Touchable>
      </View>
    </Hero>
  );
}
