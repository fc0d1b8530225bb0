import type { Membership } from '@pathlamp/domain/churches';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { Confirm } from '@/components/ui/Confirm';
import { Row } from '@/components/ui/Row';
import { useLeaveChurch } from '@/hooks/churches/useChurches';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';

export function LeaveChurchRow({
  church: { churchId, userId, role, churchName: name },
}: {
  church: Membership;
}) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const leave = useLeaveChurch();

  function ask() {
    leave.reset();
    setAsking(true);
  }

  return (
    <>
      <Row icon={DoorOpen} tone="danger" title={t('churches.leave.row', { name })} onPress={ask} />
      <Confirm
        open={asking}
        onClose={() => setAsking(false)}
        title={t('churches.leave.question', { name })}
        message={[t('churches.leave.help'), role === 'admin' && t('churches.leave.adminHelp')]
          .filter(Boolean)
          .join('\n\n')}
        confirmLabel={t('churches.leave.confirm')}
        destructive
        busy={leave.isPending}
        error={leave.error}
        onConfirm={() =>
          leave.mutate({ churchId, userId }, { onSuccess: () => toast(t('churches.leave.done', { name })) })
        }
      />
    </>
  );
}
