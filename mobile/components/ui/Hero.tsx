import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  RefreshControl,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_COLORS, MOTION } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/pullToRefresh';
import { type Figure, FigureStrip } from './FigureStrip';
import { ScreenChrome } from './ScreenChrome';

const { night, dusk, navy, mist } = FIXED_COLORS;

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

/** Give `onScroll` to a list, and `scrolled` follows it. */
export function useScrollOffset() {
  const [scrolled] = useState(() => new Animated.Value(0));
  const onScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    scrolled.setValue(event.nativeEvent.contentOffset.y);
  return { scrolled, onScroll };
}

interface FoldingPageProps {
  figures: Figure[];
  /** What pulling the page down does. */
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** A tab's scrolling content. It opens with the header's figures, which so fold away under the `Hero`. */
export function FoldingPage({ figures, onRefresh, children }: FoldingPageProps) {
  const { scrolled, onScroll } = useScrollOffset();
  const pull = usePullToRefresh(onRefresh);
  const opacity = scrolled.interpolate({
    inputRange: MOTION.fold,
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });
  // On iOS the spinner lies under the content, which here reaches up past the top.
  const spinner = Platform.OS === 'ios' && { tintColor: mist, style: { zIndex: 1 } };
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      scrollEventThrottle={16}
      refreshControl={<RefreshControl {...pull} {...spinner} />}
    >
      <View>
        {/* Fills the gap that opens when iOS pulls the page past its top. */}
        <View className="absolute bottom-full h-[1000px] w-full bg-dusk" />
        <LinearGradient colors={[dusk, navy]}>
          <Animated.View style={{ opacity }}>
            <View className="w-full max-w-page self-center px-5 pb-5">
              <FigureStrip figures={figures} />
            </View>
          </Animated.View>
        </LinearGradient>
      </View>
      <View className="w-full max-w-page gap-6 self-center p-5">{children}</View>
    </ScrollView>
  );
}
