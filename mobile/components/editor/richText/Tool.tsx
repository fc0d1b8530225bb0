import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps } from 'react';

export function Tool({
  icon: Glyph,
  label,
  ...button
}: ComponentProps<'button'> & { icon: LucideIcon; label: string }) {
  return (
    // The text keeps its focus, and with it the selection and the keyboard.
    <button
      type="button"
      title={label}
      aria-label={label}
      onMouseDown={(event) => event.preventDefault()}
      {...button}
    >
      <Glyph size={20} color="currentColor" />
    </button>
  );
}
