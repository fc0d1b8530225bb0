import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Animated, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { FIXED_COLORS, MOTION } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useScrollOffset } from '@/hooks/ui/useScrollOffset';
import { type Figure, FigureStrip } from './FigureStrip';

const { dusk, navy, mist } = FIXED_COLORS;

interface FoldingPageProps {
  figures?: Figure[];
  /** What pulling the page down does. */
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

/** A tab's scrolling content. It may open with the header's figures, which so fold away under the `Hero`. */
export function FoldingPage({ figures, onRefresh, children }: FoldingPageProps) {
  const { scrolled, onScroll } = useScrollOffset();
  const pull = usePullToRefresh(onRefresh);
  const opacity = scrolled.interpolate({
    inputRange: MOTION.fold,
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });
  // On iOS the spinner lies under the content, which here reaches up past the top.
  const spinner = figures && Platform.OS === 'ios' && { tintColor: mist, style: { zIndex: 1 } };
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      // A browser may return a resized page to its top without a word.
      onLayout={() => scrolled.setValue(0)}
      scrollEventThrottle={16}
      refreshControl={<RefreshControl {...pull} {...spinner} />}
    >
      {figures && (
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
      )}
      <View className="w-full max-w-page gap-6 self-center p-5">{children}</View>
    </ScrollView>
  );
}
