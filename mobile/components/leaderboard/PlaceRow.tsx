import type { BoardRow } from '@pathlamp/domain/leaderboard';
import { clsx } from 'clsx';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFontScale } from '@/hooks/ui/useTheme';
import { dotted, formatCount } from '@/lib/format';
import { useT } from '@/lib/i18n';

const MEDALS = 3;
const MEDAL_SIZE = 30;
/** From this text size, the words need the avatar's room. */
const LARGE_TEXT = 1.3;

function Rank({ rank, scale }: { rank: number; scale: number }) {
  const medal = rank <= MEDALS;
  const size = MEDAL_SIZE * Math.sqrt(scale);
  return (
    <View
      className={clsx('items-center justify-center rounded-full', medal && 'bg-gold')}
      style={{ minWidth: size, minHeight: size }}
    >
      <Text variant="control" tone={medal ? 'night' : 'soft'}>
        {formatCount(rank)}
      </Text>
    </View>
  );
}

function Face({ name, unnamed, isMe }: BoardRow) {
  if (!unnamed) return <Avatar name={name} gold={isMe} />;
  return (
    <View
      className={clsx('h-10 w-10 items-center justify-center rounded-full', isMe ? 'bg-gold' : 'bg-line')}
    >
      <Icon as={User} tone={isMe ? 'night' : 'soft'} />
    </View>
  );
}

/** A row can be opened when it shows someone else's name. */
export function PlaceRow({ row, onOpen }: { row: BoardRow; onOpen?: (row: BoardRow) => void }) {
  const t = useT();
  const { rank, name, points, isMe } = row;
  const named = !row.unnamed;
  const you = isMe && t('leaderboard.you');
  const scale = useFontScale();
  const roomy = scale < LARGE_TEXT;
  const frame = {
    'aria-label': dotted(you, t('leaderboard.row', { rank, name, points })),
    className: clsx(
      'min-h-15.5 flex-row items-center gap-2.5 py-2.5 pl-3 pr-4 web:-outline-offset-2',
      isMe && 'bg-gold-wash',
    ),
    children: (
      <>
        <Rank rank={rank} scale={scale} />
        {roomy && <Face {...row} />}
        <View className={clsx('flex-1 flex-row items-center gap-x-3', !roomy && 'flex-wrap')}>
          <View className="shrink grow">
            <Text variant="strong" tone={named || isMe ? 'ink' : 'soft'} numberOfLines={isMe ? 1 : undefined}>
              {isMe && !roomy ? you : name}
            </Text>
            {isMe && roomy && (
              <Text variant="meta" tone="soft" numberOfLines={1}>
                {named ? you : t('leaderboard.youUnnamed')}
              </Text>
            )}
          </View>
          <Text variant="strong" style={{ fontVariant: ['tabular-nums'] }}>
            {formatCount(points)}
          </Text>
        </View>
      </>
    ),
  };
  if (!onOpen || isMe || !named) return <View accessible role="group" {...frame} />;
  return <Touchable feedback="dim" onPress={() => onOpen(row)} {...frame} />;
}
