import { leads, type Membership } from '@pathlamp/domain/churches';
import {
  type Member,
  type MemberFilter,
  memberFilter,
  type MemberSorting,
  memberSorting,
} from '@pathlamp/domain/tracking';
import { clsx } from 'clsx';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { InviteEveryoneButton } from '@/components/invitations/InviteManySheet';
import { AddPeopleButton } from '@/components/people/AddPeopleButton';
import { ListExport } from '@/components/reports/ListExport';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OutdatedNotice } from '@/components/ui/OutdatedNotice';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useGroups } from '@/hooks/groups/useGroups';
import { isFiltering } from '@/hooks/reports/useReports';
import { useMemberTotal } from '@/hooks/tracking/useTracking';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { useIsWide, useRoom } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { LeadersOnly } from './LeadersOnly';
import { MemberFilters } from './MemberFilters';
import { MemberChoiceRow, MemberRow } from './MemberRow';
import { MemberPane } from './MemberScreen';
import { MemberTable } from './MemberTable';
import { PeopleList } from './PeopleList';
import { SelectionActions, useSelection } from './Selection';
import { SelectionBar } from './SelectionBar';
import { useMemberList } from './useMemberList';
import { counted } from './wording';

const TABLE_FROM = 1180;
/** With less room, the filters would take three or four lines of the list's column. */
const FILTERS_UNFOLDED_FROM = 860;
const NO_FILTER = Object.fromEntries(Object.keys(memberFilter.shape).map((name) => [name, undefined]));

function Nobody({ filter, onClear }: { filter: MemberFilter; onClear: () => void }) {
  const t = useT();
  const wording =
    filter.followUp && !filter.query
      ? {
          icon: CircleCheck,
          title: t(filter.followUp === 'mine' ? 'calls.noneOfMine' : 'tracking.filters.allReached'),
        }
      : { icon: SearchX, title: t('tracking.filters.noMatch'), message: t('tracking.filters.noMatchHelp') };
  return (
    <EmptyState {...wording}>
      <Button label={t('tracking.filters.clear')} look="secondary" onPress={onClear} />
    </EmptyState>
  );
}

function Members({ church: { churchId, role } }: { church: Membership }) {
  const t = useT();
  const wide = useIsWide();
  const room = useRoom();
  const asTable = room >= TABLE_FROM;
  // Filters live in the address, so that a reload keeps them. A typed name stays out of the browser's history.
  const [typed, setTyped] = useState('');
  const params = useLocalSearchParams();
  const query = useDebounced(typed.trim()) || undefined;
  // A search also finds those who haven't joined.
  const filter: MemberFilter = { ...memberFilter.safeParse(params).data, query };
  filter.joined ??= query ? 'any' : undefined;
  const listsAllNotJoined = filter.joined === 'false' && !isFiltering({ ...filter, joined: undefined });
  const sorting = memberSorting.safeParse(params).data ?? {};
  const { members, openId, open } = useMemberList(
    { churchId, ...filter },
    wide,
    asTable ? { ...sorting, withPlaces: true } : {},
  );
  const total = useMemberTotal({ churchId, ...filter });
  const hasGroups = Boolean(useGroups(churchId).data?.items.length);
  const selection = useSelection();
  const awaitsJoiners = listsAllNotJoined && leads(role) && Boolean(total);

  function clear() {
    setTyped('');
    router.setParams(NO_FILTER);
  }

  const sort = ({ order, descending }: MemberSorting) =>
    router.setParams({ order, descending: descending ? 'true' : undefined });
  const empty = <Nobody filter={filter} onClear={clear} />;

  const filters = (
    <View className="gap-3 pb-3">
      {members.data && <OutdatedNotice offlineMessage={t('tracking.offline')} />}
      <View className={clsx('gap-3', asTable && 'flex-row items-start')}>
        <View className={asTable ? 'w-[13rem]' : undefined}>
          <SearchField label={t('tracking.filters.search')} value={typed} onChange={setTyped} />
        </View>
        <MemberFilters
          churchId={churchId}
          filter={filter}
          folded={room < FILTERS_UNFOLDED_FROM}
          onChange={(change) => router.setParams(change)}
        />
      </View>
      {awaitsJoiners && <Text variant="meta">{t('people.joinedByCode')}</Text>}
    </View>
  );

  const count = (
    <View className="pb-3 pt-2">
      <Section
        title={total === undefined ? t('tracking.lists.all') : t('tracking.people', counted(total))}
        icon={Users}
        action={
          <SelectionActions selection={selection} listed={members.data ?? []} partial={members.hasNextPage} />
        }
      />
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
      broad
      action={
        <View className="flex-row">
          <AddPeopleButton churchId={churchId} groupId={filter.groupId} />
          <ListExport churchId={churchId} filter={filter} />
        </View>
      }
      footer={
        selection.members ? (
          <SelectionBar churchId={churchId} members={selection.members} onDone={selection.stop} />
        ) : (
          awaitsJoiners && <InviteEveryoneButton churchId={churchId} />
        )
      }
    >
      {asTable && <View className="w-full max-w-[1600px] self-center px-5 pt-2">{filters}</View>}
      <View className={clsx('w-full flex-1 flex-row self-center', asTable ? 'max-w-[1600px]' : 'max-w-page')}>
        {asTable ? (
          <View className="flex-[2.4]">
            <View className="px-5">{count}</View>
            <MemberTable
              hasGroups={hasGroups}
              query={members}
              empty={empty}
              selection={selection}
              sorting={sorting}
              onSort={sort}
              openId={openId}
              onOpen={open}
            />
          </View>
        ) : (
          <View className="flex-1">
            <PeopleList
              query={members}
              header={
                <>
                  {filters}
                  {count}
                </>
              }
              row={row}
              empty={empty}
            />
          </View>
        )}
        {(asTable || (wide && !selection.members)) && (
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
