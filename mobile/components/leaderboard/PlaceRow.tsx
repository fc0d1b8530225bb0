import type { BoardRow } from '@pathlamp/domain/leaderboard';
import { UNNAMED_LEARNER } from '@pathlamp/domain/users';
import { clsx } from 'clsx';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dotted, formatCount } from '@/lib/format';
import { t } from '@/locales';

const MEDALS = 3;

function Rank({ rank }: { rank: number }) {
  const medal = rank <= MEDALS;
  return (
    <View
      className={clsx('min-h-7.5 min-w-7.5 items-center justify-center rounded-full', medal && 'bg-gold')}
    >
      <Text variant="control" tone={medal ? 'night' : 'soft'}>
        {formatCount(rank)}
      </Text>
    </View>
  );
}

function Face({ name, isMe }: BoardRow) {
  if (name !== UNNAMED_LEARNER) return <Avatar name={name} gold={isMe} />;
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
  const { rank, name, points, isMe } = row;
  const named = name !== UNNAMED_LEARNER;
  const you = isMe && t(named ? 'leaderboard.you' : 'leaderboard.youUnnamed');
  const frame = {
    'aria-label': dotted(you, t('leaderboard.row', { rank, name, points })),
    className: clsx(
      'min-h-15.5 flex-row items-center gap-2.5 py-2.5 pl-3 pr-4 web:-outline-offset-2',
      isMe && 'bg-gold-wash',
    ),
    children: (
      <>
        <View className="max-w-[50%] flex-row flex-wrap items-center justify-center gap-x-2.5">
          <Rank rank={rank} />
          <Face {...row} />
        </View>
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
          <View className="shrink grow basis-[5.5rem]">
            <Text variant="strong" tone={named || isMe ? 'ink' : 'soft'} numberOfLines={2}>
              {name}
            </Text>
            {you && (
              <Text variant="meta" tone="soft" numberOfLines={1}>
                {you}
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
