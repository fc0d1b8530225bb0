import { type Dashboard, headcount, type Member } from '@pathlamp/domain/tracking';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import UserRound from 'lucide-react-native/icons/user-round';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { type Loadable, Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMemberCounts } from '@/hooks/tracking/useTracking';
import { formatCount } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toldApart } from '@/lib/names';
import { MemberRow } from './MemberRow';
import { type Listing, openMembers } from './navigation';
import { counted } from './wording';

const SHOWN = 5;

interface NeediestMembersProps {
  dashboard: Dashboard;
  listing: Listing;
  members: Loadable<Member[]>;
  openId: string | undefined;
  onOpen: (userId: string) => void;
}

/** The head of the member list, with the ways into the rest of it. */
export function NeediestMembers({ dashboard, listing, members, openId, onOpen }: NeediestMembersProps) {
  const t = useT();
  const { churchId, status, groupId } = listing;
  const total = formatCount(headcount(dashboard.members, status));
  const mine = { churchId, groupId, followUp: 'mine' } as const;
  const handed = useMemberCounts(mine).data?.followUpsDue ?? 0;
  const showsDue = dashboard.followUpsDue > 0 && (!status || status === 'idle');
  return (
    <Section
      title={t(`tracking.lists.${status ?? 'all'}`)}
      icon={HandHeart}
      action={
        <Button
          label={t('tracking.seeAll', { total })}
          look="plain"
          compact
          onPress={() => openMembers(listing)}
        />
      }
    >
      <Loaded query={members} skeletonCards={2}>
        {(items) => (
          <RowGroup>
            {toldApart(items)
              .slice(0, SHOWN)
              .map((member) => (
                <MemberRow
                  key={member.userId}
                  member={member}
                  highlighted={member.userId === openId}
                  onPress={() => onOpen(member.userId)}
                />
              ))}
            {items.length === 0 && (
              <Text tone="soft" className="p-6 text-center">
                {t(`tracking.nobody.${status ?? 'all'}`)}
              </Text>
            )}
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
