import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RAIL_WIDTH, WIDE_FROM, WIDTHS } from '@/constants/theme';
import { useRoom } from '@/hooks/ui/useTheme';
import { Entrance } from './Entrance';

export function useGridColumns() {
  const room = useRoom();
  if (room >= WIDTHS.page) return 3;
  return room >= WIDE_FROM - RAIL_WIDTH ? 2 : 1;
}

/** Cards in one column on a phone, and in more as the screen widens. Too few to fill a row are drawn wider. */
export function Grid({ children }: { children: ReactNode }) {
  const cards = Children.toArray(children).filter(isValidElement);
  const most = useGridColumns();
  const columns = Math.min(cards.length, most);
  return (
    <View className="-m-2 flex-row flex-wrap">
      {cards.map((card, index) => (
        <View key={card.key} className="p-2" style={{ width: `${100 / columns}%` }}>
          <Entrance index={index}>{card}</Entrance>
        </View>
      ))}
    </View>
  );
}
