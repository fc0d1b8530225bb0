import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type KeyboardEvent, useState } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MOTION } from '@/constants/theme';
import { followArrowKey } from '@/lib/keyboard/arrowKeys';
import { useReducedMotion } from '@/stores/motion';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  /** A row that runs from edge to edge dims instead of shrinking. */
  feedback?: 'shrink' | 'dim';
}

const FEEDBACK = { shrink: { transform: [{ scale: MOTION.pressScale }] }, dim: { opacity: 0.6 } };

export function Touchable({
  onPress,
  style,
  feedback = 'shrink',
  role = 'button',
  ...pressable
}: TouchableProps) {
  const [pressed, setPressed] = useState(false);
  const still = useReducedMotion();

  function press() {
    if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    void onPress();
  }

  // In a browser, Pressable answers the space bar only as a button.
  function onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (role === 'tab' || role === 'radio') followArrowKey(event);
    if (event.key !== ' ' || pressable.disabled) return;
    event.preventDefault();
    press();
  }

  return (
    <Pressable
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...pressable}
      role={role}
      onPress={press}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, pressed && FEEDBACK[still ? 'dim' : feedback]]}
    />
  );
}
