import { type CoverName, type CoverPalette, drawCover } from '@pathlamp/domain/covers/art';
import { memo, useId } from 'react';
import { SvgXml } from 'react-native-svg';

export const DrawnCover = memo(function DrawnCover({
  name,
  palette,
}: {
  name: CoverName;
  palette?: CoverPalette;
}) {
  const skyId = `sky${useId().replace(/\W/g, '')}`;
  return <SvgXml xml={drawCover(name, palette, skyId)} width="100%" height="100%" />;
});
