import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { FontWeight } from './theme';

const FILES = {
  Inter400: Inter_400Regular,
  Inter500: Inter_500Medium,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
};

export function fontFor(weight: FontWeight): TextStyle {
  return { fontFamily: `Inter${weight}` };
}

export function useFontsSettled() {
  const [loaded, error] = useFonts(FILES);
  return loaded || error !== null;
}
