import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from './Text';

interface ProgressBarProps {
  percent: number;
  /** What is being measured, for screen readers. */
  label: string;
  caption?: string;
  done?: boolean;
}

export function ProgressBar({ percent, label, caption, done }: ProgressBarProps) {
  return (
    <View className="flex-row items-center gap-2.5">
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        className="h-1.5 flex-1 overflow-hidden rounded-full bg-line"
      >
        <View className={clsx('h-full', done ? 'bg-done' : 'bg-accent')} style={{ width: `${percent}%` }} />
      </View>
      {caption ? <Text variant="control">{caption}</Text> : null}
    </View>
  );
}
