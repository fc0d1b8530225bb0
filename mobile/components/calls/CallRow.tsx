import type { Member } from '@pathlamp/domain/tracking';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import { useState } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useHasFellowLeaders } from '@/hooks/calls/useCalls';
import { useClient } from '@/hooks/client/useServices';
import { dotted, shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { useCallHolder } from './CallRemark';
import { HandCallSheet } from './HandCallSheet';

/** On a member's page: who has their call, or the way to ask someone. */
export function CallRow({ churchId, member }: { churchId: string; member: Member }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const holder = useCallHolder(member);
  const fellows = useHasFellowLeaders(churchId);
  const { call, due } = member;
  if (useClient().userId === member.userId || !(call || fellows)) return null;
  const asked =
    call &&
    t(call.handedBy ? 'calls.askedBy' : 'calls.askedOn', {
      name: call.handedBy ?? '',
      day: shortDay(call.handedAt),
    });
  return (
    <>
      <RowGroup>
        <Row
          icon={PhoneForwarded}
          title={holder ?? t('calls.hand')}
          detail={dotted(asked, due === 'missed-meetings' && t('groupWeek.missedTwo'))}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {open && <HandCallSheet churchId={churchId} members={[member]} onClose={() => setOpen(false)} />}
    </>
  );
}
