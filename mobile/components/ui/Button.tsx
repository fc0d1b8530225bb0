import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import type { ColorName } from '@/constants/theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const frame = tv({
  base: 'max-w-full flex-row items-center justify-center gap-2 rounded-button py-2',
  variants: {
    look: {
      primary: 'bg-accent px-4',
      secondary: 'bg-accent-wash px-3.5',
      outline: 'border border-field px-4',
      plain: '',
      danger: 'bg-danger-wash px-4',
      gold: 'bg-gold px-4',
      glass: 'bg-glass-strong px-4',
      off: 'bg-line px-4',
    },
    compact: { true: 'min-h-11 min-w-11', false: 'min-h-13' },
  },
});

const TONES = {
  primary: 'on-accent',
  secondary: 'accent',
  outline: 'ink',
  plain: 'accent',
  danger: 'danger',
  gold: 'night',
  glass: 'white',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  /** `gold` and `glass` are for the navy header. */
  look?: keyof typeof TONES;
  compact?: boolean;
  /** Shows a spinner and ignores presses. Unlike a disabled button, it keeps the keyboard's focus. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  look = 'primary',
  compact = false,
  busy,
  disabled,
  className,
  onPress,
  ...touchable
}: ButtonProps) {
  const tone = disabled ? 'soft' : TONES[look];
  return (
    <Touchable
      {...touchable}
      disabled={disabled}
      onPress={() => busy || onPress()}
      aria-busy={busy}
      className={frame({ look: disabled && look !== 'plain' ? 'off' : look, compact, className })}
    >
      {busy ? (
        <View aria-hidden>
          <Spinner tone={tone} />
        </View>
      ) : (
        icon && <Icon as={icon} tone={tone} size={compact ? 17 : 19} />
      )}
      <Text variant={compact ? 'control' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
