import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Ornament } from './Ornament';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TILES = { accent: 'bg-accent-wash', 'gold-ink': 'bg-gold-wash', danger: 'bg-danger-wash' };

interface RowProps extends Partial<Omit<TouchableProps, 'children'>> {
  title: string;
  detail?: string | null;
  /** Drawn on a tile, in `tone`. Use `leading` for anything else. */
  icon?: LucideIcon;
  tone?: keyof typeof TILES;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this says otherwise. */
  trailing?: ReactNode;
  /** Stands at the end of the title's line, which leaves the words below it the whole width. */
  besideTitle?: ReactNode;
  highlighted?: boolean;
  children?: ReactNode;
}

export function IconTile({ icon, tone = 'accent' }: { icon: LucideIcon; tone?: keyof typeof TILES }) {
  return (
    <Ornament className={clsx('h-10 w-10 items-center justify-center rounded-input', TILES[tone])}>
      <Icon as={icon} tone={tone} />
    </Ornament>
  );
}

export function Row({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  besideTitle,
  highlighted,
  children,
  onPress,
  className,
  ...touchable
}: RowProps) {
  const frame = clsx(
    'min-h-15 flex-row items-center gap-3 px-4 py-3',
    highlighted && 'bg-gold-wash',
    className,
  );
  const heading = (
    <Text variant="strong" tone={tone === 'danger' ? 'danger' : 'ink'} className="min-w-0 shrink">
      {title}
    </Text>
  );
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View className="flex-1 gap-0.5">
        {besideTitle ? (
          <View className="flex-row items-center justify-between gap-2">
            {heading}
            {besideTitle}
          </View>
        ) : (
          heading
        )}
        {detail ? <Text variant="meta">{detail}</Text> : null}
        {children}
      </View>
      {trailing === undefined && onPress ? (
        <Ornament>
          <Icon as={ChevronRight} tone="quiet" size={18} />
        </Ornament>
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View className={frame}>{content}</View>;
  return (
    <Touchable
      {...touchable}
      onPress={onPress}
      feedback="dim"
      className={clsx(frame, 'web:-outline-offset-2')}
    >
      {content}
    </Touchable>
  );
}
