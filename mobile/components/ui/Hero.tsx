import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { Animated, type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_COLORS, MOTION } from '@/constants/theme';
import { ScreenChrome } from './ScreenChrome';

const { night, dusk, navy } = FIXED_COLORS;

interface HeroProps {
  /** For the browser's tab. */
  title: string;
  /** Set when a `HeroFold` carries the gradient on below it. */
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

/** Give `onScroll` to the list and `scrolled` to its `HeroFold`. */
export function useFold() {
  const [scrolled] = useState(() => new Animated.Value(0));
  const onScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    scrolled.setValue(event.nativeEvent.contentOffset.y);
  return { scrolled, onScroll };
}

/** The part of the header that opens the scrolling content, and so folds away under the `Hero`. */
export function HeroFold({ scrolled, children }: { scrolled: Animated.Value; children: ReactNode }) {
  const opacity = scrolled.interpolate({
    inputRange: MOTION.fold,
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });
  return (
    <View>
      {/* Fills the gap that opens when iOS pulls the list past its top. */}
      <View className="absolute bottom-full h-[1000px] w-full bg-dusk" />
      <LinearGradient colors={[dusk, navy]}>
        <Animated.View style={{ opacity }}>
          <View className="w-full max-w-page gap-3 self-center px-5 pb-5">{children}</View>
        </Animated.View>
      </LinearGradient>
    </View>
  );
}
