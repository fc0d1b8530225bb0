import type { Membership } from '@pathlamp/domain/churches';
import { headcount, type Member, type MemberFilter, memberFilter } from '@pathlamp/domain/tracking';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { FollowUpButton } from '@/components/followUps/FollowUpButton';
import { ListExport } from '@/components/reports/ListExport';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OutdatedNotice } from '@/components/ui/OutdatedNotice';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { useMemberCounts } from '@/hooks/tracking/useTracking';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { useIsWide } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { LeadersOnly } from './LeadersOnly';
import { MemberFilters } from './MemberFilters';
import { MemberChoiceRow, MemberRow } from './MemberRow';
import { MemberPane } from './MemberScreen';
import { PeopleList } from './PeopleList';
import { SelectionActions, useSelection } from './Selection';
import { useMemberList } from './useMemberList';
import { counted } from './wording';

const NO_FILTER = Object.fromEntries(Object.keys(memberFilter.shape).map((name) => [name, undefined]));

function Nobody({ filter, onClear }: { filter: MemberFilter; onClear: () => void }) {
  const t = useT();
  const wording =
    filter.followUp && !filter.query
      ? { icon: CircleCheck, title: t('tracking.filters.allReached') }
      : { icon: SearchX, title: t('tracking.filters.noMatch'), message: t('tracking.filters.noMatchHelp') };
  return (
    <EmptyState {...wording}>
      <Button label={t('tracking.filters.clear')} look="secondary" onPress={onClear} />
    </EmptyState>
  );
}

function Members({ church: { churchId } }: { church: Membership }) {
  const t = useT();
  // Filters live in the address, so that a reload keeps them. A typed name stays out of the browser's history.
  const [typed, setTyped] = useState('');
  const filter = {
    ...memberFilter.safeParse(useLocalSearchParams()).data,
    query: useDebounced(typed.trim()) || undefined,
  };
  const { members, openId, open } = useMemberList({ churchId, ...filter });
  const counts = useMemberCounts({ churchId, ...filter }).data;
  const selection = useSelection();
  const wide = useIsWide();

  function clear() {
    setTyped('');
    router.setParams(NO_FILTER);
  }

  const header = (
    <View className="gap-3 pb-3">
      {members.data && <OutdatedNotice offlineMessage={t('tracking.offline')} />}
      <SearchField label={t('tracking.filters.search')} value={typed} onChange={setTyped} />
      <MemberFilters churchId={churchId} filter={filter} onChange={(change) => router.setParams(change)} />
      <View className="mt-2">
        <Section
          title={counts ? t('tracking.people', counted(headcount(counts.members))) : t('tracking.lists.all')}
          icon={Users}
          action={
            <SelectionActions
              selection={selection}
              listed={members.data ?? []}
              partial={members.hasNextPage}
            />
          }
        />
      </View>
    </View>
  );

  const row = (member: Member) =>
    selection.members ? (
      <MemberChoiceRow
        member={member}
        chosen={selection.has(member)}
        onPress={() => selection.toggle(member)}
      />
    ) : (
      <MemberRow member={member} highlighted={member.userId === openId} onPress={() => open(member.userId)} />
    );

  return (
    <Screen
      title={t('tracking.lists.all')}
      parent="/lead"
      scrolls={false}
      action={<ListExport churchId={churchId} filter={filter} />}
      footer={
        selection.members && (
          <FollowUpButton churchId={churchId} members={selection.members} onSaved={selection.stop} />
        )
      }
    >
      <View className="w-full max-w-page flex-1 flex-row self-center">
        <View className="flex-1">
          <PeopleList
            query={members}
            header={header}
            row={row}
            empty={<Nobody filter={filter} onClear={clear} />}
          />
        </View>
        {wide && !selection.members && (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            className="flex-1"
            contentContainerClassName="gap-6 pb-10 pl-1 pr-5 pt-2"
          >
            {openId ? (
              <MemberPane key={openId} churchId={churchId} userId={openId} />
            ) : (
              <EmptyState
                icon={UserRound}
                title={t('tracking.member.choose')}
                message={t('tracking.member.chooseHelp')}
              />
            )}
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

export function MembersScreen() {
  return <LeadersOnly orGroupLeaders screen={Members} />;
}
