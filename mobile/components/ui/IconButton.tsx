import type { LucideIcon } from 'lucide-react-native';
import { tv } from 'tailwind-variants/lite';
import type { ColorName } from '@/constants/theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const frame = tv({
  base: 'items-center justify-center',
  variants: {
    look: {
      plain: 'h-11 w-11 rounded-full',
      scrim: 'h-11 w-11 rounded-full bg-scrim',
      glass: 'h-11 w-11 rounded-button bg-glass-strong',
      outline: 'min-h-13 w-13 rounded-button border border-field',
    },
  },
});

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: LucideIcon;
  label: string;
  look?: keyof typeof frame.variants.look;
  tone?: ColorName;
}

export function IconButton({ icon, label, look = 'plain', tone, className, ...touchable }: IconButtonProps) {
  return (
    <Touchable
      {...touchable}
      aria-label={label}
      className={frame({ look, className })}
      style={touchable.disabled && { opacity: 0.35 }}
    >
      <Icon as={icon} size={22} tone={tone ?? (look === 'scrim' || look === 'glass' ? 'white' : 'ink')} />
    </Touchable>
  );
}
