import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { spokenIn } from '@/lib/spokenIn';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export function Chip({ label, chosen, ...touchable }: TouchableProps & { label: string; chosen: boolean }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      {...touchable}
      className={clsx(
        'min-h-11 min-w-11 max-w-full items-center justify-center rounded-full border px-4',
        chosen ? 'border-accent bg-accent' : 'border-line bg-card',
      )}
    >
      <Text variant="control" tone={chosen ? 'on-accent' : 'ink'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipsProps<Value> {
  label: string;
  options: { value: Value; label: string; language?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** One line that scrolls from edge to edge, instead of wrapping. */
  scrolls?: boolean;
  /** Another control, at the head of a line that scrolls. */
  before?: ReactNode;
}

/** A choice of one. */
export function Chips<Value>({ label, options, value, onChange, scrolls, before }: ChipsProps<Value>) {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row gap-2', !scrolls && 'max-w-full flex-wrap')}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          {...spokenIn(option.language)}
          role="radio"
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      <View className="flex-row gap-2 px-5">
        {before}
        {group}
      </View>
    </ScrollView>
  );
}
