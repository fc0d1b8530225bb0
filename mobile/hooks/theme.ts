import { createContext, use } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { FIXED_COLORS, type PaletteName, PALETTES, WIDE_FROM } from '@/constants/theme';

export const PaletteContext = createContext<PaletteName>('light');

export const usePaletteName = () => use(PaletteContext);

/** For what takes a colour as a value. Everything else takes a class. */
export function useColors() {
  return { ...PALETTES[usePaletteName()], ...FIXED_COLORS };
}

export function useIsWide() {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** The system's text size on a phone, and the browser's in a browser. */
export function useFontScale() {
  const { fontScale } = useWindowDimensions();
  return Platform.OS === 'web'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
    : fontScale;
}

/** A phone on its side: wide enough for two columns, and too low for much else. */
export function useIsLow() {
  const { width, height } = useWindowDimensions();
  return height < 500 && width > height;
}
