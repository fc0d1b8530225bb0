import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

/** A card of short statements. */
export function Bullets({ points }: { points: readonly string[] }) {
  return (
    <Card role="list" className="gap-3 p-4">
      {points.map((point) => (
        <View key={point} role="listitem" className="flex-row gap-2.5">
          <Text aria-hidden tone="gold-ink">
            •
          </Text>
          <Text className="flex-1">{point}</Text>
        </View>
      ))}
    </Card>
  );
}
