import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  header: {
    list: 'max-w-dialog gap-2',
    chosen: ['basis-[45%] bg-white', 'navy'],
    other: ['basis-[45%] bg-glass-strong', 'white'],
  },
  page: {
    list: 'rounded-button bg-card p-0.5',
    chosen: ['bg-accent', 'on-accent'],
    other: ['bg-card', 'soft'],
  },
} as const;

interface SegmentsProps<Value extends string> {
  label: string;
  options: { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  /** What it stands on. */
  on: keyof typeof LOOKS;
}

/** A choice between views of one screen. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  on,
}: SegmentsProps<Value>) {
  const look = LOOKS[on];
  return (
    <View role="tablist" aria-label={label} className={clsx('flex-row flex-wrap', look.list)}>
      {options.map((option) => {
        const chosen = option.value === value;
        const [ground, tone] = chosen ? look.chosen : look.other;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 grow flex-row items-center justify-center gap-2 rounded-input px-1.5',
              ground,
            )}
          >
            {option.icon && <Icon as={option.icon} tone={tone} size={16} />}
            <Text variant="control" tone={tone}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
