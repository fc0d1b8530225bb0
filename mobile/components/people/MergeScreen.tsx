import type { Membership } from '@pathlamp/domain/churches';
import type { MemberDetail } from '@pathlamp/domain/tracking';
import { router, useLocalSearchParams } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import { LeadersOnly } from '@/components/tracking/LeadersOnly';
import { MemberRow } from '@/components/tracking/MemberRow';
import { PeopleSearch } from '@/components/tracking/PeopleSearch';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Loaded, Pending } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useGroupMembers } from '@/hooks/groups/useGroups';
import { useMergePerson } from '@/hooks/people/usePeople';
import { useMember } from '@/hooks/tracking/useTracking';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { SideBySide } from './SideBySide';

const PARENT = '/lead/members';

interface MergeProps {
  churchId: string;
  record: MemberDetail;
}

function ChooseMember({ churchId, record, onChoose }: MergeProps & { onChoose: (userId: string) => void }) {
  const t = useT();
  const [search, setSearch] = useState('');
  const members = useGroupMembers(churchId, undefined, search);
  return (
    <Screen title={t('people.merge.title')} parent={PARENT} scrolls={false}>
      <PeopleSearch
        query={{ ...members, data: members.data?.filter(({ userId }) => userId !== record.userId) }}
        search={search}
        onSearch={setSearch}
        empty={{ title: t('groups.noMatch'), message: t('groups.noMatchHelp') }}
        row={(member) => <MemberRow member={member} onPress={() => onChoose(member.userId)} />}
      >
        <Text tone="soft">{t('people.merge.choose', { name: record.displayName })}</Text>
      </PeopleSearch>
    </Screen>
  );
}

function Compare({ churchId, record, userId, onBack }: MergeProps & { userId: string; onBack: () => void }) {
  const t = useT();
  const member = useMember(churchId, userId);
  const merge = useMergePerson();
  const [asking, setAsking] = useState(false);
  const names = { from: record.displayName, into: member.data?.displayName ?? '' };

  function onSuccess() {
    setAsking(false);
    router.dismissTo({ pathname: PARENT, params: { churchId } });
    toast(t('people.merge.done', names));
  }

  return (
    <Screen
      title={t('people.merge.title')}
      parent={PARENT}
      footer={
        <>
          <Button
            label={t('people.merge.start')}
            icon={Merge}
            disabled={!member.data}
            onPress={() => setAsking(true)}
          />
          <Button label={t('people.merge.other')} look="plain" compact onPress={onBack} />
        </>
      }
    >
      <Loaded query={member}>{(into) => <SideBySide churchId={churchId} pair={[record, into]} />}</Loaded>
      <Confirm
        open={asking}
        title={t('people.merge.question', names)}
        message={t('people.merge.help')}
        confirmLabel={t('people.merge.title')}
        busy={merge.isPending}
        error={merge.error}
        onClose={() => setAsking(false)}
        onConfirm={() => merge.mutate({ churchId, userId, fromId: record.userId }, { onSuccess })}
      />
    </Screen>
  );
}

function MergeRecord({ church: { churchId } }: { church: Membership }) {
  const t = useT();
  const query = useMember(churchId, useLocalSearchParams<{ recordId: string }>().recordId);
  const [userId, setUserId] = useState<string>();
  const record = query.data;
  if (!record || record.joined) {
    return (
      <Screen title={t('people.merge.title')} parent={PARENT}>
        {record ? <Notice message={t('people.merge.onlyRecords')} /> : <Pending query={query} />}
      </Screen>
    );
  }
  return userId ? (
    <Compare churchId={churchId} record={record} userId={userId} onBack={() => setUserId(undefined)} />
  ) : (
    <ChooseMember churchId={churchId} record={record} onChoose={setUserId} />
  );
}

export function MergeScreen() {
  return <LeadersOnly screen={MergeRecord} />;
}
