import { clsx } from 'clsx';
import { Children, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_SHADOW } from '@/constants/theme';
import { SlideGuard } from './TapGuard';

export function Card({ className, style, ...view }: ViewProps) {
  return (
    <View
      {...view}
      className={clsx('overflow-hidden rounded-card bg-card', className)}
      style={[CARD_SHADOW, style]}
    />
  );
}

/** A card of rows with a line between each two. It draws nothing without a row. */
export function RowGroup({ children, ...card }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card {...card}>
      {rows.map((row, index) => (
        <View key={row.key} className={clsx('border-line', index > 0 ? 'border-t' : 'border-t-0')}>
          {row}
          <SlideGuard place={index} />
        </View>
      ))}
    </Card>
  );
}

/** One row of a virtual list, drawn as its slice of a `RowGroup`. */
export function RowSlice({ index, count, children }: ViewProps & { index: number; count: number }) {
  return (
    <View
      className={clsx(
        'overflow-hidden border-line bg-card',
        // Android clips away the content of a view whose border width is unset again, so it is always given.
        index === 0 ? 'rounded-t-card border-t-0' : 'border-t',
        index === count - 1 && 'rounded-b-card',
      )}
    >
      {children}
      <SlideGuard place={index} />
    </View>
  );
}
