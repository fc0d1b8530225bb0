import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';

/** A short fact under a row's main text. */
export function Remark({ icon, tone, text }: { icon: LucideIcon; tone: ColorName; text: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon as={icon} tone={tone} size={14} />
      <Text variant="tag" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}
