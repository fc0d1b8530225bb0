import type { Member } from '@pathlamp/domain/tracking';
import { View } from 'react-native';
import { happened } from '@/components/tracking/wording';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/tracking/useTracking';
import { dotted, formatDay } from '@/lib/format';
import { useT } from '@/lib/i18n';

/** What tells a member from another of the same name, for a sheet that is about to change their standing. */
export function WhoThisIs({ churchId, member }: { churchId: string; member: Member }) {
  const t = useT();
  const { contact, courses } = useMember(churchId, member.userId).data ?? {};
  const { joinedAt, lastActivityAt } = member;
  return (
    <View className="-mt-3 gap-0.5">
      {contact?.email ? <Text tone="soft">{contact.email}</Text> : null}
      {contact?.phone ? <Text tone="soft">{contact.phone}</Text> : null}
      <Text variant="meta">
        {dotted(
          lastActivityAt ? happened('lastActivity', lastActivityAt) : t('tracking.notStarted'),
          courses?.find((course) => course.lastActivityAt)?.title,
          t('tracking.joinedOn', { day: formatDay(joinedAt) }),
        )}
      </Text>
    </View>
  );
}
