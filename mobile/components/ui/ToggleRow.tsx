import { clsx } from 'clsx';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Row } from './Row';

type ToggleRowProps = Pick<ComponentProps<typeof Row>, 'title' | 'detail' | 'icon' | 'disabled'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A longer detail runs on under the switch, and not down a narrow strip beside it. */
const WORDY_FROM = 50;

/** The whole row is the switch, which makes it an easy target. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps) {
  const knob = (
    <View className={clsx('w-12 rounded-full p-0.5', value ? 'items-end bg-accent' : 'items-start bg-field')}>
      <View className="h-6 w-6 rounded-full bg-card" />
    </View>
  );
  const wordy = (row.detail?.length ?? 0) > WORDY_FROM;
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      besideTitle={wordy && knob}
      trailing={!wordy && knob}
    />
  );
}
