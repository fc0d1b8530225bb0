import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/theme';
import { t } from '@/locales';

export function Spinner({ tone = 'accent', large = false }: { tone?: ColorName; large?: boolean }) {
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={useColors()[tone]}
      size={large ? 'large' : 'small'}
    />
  );
}
