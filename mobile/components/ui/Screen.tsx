import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { IconButton } from './IconButton';
import { ScreenChrome } from './ScreenChrome';
import { Text } from './Text';

/** A screen's main action, pinned above the home bar. */
export function Footer({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-line bg-card pt-3" style={{ paddingBottom: Math.max(bottom, 14) }}>
      <View className="w-full max-w-reading gap-2 self-center px-5">{children}</View>
    </View>
  );
}

interface ScreenProps {
  title: string;
  /** Where Back leads when the screen was opened from a link. */
  parent?: Href;
  /** An icon button at the end of the top bar. */
  action?: ReactNode;
  footer?: ReactNode;
  /** False for a screen that brings its own list. */
  scrolls?: boolean;
  children: ReactNode;
}

/** A screen under a plain top bar with Back. It clears the keyboard and the safe areas. */
export function Screen({ title, parent, action, footer, scrolls = true, children }: ScreenProps) {
  const t = useT();
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScreenChrome title={title} />
      <View className="flex-1 bg-page" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <View className="min-h-14 flex-row items-center gap-2 px-2.5">
          <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => goBack(parent)} />
          <Text variant="subhead" heading={1} numberOfLines={2} className="flex-1 text-center">
            {title}
          </Text>
          <View className="min-w-11">{action}</View>
        </View>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: footer ? 0 : bottom }}
          >
            <View className="w-full max-w-reading gap-6 self-center px-5 pb-6 pt-2">{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
