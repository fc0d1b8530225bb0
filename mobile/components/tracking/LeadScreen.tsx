import { leads, type Membership, oversees } from '@pathlamp/domain/churches';
import {
  type Dashboard,
  headcount,
  MEMBER_STATUSES,
  type MemberFilter,
  memberFilter,
} from '@pathlamp/domain/tracking';
import { clsx } from 'clsx';
import { Redirect, router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Settings from 'lucide-react-native/icons/settings';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { ChurchSwitcher } from '@/components/churches/ChurchSwitcher';
import { GroupFilter } from '@/components/groups/GroupFilter';
import { GroupPage, GroupPageRest } from '@/components/groupWeek/GroupPage';
import { LedGroups } from '@/components/groupWeek/LedGroups';
import { ChurchReportRow } from '@/components/reports/ChurchReportRow';
import { DashboardExports } from '@/components/reports/DashboardExports';
import { RecordsRow } from '@/components/reports/RecordsRow';
import { TimeZoneQuestion } from '@/components/timeZones/TimeZoneQuestion';
import { RowGroup } from '@/components/ui/Card';
import { FoldingPage } from '@/components/ui/FoldingPage';
import { Hero } from '@/components/ui/Hero';
import { Loaded } from '@/components/ui/Loaded';
import { OutdatedNotice } from '@/components/ui/OutdatedNotice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMembership, useSelectChurch, useSelectedChurch } from '@/hooks/accounts/useMe';
import { useClient } from '@/hooks/client/useServices';
import { useLedGroups } from '@/hooks/groupWeek/useGroupWeek';
import { useDashboard } from '@/hooks/tracking/useTracking';
import { useIsWide, useRoom } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { CourseCountsList } from './CourseCountsList';
import { FirstSteps } from './FirstSteps';
import { LeadTools } from './LeadTools';
import { MemberPane } from './MemberScreen';
import { NeediestMembers } from './NeediestMembers';
import { useMemberList } from './useMemberList';
import { WeeklyChart } from './WeeklyChart';

const THREE_COLUMNS_FROM = 1280;
const STATUS_ICONS = { 'on-track': TrendingUp, idle: Clock, done: CircleCheck };

/** The filter lives in the address, so that a reload keeps it, and lapses with a change of church. */
function useFilter(churchId: string): MemberFilter {
  const params = useLocalSearchParams();
  const { status, groupId } = memberFilter.safeParse(params).data ?? {};
  return params.churchId === churchId ? { status, groupId } : { status: undefined, groupId: undefined };
}

/** Selects the church that a link names, and says so meanwhile. A later change of church clears the address. */
function useArrivalByLink() {
  const linked = useMembership(useLocalSearchParams<{ churchId?: string }>().churchId)?.churchId;
  const other = linked === useSelectedChurch()?.churchId ? undefined : linked;
  const [arriving, setArriving] = useState(true);
  if (arriving && !other) setArriving(false);
  const selectChurch = useSelectChurch();
  const focused = useIsFocused();
  useEffect(() => {
    if (!other || !focused) return;
    if (arriving) selectChurch(other);
    else router.setParams({ churchId: undefined, status: undefined, groupId: undefined });
  });
  return arriving;
}

function Lead({ church: { churchId, role } }: { church: Membership }) {
  const t = useT();
  const filter = useFilter(churchId);
  const listing = { churchId, ...filter };
  const narrow = (change: MemberFilter) => router.setParams({ ...listing, ...change });
  const scope = { churchId, groupId: filter.groupId };
  const dashboard = useDashboard(scope);
  const led = useLedGroups(churchId).data ?? [];
  const onlyGroupId = !leads(role) && led.length === 1 ? led[0]?.id : undefined;
  const shownGroupId = filter.groupId ?? onlyGroupId;
  const { members, openId, open } = useMemberList(listing);
  const { queryClient } = useClient();
  const wide = useIsWide();
  const column = clsx('gap-6', wide && 'flex-1');
  const toolsApart = useRoom() >= THREE_COLUMNS_FROM;

  const figures = MEMBER_STATUSES.map((status) => ({
    icon: STATUS_ICONS[status],
    label: t(`tracking.statuses.${status}`),
    value: dashboard.data && headcount(dashboard.data.members, status),
    chosen: filter.status === status,
    onPress: () => narrow({ status: filter.status === status ? undefined : status }),
  }));

  const tools = (
    <>
      <LeadTools {...scope} />
      <Section title={t('churches.yourChurch')} icon={Church}>
        <RowGroup>
          {leads(role) && (
            <Row
              icon={Settings}
              title={t('churches.settings.title')}
              detail={t('churches.settings.rowHelp')}
              onPress={() => router.navigate('/lead/settings')}
            />
          )}
          {leads(role) && (
            <Row
              icon={UserPlus}
              title={t('people.title')}
              detail={t('people.rowHelp')}
              onPress={() => router.navigate('/lead/people')}
            />
          )}
          <ChurchReportRow {...scope} />
          <RecordsRow {...scope} />
        </RowGroup>
      </Section>
    </>
  );

  const sections = (data: Dashboard) => (
    <>
      <OutdatedNotice offlineMessage={t('tracking.offline')} />
      <View className={wide ? 'flex-row gap-5' : 'gap-6'}>
        <View className={column}>
          {leads(role) && !filter.groupId && <FirstSteps churchId={churchId} dashboard={data} />}
          {wide && <WeeklyChart scope={scope} />}
          <NeediestMembers
            dashboard={data}
            listing={listing}
            members={members}
            openId={openId}
            onOpen={open}
          />
          {shownGroupId && <GroupPageRest groupId={shownGroupId} />}
          <CourseCountsList scope={scope} courses={data.courses} canEdit={leads(role)} />
          {!wide && <WeeklyChart scope={scope} />}
        </View>
        <View className={column}>
          {openId && <MemberPane key={openId} churchId={churchId} userId={openId} />}
          {!toolsApart && tools}
        </View>
        {toolsApart && <View className={column}>{tools}</View>}
      </View>
    </>
  );

  return (
    <View className="flex-1">
      <Hero title={t('common.tabs.lead')} continues>
        <View className="flex-row flex-wrap items-center gap-3">
          <View className="min-w-[6rem] flex-1">
            <Text variant="title" tone="white" heading={1}>
              {t('common.tabs.lead')}
            </Text>
            <ChurchSwitcher />
          </View>
          <DashboardExports churchId={churchId} filter={filter} />
        </View>
      </Hero>
      <FoldingPage figures={figures} onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <TimeZoneQuestion churchId={churchId} />
        {(!onlyGroupId || filter.groupId) && (
          <GroupFilter {...scope} onChange={(groupId) => narrow({ groupId })} />
        )}
        {!filter.status && (shownGroupId ? <GroupPage groupId={shownGroupId} /> : <LedGroups groups={led} />)}
        <Loaded query={dashboard}>{sections}</Loaded>
      </FoldingPage>
    </View>
  );
}

export function LeadScreen() {
  const church = useSelectedChurch();
  if (useArrivalByLink()) return null;
  return church && oversees(church) ? <Lead key={church.churchId} church={church} /> : <Redirect href="/" />;
}
