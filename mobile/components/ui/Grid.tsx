import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { WIDE_FROM, WIDTHS } from '@/constants/theme';
import { Entrance } from './Entrance';

export function useGridColumns() {
  const { width } = useWindowDimensions();
  if (width >= WIDTHS.page) return 3;
  return width >= WIDE_FROM ? 2 : 1;
}

/** Cards in one column on a phone, and in more as the screen widens. */
export function Grid({ children }: { children: ReactNode }) {
  const columns = useGridColumns();
  return (
    <View className="-m-2 flex-row flex-wrap">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((card, index) => (
          <View key={card.key} className="p-2" style={{ width: `${100 / columns}%` }}>
            <Entrance index={index}>{card}</Entrance>
          </View>
        ))}
    </View>
  );
}
