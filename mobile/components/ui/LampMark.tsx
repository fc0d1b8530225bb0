import Svg, { Path } from 'react-native-svg';
import { LAMP_PATHS } from '@/constants/lamp';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useTheme';

export function LampMark({ size, tone = 'gold' }: { size: number; tone?: ColorName }) {
  const color = useColors()[tone];
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path d={LAMP_PATHS.flame} fill={color} />
      <Path
        d={LAMP_PATHS.vessel}
        fill="none"
        stroke={color}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
