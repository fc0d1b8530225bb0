import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP_MS } from '@/constants/theme';

/** Briefly covers what has just appeared, so that the second half of a double tap can't answer it. */
export function TapGuard() {
  const [guarding, setGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setGuarding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return guarding ? <View className="absolute inset-0" onStartShouldSetResponder={() => true} /> : null;
}

/** Covers a row that has just slid to a new place, where a finger was aiming at another. */
export function SlideGuard({ place }: { place: number }) {
  const [firstPlace, setFirstPlace] = useState<number | undefined>(place);
  if (firstPlace !== undefined && place !== firstPlace) setFirstPlace(undefined);
  return place === firstPlace ? null : <TapGuard key={place} />;
}
