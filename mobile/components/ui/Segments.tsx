import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  label: string;
  options: { value: Value; label: string; icon: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice between views of one screen, for the dark header. */
export function Segments<Value extends string>({ label, options, value, onChange }: SegmentsProps<Value>) {
  return (
    <View role="tablist" aria-label={label} className="max-w-dialog flex-row flex-wrap gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'navy' : 'white';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 min-w-[45%] grow flex-row items-center justify-center gap-2 rounded-input px-1.5',
              chosen ? 'bg-white' : 'bg-glass-strong',
            )}
          >
            <Icon as={option.icon} tone={tone} size={16} />
            <Text variant="control" tone={tone}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
