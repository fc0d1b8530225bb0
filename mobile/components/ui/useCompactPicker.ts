import { useColors, usePaletteName } from '@/hooks/ui/useTheme';

/** How iOS's picker of a day or a time looks in a form. */
export function useCompactPicker(label: string) {
  return {
    accessibilityLabel: label,
    display: 'compact',
    accentColor: useColors().accent,
    themeVariant: usePaletteName() === 'dark' ? 'dark' : 'light',
    style: { alignSelf: 'flex-start' },
  } as const;
}
