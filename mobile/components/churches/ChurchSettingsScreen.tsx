import type { Membership } from '@pathlamp/domain/churches';
import type { Member } from '@pathlamp/domain/tracking';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { CorrectCertificateRow } from '@/components/certificates/CorrectCertificate';
import { ChurchTimeAndMail } from '@/components/timeZones/ChurchTimeAndMail';
import { LeadersOnly } from '@/components/tracking/LeadersOnly';
import { MemberRow } from '@/components/tracking/MemberRow';
import { openMember } from '@/components/tracking/navigation';
import { PeopleList } from '@/components/tracking/PeopleList';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { ListWithPanel } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { useMembership } from '@/hooks/accounts/useMe';
import { useChurch } from '@/hooks/churches/useChurches';
import { useMembers } from '@/hooks/tracking/useTracking';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { dotted, shortDay } from '@/lib/format';
import { t, useT } from '@/lib/i18n';
import { ChurchDetails } from './ChurchDetails';
import { InviteCard } from './InviteCard';
import { RegenerateCode } from './RegenerateCode';
import { RoleSheet } from './RoleSheet';

const roleOptions = () => [
  { value: undefined, label: t('tracking.filters.all') },
  { value: 'leader' as const, label: t('churches.settings.leaders') },
  { value: 'admin' as const, label: t('churches.settings.admins') },
];

function About({ churchId, isAdmin }: { churchId: string; isAdmin: boolean }) {
  const t = useT();
  const query = useChurch(churchId);
  const logo = useMembership(churchId)?.churchLogo;
  return (
    <Loaded query={query} skeletonCards={2}>
      {(church) => (
        <>
          <ChurchDetails church={church} canEdit={isAdmin} />
          <Section title={t('churches.invite.title')} icon={UserPlus}>
            <InviteCard churchName={church.name} logo={logo} inviteCode={church.inviteCode} source={query}>
              {isAdmin && <RegenerateCode churchId={churchId} />}
            </InviteCard>
          </Section>
          {isAdmin && <ChurchTimeAndMail church={church} />}
          {isAdmin && (
            <RowGroup>
              <Row
                icon={UserX}
                title={t('churches.removed.title')}
                detail={t('churches.removed.rowHelp')}
                onPress={() => router.navigate('/lead/removed')}
              />
              <CorrectCertificateRow churchId={churchId} />
            </RowGroup>
          )}
        </>
      )}
    </Loaded>
  );
}

function Settings({ church }: { church: Membership }) {
  const t = useT();
  const { churchId } = church;
  const isAdmin = church.role === 'admin';
  const [typed, setTyped] = useState('');
  const [role, setRole] = useState<Member['role']>();
  const [editing, setEditing] = useState<Member>();
  const members = useMembers({
    churchId,
    role,
    joined: 'true',
    order: 'name',
    query: useDebounced(typed.trim()),
  });

  const header = (about: ReactNode) => (
    <View className="gap-6 pb-3">
      {about}
      <Section title={t('churches.settings.members')} icon={Users}>
        <SearchField label={t('tracking.filters.search')} value={typed} onChange={setTyped} />
        <Chips label={t('churches.settings.role')} options={roleOptions()} value={role} onChange={setRole} />
      </Section>
    </View>
  );

  const row = (member: Member) => (
    <MemberRow
      member={member}
      detail={dotted(
        member.userId === church.userId && t('churches.settings.you'),
        t('churches.settings.joined', { day: shortDay(member.joinedAt) }),
      )}
      trailing={
        <Badge
          label={t(`churches.roles.${member.role}`)}
          look={member.role === 'disciple' ? 'neutral' : 'gold'}
        />
      }
      onPress={() => (isAdmin ? setEditing(member) : openMember(churchId, member.userId))}
    />
  );

  return (
    <Screen title={t('churches.settings.title')} parent="/lead" scrolls={false} broad>
      <ListWithPanel panel={<About churchId={churchId} isAdmin={isAdmin} />}>
        {(about) => (
          <PeopleList
            query={members}
            header={header(about)}
            row={row}
            empty={
              <EmptyState
                icon={SearchX}
                title={t('tracking.filters.noMatch')}
                message={t('tracking.filters.noMatchHelp')}
              />
            }
          />
        )}
      </ListWithPanel>
      {editing && <RoleSheet church={church} member={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

export function ChurchSettingsScreen() {
  return <LeadersOnly screen={Settings} />;
}
