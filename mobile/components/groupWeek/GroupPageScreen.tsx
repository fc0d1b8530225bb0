import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LeadersOnly } from '@/components/tracking/LeadersOnly';
import { FoldingPage } from '@/components/ui/FoldingPage';
import { OutdatedNotice } from '@/components/ui/OutdatedNotice';
import { Screen } from '@/components/ui/Screen';
import { useGroupWeek } from '@/hooks/groupWeek/useGroupWeek';
import { useT } from '@/lib/i18n';
import { GroupPage } from './GroupPage';

function OneGroup() {
  const t = useT();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const { data, refetch } = useGroupWeek(groupId);
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen title={t('groupWeek.page')} parent="/lead" scrolls={false} broad>
      <FoldingPage onRefresh={refetch}>
        <View className="gap-6" style={{ paddingBottom: bottom }}>
          {data && <OutdatedNotice />}
          <GroupPage groupId={groupId} />
        </View>
      </FoldingPage>
    </Screen>
  );
}

export function GroupPageScreen() {
  return <LeadersOnly orGroupLeaders screen={OneGroup} />;
}
