import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The next step, as buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-dialog items-center gap-2 self-center px-4 py-8">
      <View className="mb-2 h-18 w-18 items-center justify-center rounded-full bg-accent-wash">
        <Icon as={icon} tone="accent" size={32} weight={1.6} />
      </View>
      <Text variant="subhead" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="soft" className="text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-3 min-w-48 max-w-full gap-2">{children}</View> : null}
    </View>
  );
}
