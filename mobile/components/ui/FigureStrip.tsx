import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useIsCramped } from '@/hooks/ui/useTheme';
import { formatCount } from '@/lib/format';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Figure {
  icon: LucideIcon;
  label: string;
  value: number | undefined;
  /** Makes the figure a filter. */
  onPress?: () => void;
  chosen?: boolean;
}

function Cell({ icon, label, value, onPress, chosen, onCard }: Figure & { onCard: boolean }) {
  const frame = clsx(
    'items-center rounded-input',
    useIsCramped()
      ? 'min-h-11 w-full flex-row flex-wrap gap-x-2 px-2'
      : 'min-w-[5rem] grow gap-0.5 px-1 py-2',
    chosen && 'bg-glass-strong',
  );
  const shown = value === undefined ? '–' : formatCount(value);
  const content = (
    <>
      <View className="flex-row items-center gap-1.5">
        <Icon as={icon} tone={onCard ? 'gold-ink' : 'gold'} size={18} />
        <Text variant="heading" tone={onCard ? 'ink' : 'white'}>
          {shown}
        </Text>
      </View>
      <Text variant="meta" tone={onCard ? 'quiet' : 'mist'}>
        {label}
      </Text>
    </>
  );
  const shared = { className: frame, 'aria-label': `${shown} ${label}`, children: content };
  return onPress ? (
    <Touchable role="checkbox" aria-checked={Boolean(chosen)} onPress={onPress} {...shared} />
  ) : (
    <View accessible role="group" {...shared} />
  );
}

/** A few figures side by side, on the dark header or on a card. */
export function FigureStrip({ figures, onCard = false }: { figures: Figure[]; onCard?: boolean }) {
  return (
    <View
      className={clsx(
        'flex-row flex-wrap p-1.5',
        !onCard && 'rounded-card border border-glass-strong bg-glass',
      )}
    >
      {figures.map((figure) => (
        <Cell key={figure.label} {...figure} onCard={onCard} />
      ))}
    </View>
  );
}
