import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RAIL_WIDTH, WIDE_FROM } from '@/constants/theme';
import { CoverContext, useCover } from '@/hooks/ui/useCover';
import { LayoutWindowContext } from '@/hooks/ui/useTheme';

/**
 * Parts that change places between a phone and a desk are built anew, and their sheets with them. So a screen keeps
 * its layout while a sheet is open over it, and turning a tablet loses nothing that was typed there.
 */
export function SteadyLayout({ children }: { children: ReactNode }) {
  const real = useWindowDimensions();
  const [covered, cover] = useCover();
  const [settled, settle] = useState(real);
  if (!covered && settled !== real) settle(real);
  // Two columns run off a narrow window's edge, which looks calmer than squeezing them in.
  const overruns = settled.width >= WIDE_FROM && real.width < WIDE_FROM;
  return (
    <View style={{ flex: 1, overflow: overruns ? 'hidden' : 'visible' }}>
      <View style={{ flex: 1, minWidth: overruns ? WIDE_FROM - RAIL_WIDTH : 0 }}>
        <CoverContext value={cover}>
          <LayoutWindowContext value={settled}>{children}</LayoutWindowContext>
        </CoverContext>
      </View>
    </View>
  );
}
