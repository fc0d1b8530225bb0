import { Stack } from 'expo-router';
import { useColors } from '@/hooks/theme';
import { useReducedMotion } from '@/stores/motion';

export function Screens() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack
      screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: useColors().page } }}
    />
  );
}
