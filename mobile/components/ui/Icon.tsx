import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useTheme';

interface IconProps {
  as: LucideIcon;
  size?: number;
  tone?: ColorName;
  weight?: number;
}

export function Icon({ as: Glyph, size = 20, tone = 'ink', weight = 2 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={useColors()[tone]} strokeWidth={weight} />
    </View>
  );
}
