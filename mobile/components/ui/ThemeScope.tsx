import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';
import { type PaletteName, PALETTES } from '@/constants/theme';
import { PaletteContext, usePaletteName } from '@/hooks/ui/useTheme';

const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark), sepia: vars(PALETTES.sepia) };

/** Colours all that it holds. Without a palette it repeats its parent's, which a modal needs in a browser. */
export function ThemeScope({ palette, style, ...view }: ViewProps & { palette?: PaletteName }) {
  const inherited = usePaletteName();
  const name = palette ?? inherited;
  return (
    <PaletteContext value={name}>
      <View {...view} style={[VARIABLES[name], style]} />
    </PaletteContext>
  );
}
