import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { MOTION } from '@/constants/theme';
import { useReducedMotion } from '@/stores/motion';

/** Rises into place, a moment after the item before it. */
export function Entrance({ index = 0, children }: { index?: number; children: ReactNode }) {
  const still = useReducedMotion();
  const [shown] = useState(() => new Animated.Value(still ? 1 : 0));

  useEffect(() => {
    if (still) return shown.setValue(1);
    const rise = Animated.timing(shown, {
      toValue: 1,
      duration: MOTION.entranceMs,
      delay: Math.min(index, MOTION.staggeredItems - 1) * MOTION.staggerMs,
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [index, shown, still]);

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [12, 0] });
  return (
    <Animated.View style={{ flexGrow: 1, opacity: shown, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}
