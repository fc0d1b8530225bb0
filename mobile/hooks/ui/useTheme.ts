import { createContext, use } from 'react';
import { Platform, type ScaledSize, useWindowDimensions } from 'react-native';
import {
  CRAMPED_BELOW,
  FIXED_COLORS,
  type PaletteName,
  PALETTES,
  RAIL_WIDTH,
  WIDE_FROM,
} from '@/constants/theme';

export const PaletteContext = createContext<PaletteName>('light');

export const usePaletteName = () => use(PaletteContext);

/** For what takes a colour as a value. Everything else takes a class. */
export function useColors() {
  return { ...PALETTES[usePaletteName()], ...FIXED_COLORS };
}

/** The window that a screen is laid out for. It lags behind the real one while a sheet is open: see `SteadyLayout`. */
export const LayoutWindowContext = createContext<ScaledSize | null>(null);

function useLayoutWindow() {
  const real = useWindowDimensions();
  return use(LayoutWindowContext) ?? real;
}

// Read once, since each reading makes the browser work out the page's styles.
const BROWSER_FONT_SCALE =
  Platform.OS === 'web' && parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** The system's text size on a phone, and the browser's in a browser. */
export function useFontScale() {
  const { fontScale } = useLayoutWindow();
  return BROWSER_FONT_SCALE || fontScale;
}

/** The rail's width, or 0 where two columns don't fit beside it. Its labels grow with a phone's text size. */
export function useRailWidth() {
  const { width, fontScale } = useLayoutWindow();
  const rail = RAIL_WIDTH * Math.max(1, fontScale);
  const room = (width - rail) / useFontScale();
  return width >= WIDE_FROM && room >= 2 * CRAMPED_BELOW ? rail : 0;
}

/** How wide a screen would be that held as much text at the ordinary size, not counting the rail. */
export function useRoom() {
  return (useLayoutWindow().width - useRailWidth()) / useFontScale();
}

/** Large text on a small screen, where the words need all the room. */
export function useIsCramped() {
  return useRoom() < CRAMPED_BELOW;
}

/** Whether the rail and two columns fit, with neither cramped. */
export function useIsWide() {
  return useRailWidth() > 0;
}

/** A phone on its side: wide enough for two columns, and too low for much else. */
export function useIsLow() {
  const { width, height } = useLayoutWindow();
  return height < 500 && width > height;
}
