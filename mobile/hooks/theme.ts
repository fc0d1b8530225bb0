import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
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
