import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_COLORS } from '@/constants/theme';
import { ScreenChrome } from './ScreenChrome';

const { night, dusk, navy } = FIXED_COLORS;

interface HeroProps {
  /** For the browser's tab. */
  title: string;
  /** Set when a `FoldingPage` carries the gradient on below it. */
  continues?: boolean;
  children: ReactNode;
}

/** A tab's dark header, which runs under the status bar and stays in place. */
export function Hero({ title, continues, children }: HeroProps) {
  return (
    <LinearGradient
      colors={continues ? [night, dusk] : [night, dusk, navy]}
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      <ScreenChrome title={title} darkTop />
      <View className="w-full max-w-page gap-3 self-center px-5 py-4">{children}</View>
    </LinearGradient>
  );
}
