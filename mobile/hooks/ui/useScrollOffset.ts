import { useState } from 'react';
import { Animated, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

/** Give `onScroll` to a list, and `scrolled` follows it. */
export function useScrollOffset() {
  const [scrolled] = useState(() => new Animated.Value(0));
  const onScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    scrolled.setValue(event.nativeEvent.contentOffset.y);
  return { scrolled, onScroll };
}
