import { clsx } from 'clsx';
import { Stack, useIsFocused } from 'expo-router';
import { type ComponentType, Fragment, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useColors, useIsWide } from '@/hooks/ui/useTheme';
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
export const Scene = IN_BROWSER ? InvisibleWhenLeft : Fragment;

/** `gate` goes around each screen but the tabs, which have a navigator of their own. */
export function Screens({ gate: Gate = Fragment }: { gate?: ComponentType<{ children: ReactElement }> }) {
  // A slide would carry the rail along.
  const motion = useIsWide() ? 'fade' : 'default';
  return (
    <Stack
      screenLayout={({ route, children }) => (
        <Scene>{route.name === '(tabs)' ? children : <Gate>{children}</Gate>}</Scene>
      )}
      screenOptions={{
        headerShown: false,
        presentation: IN_BROWSER ? 'transparentModal' : 'card',
        animation: useReducedMotion() ? 'none' : motion,
        contentStyle: { backgroundColor: useColors().page },
      }}
    />
  );
}
