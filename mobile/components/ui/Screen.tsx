import { clsx } from 'clsx';
import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide, useRoom } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { IconButton } from './IconButton';
import { ScreenChrome } from './ScreenChrome';
import { Text } from './Text';

const FOOTER_AT_END_FROM = 900;

/** A screen's main action, pinned above the home bar. Under a `broad` screen it stands at the end. */
export function Footer({ broad, children }: { broad?: boolean; children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  const atEnd = useRoom() >= FOOTER_AT_END_FROM && broad;
  return (
    <View className="border-t border-line bg-card pt-3" style={{ paddingBottom: Math.max(bottom, 14) }}>
      <View className={clsx('w-full self-center px-5', wide && broad ? 'max-w-page' : 'max-w-reading')}>
        <View className={clsx('w-full gap-2 self-end', atEnd ? 'max-w-[35rem]' : 'max-w-full')}>
          {children}
        </View>
      </View>
    </View>
  );
}

export function TopBar({ title, action, onBack }: { title: string; action?: ReactNode; onBack: () => void }) {
  const t = useT();
  const wide = useIsWide();
  const { top } = useSafeAreaInsets();
  return (
    <View
      className={clsx('border-line', wide ? 'border-b bg-card' : 'border-b-0 bg-page')}
      style={{ paddingTop: top }}
    >
      <View className="min-h-14 flex-row items-center gap-2 px-2.5">
        <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />
        <Text
          variant={wide ? 'heading' : 'subhead'}
          heading={1}
          numberOfLines={2}
          className={clsx('flex-1', !wide && 'text-center')}
        >
          {title}
        </Text>
        <View className="min-w-11">{action}</View>
      </View>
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
  /** For a screen that has columns to fill a desk with. Any other keeps to a width for reading. */
  broad?: boolean;
  children: ReactNode;
}

/** A screen under a plain top bar with Back. It clears the keyboard and the safe areas. */
export function Screen({ title, parent, action, footer, scrolls = true, broad, children }: ScreenProps) {
  const wide = useIsWide();
  const width = wide && broad ? 'max-w-page' : 'max-w-reading';
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScreenChrome title={title} />
      <View className="flex-1 bg-page" style={{ paddingLeft: left, paddingRight: right }}>
        <TopBar title={title} action={action} onBack={() => goBack(parent)} />
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: footer ? 0 : bottom }}
          >
            <View className={clsx('w-full gap-6 self-center px-5 pb-6', width, wide ? 'pt-5' : 'pt-2')}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className={clsx('flex-1', wide ? 'pt-3' : 'pt-0')}>{children}</View>
        )}
        {footer ? <Footer broad={broad}>{footer}</Footer> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
