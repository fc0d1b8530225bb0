import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface SectionProps {
  title: string;
  icon: LucideIcon;
  /** A compact plain button, at the end of the label's line. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, icon, action, children }: SectionProps) {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <View className="shrink flex-row items-center gap-2">
          <Icon as={icon} tone="gold-ink" size={16} />
          <Text variant="label" tone="soft" heading={2} className="shrink">
            {title}
          </Text>
        </View>
        {action ? <View className="-my-3 max-w-full">{action}</View> : null}
      </View>
      {children}
    </View>
  );
}
