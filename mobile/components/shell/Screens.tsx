import { clsx } from 'clsx';
import { Stack, useIsFocused } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useColors } from '@/hooks/theme';
import { useReducedMotion } from '@/stores/motion';

const IN_BROWSER = Platform.OS === 'web';

function InvisibleWhenLeft({ children }: { children: ReactElement }) {
  const left = !useIsFocused();
  return (
    <View
      aria-hidden={left}
      className={clsx('flex-1', left && 'web:invisible')}
      {...{ dataSet: { screen: true } }}
    >
      {children}
    </View>
  );
}

/**
 * In a browser, a screen that has been left keeps its layout, without which a long list loses its place, and turns
 * invisible, without which the keyboard still reaches it.
 */
export const screenLayout = IN_BROWSER
  ? ({ children }: { children: ReactElement }) => <InvisibleWhenLeft>{children}</InvisibleWhenLeft>
  : undefined;

export function Screens({ layout }: Pick<ComponentProps<typeof Stack>, 'layout'>) {
  return (
    <Stack
      layout={layout}
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        presentation: IN_BROWSER ? 'transparentModal' : 'card',
        animation: useReducedMotion() ? 'none' : 'default',
        contentStyle: { backgroundColor: useColors().page },
      }}
    />
  );
}
