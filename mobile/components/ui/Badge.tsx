import { clsx } from 'clsx';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Text } from './Text';

const LOOKS = {
  done: ['bg-done-wash', 'done'],
  steady: ['bg-steady-wash', 'steady'],
  idle: ['bg-idle-wash', 'idle'],
  neutral: ['bg-accent-wash', 'accent'],
  gold: ['bg-gold', 'night'],
  scrim: ['bg-scrim', 'white'],
} satisfies Record<string, [string, ColorName]>;

export function Badge({ label, look = 'neutral' }: { label: string; look?: keyof typeof LOOKS }) {
  const [ground, tone] = LOOKS[look];
  return (
    <View className={clsx('rounded-tag px-2.5 py-1', ground)}>
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
