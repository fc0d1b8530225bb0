import { View } from 'react-native';
import { LampMark } from '@/components/ui/LampMark';
import { Text } from '@/components/ui/Text';

export function Brand({ title, line }: { title: string; line: string }) {
  return (
    <View className="items-center">
      <View className="mb-3 h-22 w-22 items-center justify-center rounded-sheet border border-glass-strong bg-glass">
        <LampMark size={54} />
      </View>
      <Text variant="title" tone="white" heading={1} className="text-center">
        {title}
      </Text>
      <Text tone="mist" className="text-center">
        {line}
      </Text>
    </View>
  );
}
