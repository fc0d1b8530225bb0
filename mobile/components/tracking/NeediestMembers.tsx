import { type Dashboard, headcount, type Member } from '@pathlamp/domain/tracking';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { type Loadable, Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useClient } from '@/hooks/client/useServices';
import { useHandedCallCount } from '@/hooks/tracking/useTracking';
import { formatCount } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toldApart } from '@/lib/names';
import { MemberRow } from './MemberRow';
import { type Listing, openMember, openMembers } from './navigation';
import { counted } from './wording';

const SHOWN = 5;

interface NeediestMembersProps {
  dashboard: Dashboard;
  listing: Listing;
  members: Loadable<Member[]>;
}

/** The head of the member list, with the ways into the rest of it. Nobody is offered themselves to call. */
export function NeediestMembers({ dashboard, listing, members }: NeediestMembersProps) {
  const t = useT();
  const { userId } = useClient();
  const { churchId, status, groupId } = listing;
  const count = headcount(dashboard.members, status);
  // Under a figure, the list must hold everyone whom the figure counts.
  const isOffered = (member: Member) => status !== undefined || member.userId !== userId;
  const mine = { churchId, groupId, followUp: 'mine' } as const;
  const handed = useHandedCallCount({ churchId, groupId }, dashboard.followUpsDue > 0);
  const showsDue = dashboard.followUpsDue > 0 && (!status || status === 'idle');
  return (
    <Section
      title={t(`tracking.lists.${status ?? 'all'}`)}
      icon={HandHeart}
      action={
        (count > 1 || status) && (
          <Button
            label={t('tracking.seeAll', { total: formatCount(count) })}
            look="plain"
            compact
            onPress={() => openMembers(listing)}
          />
        )
      }
    >
      <Loaded query={members} skeletonCards={2}>
        {(items) => (
          <RowGroup>
            {toldApart(items)
              .filter(isOffered)
              .slice(0, SHOWN)
              .map((member) => (
                <MemberRow
                  key={member.userId}
                  member={member}
                  onPress={() => openMember(churchId, member.userId)}
                />
              ))}
            {!items.some(isOffered) &&
              (status ? (
                <Text tone="soft" className="p-6 text-center">
                  {t(`tracking.nobody.${status}`)}
                </Text>
              ) : (
                <Row icon={Users} title={t('tracking.nobody.all')} detail={t('tracking.nobodyHelp')} />
              ))}
            {handed > 0 && (
              <Button
                label={t('calls.handedToYou', { count: handed })}
                icon={PhoneForwarded}
                look="plain"
                compact
                className="mx-4 my-1"
                onPress={() => openMembers(mine)}
              />
            )}
            {showsDue && (
              <Button
                label={t('tracking.dueCount', counted(dashboard.followUpsDue))}
                icon={PhoneOutgoing}
                look="plain"
                compact
                className="mx-4 my-1"
                onPress={() => openMembers({ churchId, groupId, followUp: 'due' })}
              />
            )}
            {dashboard.notJoined > 0 && !status && (
              <Button
                label={t('people.notJoined', { count: dashboard.notJoined })}
                icon={UserRound}
                look="plain"
                compact
                className="mx-4 my-1"
                onPress={() => openMembers({ churchId, groupId, joined: 'false' })}
              />
            )}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
