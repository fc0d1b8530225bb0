import { clsx } from 'clsx';
import { useWindowDimensions, View } from 'react-native';
import { LampMark } from '@/components/ui/LampMark';
import { Text } from '@/components/ui/Text';
import { TALL_FROM } from '@/constants/theme';
import { useT } from '@/lib/i18n';

export function Brand() {
  const t = useT();
  const tall = useWindowDimensions().height >= TALL_FROM;
  return (
    <View className="-mx-4">
      <View className={clsx('items-center justify-center', !tall && 'flex-row flex-wrap gap-x-2.5')}>
        <View className={clsx(tall && 'mb-3 rounded-sheet border border-glass-strong bg-glass p-4')}>
          <LampMark size={tall ? 54 : 40} />
        </View>
        <Text variant="title" tone="white" heading={1} className="text-center">
          {t('common.appName')}
        </Text>
      </View>
      <Text tone="mist" className="text-center">
        {t('auth.tagline')}
      </Text>
    </View>
  );
}
