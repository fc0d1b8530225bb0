import type { BoardKey, BoardRow } from '@pathlamp/domain/leaderboard';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Card, RowSlice } from '@/components/ui/Card';
import { Pending } from '@/components/ui/Loaded';
import { LongList } from '@/components/ui/LongList';
import { Notice } from '@/components/ui/Notice';
import { OutdatedNotice } from '@/components/ui/OutdatedNotice';
import { useBoard } from '@/hooks/leaderboard/useLeaderboard';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useIsWide } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { NameQuestion } from './NameQuestion';
import { PlaceRow } from './PlaceRow';
import { PlaceSheet } from './PlaceSheet';
import { PointsGuide } from './PointsGuide';

function MyPlace({ me }: { me: BoardRow | null }) {
  const t = useT();
  return (
    <View role="region" aria-label={t('leaderboard.yourPlace')} className="px-5 pb-3 pt-2">
      {me ? (
        <Card className="border-2 border-gold">
          <PlaceRow row={me} />
        </Card>
      ) : (
        <Notice icon={EyeOff} message={t('leaderboard.removed')} />
      )}
    </View>
  );
}

export function BoardList({ board }: { board: BoardKey }) {
  const t = useT();
  const query = useBoard(board);
  const wide = useIsWide();
  const [sheet, setSheet] = useState<{ row: BoardRow; open: boolean }>();
  const rows = query.data?.items ?? [];
  const guide = <PointsGuide scope={board.scope} />;
  return (
    <View className="w-full max-w-page flex-1 flex-row self-center">
      <View className="flex-1">
        <LongList
          data={rows}
          tabIndex={0}
          keyExtractor={({ rank }) => String(rank)}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ padding: 20 }}
          {...usePullToRefresh(query.refetch)}
          ListHeaderComponent={
            query.data ? (
              <View className="gap-4">
                <OutdatedNotice offlineMessage={t('leaderboard.offline')} />
                {board.scope === 'global' && query.data.me && <NameQuestion />}
                <View />
              </View>
            ) : (
              <Pending query={query} skeletonCards={4} />
            )
          }
          ListFooterComponent={wide || !query.data ? null : <View className="pt-6">{guide}</View>}
          renderItem={({ item, index }) => (
            <RowSlice index={index} count={rows.length}>
              <PlaceRow row={item} onOpen={(row) => setSheet({ row, open: true })} />
            </RowSlice>
          )}
        />
        {query.data && <MyPlace me={query.data.me} />}
      </View>
      {wide && (
        <View className="w-2/5">
          <ScrollView tabIndex={0} contentContainerClassName="py-5 pl-1 pr-5">
            {guide}
          </ScrollView>
        </View>
      )}
      {sheet && (
        <PlaceSheet
          key={sheet.row.name}
          {...sheet}
          board={board}
          onClose={() => setSheet({ ...sheet, open: false })}
        />
      )}
    </View>
  );
}
