import type { BoardKey } from '@pathlamp/domain/leaderboard';
import Church from 'lucide-react-native/icons/church';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { View } from 'react-native';
import { ChurchSwitcher } from '@/components/churches/ChurchSwitcher';
import { Hero } from '@/components/ui/Hero';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useMe, useSelectedChurch } from '@/hooks/accounts/useMe';
import { t, useT } from '@/lib/i18n';
import { BoardList } from './BoardList';
import { JoinInvitation } from './JoinInvitation';

const scopeOptions = () => [
  { value: 'church' as const, label: t('leaderboard.church'), icon: Church },
  { value: 'global' as const, label: t('leaderboard.global'), icon: Globe },
];

export function LeaderboardScreen() {
  const t = useT();
  const { memberships } = useMe();
  const churchId = useSelectedChurch()?.churchId;
  const [chosen, setChosen] = useState<BoardKey['scope']>();
  const scope = chosen ?? (churchId ? 'church' : 'global');
  const board = { scope, churchId: scope === 'church' ? churchId : undefined };
  return (
    <View className="flex-1">
      <Hero title={t('common.tabs.leaderboard')}>
        <View>
          <Text variant="title" tone="white" heading={1}>
            {t('common.tabs.leaderboard')}
          </Text>
          {memberships.length > 1 && <ChurchSwitcher />}
        </View>
        <Segments
          on="header"
          label={t('leaderboard.scope')}
          options={scopeOptions()}
          value={scope}
          onChange={setChosen}
        />
      </Hero>
      {scope === 'church' && !churchId ? (
        <JoinInvitation />
      ) : (
        <BoardList key={board.churchId ?? scope} board={board} />
      )}
    </View>
  );
}
