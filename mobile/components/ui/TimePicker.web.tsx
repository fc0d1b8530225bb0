import { fontFor } from '@/constants/fonts';
import { RADII } from '@/constants/theme';
import { useColors, usePaletteName } from '@/hooks/ui/useTheme';
import type { TimePickerProps } from './TimePicker';

export function TimePicker({ label, value, onChange }: TimePickerProps) {
  const { card, field, ink } = useColors();
  const style = {
    alignSelf: 'flex-start',
    minHeight: 48,
    padding: '0 16px',
    border: `1px solid ${field}`,
    borderRadius: RADII.input,
    background: card,
    color: ink,
    colorScheme: usePaletteName() === 'dark' ? 'dark' : 'light',
    fontFamily: fontFor(400).fontFamily,
    fontSize: '1rem',
  };
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={style}
    />
  );
}
