import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_ZOOM, type Zoom } from './ZoomButtons';

/** Keeps the picture's edge from being dragged into the screen. */
function within(offset: number, side: number, scale: number) {
  'worklet';
  const slack = (side * (scale - 1)) / 2;
  return clamp(offset, -slack, slack);
}

/** Pinch to zoom and drag to look around. */
export function Zoomable({ zoom, onZoom, children }: Zoom & { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(zoom);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  useEffect(() => scale.set(withTiming(zoom)), [scale, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_ZOOM)))
    .onEnd(() => scheduleOnRN(onZoom, scale.get()));
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    x.set(within(x.get() + changeX, width, scale.get()));
    y.set(within(y.get() + changeY, height, scale.get()));
  });
  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: within(x.get(), width, scale.get()) },
      { translateY: within(y.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)}>
        <Animated.View style={[{ flex: 1 }, moved]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
