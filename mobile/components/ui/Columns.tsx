import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/hooks/ui/useTheme';

/** Its `Column`s stand side by side on a wide screen, and one under the other elsewhere. */
export function Columns({ children }: { children: ReactNode }) {
  return <View className={useIsWide() ? 'flex-row items-start gap-5' : 'gap-6'}>{children}</View>;
}

export function Column({ children }: { children: ReactNode }) {
  return <View className={clsx('gap-6', useIsWide() && 'flex-1')}>{children}</View>;
}

/** The first half of a wide screen, which scrolls by itself beside a long list. */
export function SidePanel({ panel, children }: { panel: ReactNode; children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className={clsx('w-full flex-1 flex-row self-center', panel ? 'max-w-page' : 'max-w-reading')}>
      {panel ? (
        <View className="-mr-2.5 flex-1">
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: bottom }}
          >
            <View className="gap-6 pb-6 pl-5 pr-2.5 pt-2">{panel}</View>
          </ScrollView>
        </View>
      ) : null}
      <View className="flex-1">{children}</View>
    </View>
  );
}

/** A long list with a panel beside it on a wide screen. Elsewhere the list is handed the panel for its head. */
export function ListWithPanel({
  panel,
  children,
}: {
  panel: ReactNode;
  children: (head: ReactNode) => ReactNode;
}) {
  const wide = useIsWide();
  return <SidePanel panel={wide && panel}>{children(!wide && panel)}</SidePanel>;
}
