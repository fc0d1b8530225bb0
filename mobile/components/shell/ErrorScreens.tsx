import { type ErrorBoundaryProps, router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Signpost from 'lucide-react-native/icons/signpost';
import { useColorScheme, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { NightScreen } from '@/components/ui/NightScreen';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useT } from '@/lib/i18n';

export function NotFoundScreen() {
  const t = useT();
  return (
    <NightScreen title={t('common.notFound')}>
      <Card>
        <EmptyState icon={Signpost} title={t('common.notFound')} message={t('common.notFoundHelp')}>
          <Button label={t('common.goHome')} onPress={() => router.replace('/')} />
        </EmptyState>
      </Card>
    </NightScreen>
  );
}

/** Stands in for the whole app, so it leans on no provider. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = useT();
  return (
    <ThemeScope palette={useColorScheme() === 'dark' ? 'dark' : 'light'} className="flex-1">
      <View className="flex-1 justify-center bg-page">
        <EmptyState icon={CircleAlert} title={t('common.crashed')} message={t('common.crashedHelp')}>
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </View>
    </ThemeScope>
  );
}
