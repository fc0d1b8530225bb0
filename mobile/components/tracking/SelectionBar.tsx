import type { Member } from '@pathlamp/domain/tracking';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { HandCallSheet } from '@/components/calls/HandCallSheet';
import { ExportButton } from '@/components/exports/ExportButton';
import { FollowUpButton } from '@/components/followUps/FollowUpButton';
import { PutInGroupSheet } from '@/components/groups/PutInGroupSheet';
import { InviteManySheet } from '@/components/invitations/InviteManySheet';
import { ShareCsv } from '@/components/reports/ListExport';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLeadsChurch } from '@/hooks/accounts/useMe';
import { useHasFellowLeaders } from '@/hooks/calls/useCalls';
import { useClient } from '@/hooks/client/useServices';
import { useGroups } from '@/hooks/groups/useGroups';
import { formatItems } from '@/lib/format';
import { useT } from '@/lib/i18n';

interface SelectionBarProps {
  churchId: string;
  members: Member[];
  onDone: () => void;
}

/** What can be done with the members who are ticked. */
export function SelectionBar({ churchId, members, onDone }: SelectionBarProps) {
  const t = useT();
  const leadsChurch = useLeadsChurch(churchId);
  const groups = useGroups(churchId).data?.items ?? [];
  const ownId = useClient().userId;
  const fellows = useHasFellowLeaders(churchId);
  const [open, setOpen] = useState<'group' | 'invite' | 'call'>();
  const sheet = { members, onDone, onClose: () => setOpen(undefined) };
  const lesser = { look: 'secondary', compact: true } as const;
  const filter = { joined: 'any', userIds: members.map(({ userId }) => userId).join() } as const;
  return (
    <>
      {members.length > 0 && (
        <Text variant="meta" numberOfLines={1}>
          {t('people.selected', {
            count: members.length,
            names: formatItems(members.map(({ displayName }) => displayName)),
          })}
        </Text>
      )}
      {members.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {leadsChurch && groups.length > 0 && (
            <Button
              {...lesser}
              className="grow"
              label={t('people.group.title')}
              icon={Users}
              onPress={() => setOpen('group')}
            />
          )}
          {leadsChurch && members.some(({ joined }) => !joined) && (
            <Button
              {...lesser}
              className="grow"
              label={t('invitations.row')}
              icon={Send}
              onPress={() => setOpen('invite')}
            />
          )}
          {fellows && members.some(({ userId }) => userId !== ownId) && (
            <Button
              {...lesser}
              className="grow"
              label={t('calls.handBriefly')}
              icon={PhoneForwarded}
              onPress={() => setOpen('call')}
            />
          )}
          <View className="grow">
            <ExportButton
              {...lesser}
              label={t('people.export')}
              options={(sharing) => <ShareCsv churchId={churchId} filter={filter} {...sharing} />}
            />
          </View>
        </View>
      )}
      <FollowUpButton churchId={churchId} members={members} isSelection onSaved={onDone} />
      {open === 'call' && <HandCallSheet {...sheet} churchId={churchId} />}
      {open === 'group' && <PutInGroupSheet {...sheet} groups={groups} />}
      {open === 'invite' && <InviteManySheet {...sheet} churchId={churchId} />}
    </>
  );
}
