import { View, type ViewProps } from 'react-native';
import { useIsCramped } from '@/hooks/ui/useTheme';

/** A picture beside words, which gives them its place when they need it. */
export function Ornament(view: ViewProps) {
  return useIsCramped() ? null : <View aria-hidden {...view} />;
}
