import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { usePaletteName } from '@/hooks/ui/useTheme';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';

/** Sets what lies outside the screen in view: the status bar's colour and the browser's tab title. */
export function ScreenChrome({ title, darkTop = false }: { title?: string; darkTop?: boolean }) {
  const t = useT();
  const focused = useIsFocused();
  const dark = usePaletteName() === 'dark';
  useEffect(() => {
    if (focused && Platform.OS === 'web') document.title = dotted(title, t('common.appName'));
  }, [focused, title, t]);
  return focused ? <StatusBar style={darkTop || dark ? 'light' : 'dark'} /> : null;
}
