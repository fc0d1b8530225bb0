import { leads, type Membership, oversees } from '@pathlamp/domain/churches';
import {
  type Dashboard,
  headcount,
  MEMBER_STATUSES,
  memberFilter,
  type MemberFilter,
} from '@pathlamp/domain/tracking';
import { Redirect, router, useIsFocused, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { ChurchSwitcher } from '@/components/churches/ChurchSwitcher';
import { GroupFilter } from '@/components/groups/GroupFilter';
import { GroupRecord, GroupThisWeek } from '@/components/groupWeek/GroupPage';
import { LedGroups } from '@/components/groupWeek/LedGroups';
import { DashboardExports } from '@/components/reports/DashboardExports';
import { TimeZoneQuestion } from '@/components/timeZones/TimeZoneQuestion';
import { Column, Columns } from '@/components/ui/Columns';
import { FoldingPage } from '@/components/ui/FoldingPage';
import { Hero } from '@/components/ui/Hero';
import { Loaded } from '@/components/ui/Loaded';
import { OutdatedNotice } from '@/components/ui/OutdatedNotice';
import { Text } from '@/components/ui/Text';
import { useMembership, useSelectChurch, useSelectedChurch } from '@/hooks/accounts/useMe';
import { useClient } from '@/hooks/client/useServices';
import { useLedGroups } from '@/hooks/groupWeek/useGroupWeek';
import { useDashboard, useMembers } from '@/hooks/tracking/useTracking';
import { useIsWide } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { CourseCountsList } from './CourseCountsList';
import { FirstSteps, isUntouched } from './FirstSteps';
import { LeadTools } from './LeadTools';
import { NeediestMembers } from './NeediestMembers';
import { WeeklyChart } from './WeeklyChart';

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
  const wide = useIsWide();
  const filter = useFilter(churchId);
  const listing = { churchId, ...filter };
  const narrow = (change: MemberFilter) => router.setParams({ ...listing, ...change });
  const scope = { churchId, groupId: filter.groupId };
  const dashboard = useDashboard(scope);
  const led = useLedGroups(churchId).data ?? [];
  const onlyGroupId = !leads(role) && led.length === 1 ? led[0]?.id : undefined;
  const shownGroupId = filter.groupId ?? onlyGroupId;
  const members = useMembers(listing);
  const { queryClient } = useClient();
  const wholeChurch = leads(role) && !filter.groupId;
  const untouched = wholeChurch && dashboard.data !== undefined && isUntouched(dashboard.data);

  // "1 on track" would be the founder.
  const alone =
    wholeChurch && !filter.status && dashboard.data !== undefined && headcount(dashboard.data.members) <= 1;

  const figures = MEMBER_STATUSES.map((status) => ({
    icon: STATUS_ICONS[status],
    label: t(`tracking.statuses.${status}`),
    value: dashboard.data && headcount(dashboard.data.members, status),
    chosen: filter.status === status,
    onPress: () => narrow({ status: filter.status === status ? undefined : status }),
  }));

  const week =
    !filter.status && (shownGroupId ? <GroupThisWeek groupId={shownGroupId} /> : <LedGroups groups={led} />);

  function sections(data: Dashboard) {
    const people = <NeediestMembers dashboard={data} listing={listing} members={members} />;
    const record = shownGroupId && <GroupRecord groupId={shownGroupId} />;
    const courses = !untouched && (
      <CourseCountsList scope={scope} courses={data.courses} canEdit={leads(role)} />
    );
    const chart = data.courses.length > 0 && <WeeklyChart scope={scope} />;
    const tools = <LeadTools {...scope} untouched={untouched} />;
    if (!wide)
      return (
        <>
          {people}
          {record}
          {courses}
          {chart}
          {tools}
        </>
      );
    // Beside the people to call stands their group's week or, for the whole church, its courses.
    return (
      <Columns>
        <Column>
          {people}
          {shownGroupId ? courses : week}
          {chart}
          {shownGroupId && tools}
        </Column>
        <Column>
          {shownGroupId ? week : courses}
          {record || tools}
        </Column>
      </Columns>
    );
  }

  const page = (
    <>
      {!(wide && dashboard.data) && week}
      <Loaded query={dashboard}>
        {(data) => (
          <>
            <OutdatedNotice offlineMessage={t('tracking.offline')} />
            {wholeChurch && !filter.status && (
              <FirstSteps churchId={churchId} dashboard={data} members={members.data} />
            )}
            {sections(data)}
          </>
        )}
      </Loaded>
    </>
  );

  return (
    <View className="flex-1">
      <Hero title={t('common.tabs.lead')} continues={!alone}>
        <View className="flex-row flex-wrap items-center gap-3">
          <View className="min-w-[6rem] flex-1">
            <Text variant="title" tone="white" heading={1}>
              {t('common.tabs.lead')}
            </Text>
            <ChurchSwitcher />
          </View>
          {!untouched && <DashboardExports churchId={churchId} filter={filter} />}
        </View>
      </Hero>
      <FoldingPage
        figures={alone ? undefined : figures}
        onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      >
        <TimeZoneQuestion churchId={churchId} />
        {(!onlyGroupId || filter.groupId) && (
          <GroupFilter {...scope} onChange={(groupId) => narrow({ groupId })} />
        )}
        {page}
      </FoldingPage>
    </View>
  );
}

export function LeadScreen() {
  const church = useSelectedChurch();
  if (useArrivalByLink()) return null;
  return church && oversees(church) ? <Lead key={church.churchId} church={church} /> : <Redirect href="/" />;
}
