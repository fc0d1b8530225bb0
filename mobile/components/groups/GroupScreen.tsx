import type { Group } from '@pathlamp/domain/groups';
import type { Member } from '@pathlamp/domain/tracking';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { openGroupPage } from '@/components/groupWeek/navigation';
import { ListExport } from '@/components/reports/ListExport';
import { NotALeader } from '@/components/tracking/LeadersOnly';
import { MemberRow } from '@/components/tracking/MemberRow';
import { PeopleSearch } from '@/components/tracking/PeopleSearch';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { SidePanel } from '@/components/ui/Columns';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useSelectedChurch } from '@/hooks/accounts/useMe';
import { useGroup, useGroupMembers } from '@/hooks/groups/useGroups';
import { useIsWide } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { isRefusal } from '@/services/api/errors';
import { GroupActions } from './GroupActions';
import { GroupInvite } from './GroupInvite';
import { GroupMemberSheet, isLeaderOf } from './GroupMemberSheet';
import { describeGroup } from './GroupSearch';

function Summary({ group, offersInvite }: { group: Group; offersInvite: boolean }) {
  const t = useT();
  const open = (page: string) => () => router.navigate(`/groups/${group.id}/${page}`);
  return (
    <View>
      <Text variant="hero" heading={2}>
        {group.name}
      </Text>
      <View className="mb-3 flex-row items-center gap-2">
        <Text variant="small" tone="soft" className="flex-1">
          {describeGroup(group)}
        </Text>
        <GroupActions group={group} />
      </View>
      <RowGroup className="mb-4">
        <Row
          icon={CalendarDays}
          title={t('groupWeek.page')}
          detail={t('groupWeek.pageHelp')}
          onPress={() => openGroupPage(group)}
        />
      </RowGroup>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('groups.addPeople')}
          icon={UserPlus}
          compact
          className="grow"
          onPress={open('add')}
        />
        {offersInvite && (
          <Button
            label={t('groups.invite')}
            icon={QrCode}
            look="secondary"
            compact
            className="grow"
            onPress={open('invite')}
          />
        )}
      </View>
    </View>
  );
}

function Members({ group, children }: { group: Group; children: ReactNode }) {
  const t = useT();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Member>();
  return (
    <>
      <PeopleSearch
        query={useGroupMembers(group.churchId, group.id, search)}
        search={search}
        onSearch={setSearch}
        empty={{ title: t('groups.noMembers'), message: t('groups.noMembersHelp') }}
        row={(member) => (
          <MemberRow
            member={member}
            onPress={() => setChosen(member)}
            {...(isLeaderOf(group, member) && { detail: t('groups.leader'), gold: true })}
          />
        )}
      >
        {children}
      </PeopleSearch>
      {chosen && <GroupMemberSheet group={group} person={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}

export function GroupScreen() {
  const t = useT();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const group = useGroup(groupId);
  const church = useSelectedChurch();
  const wide = useIsWide();
  if (isRefusal(group.error, 403)) return <NotALeader church={church} />;
  return (
    <Screen
      title={t('groups.group')}
      parent="/groups"
      scrolls={!group.data}
      broad
      action={group.data && <ListExport churchId={group.data.churchId} filter={{ groupId }} />}
    >
      <Loaded query={group}>
        {(data) => (
          <SidePanel
            panel={
              wide && (
                <>
                  <Summary group={data} offersInvite={false} />
                  <Section title={t('groups.inviteTitle')} icon={QrCode}>
                    <GroupInvite group={data} />
                  </Section>
                </>
              )
            }
          >
            <Members group={data}>{!wide && <Summary group={data} offersInvite />}</Members>
          </SidePanel>
        )}
      </Loaded>
    </Screen>
  );
}
