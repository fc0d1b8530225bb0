import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';

export function Spinner({ tone = 'accent', large = false }: { tone?: ColorName; large?: boolean }) {
  const t = useT();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={useColors()[tone]}
      size={large ? 'large' : 'small'}
    />
  );
}
