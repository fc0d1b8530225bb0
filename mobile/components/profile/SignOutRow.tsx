import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { Row } from '@/components/ui/Row';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useUnsentProgress } from '@/hooks/progress/useUnsentProgress';
import { useHasUnsentWrites } from '@/hooks/sync/useQueuedWrites';
import { useT } from '@/lib/i18n';

export function SignOutRow() {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const { waiting, waitingLessons } = useUnsentProgress();
  const help = useHasUnsentWrites() ? t('profile.unsentWords') : t('profile.signOutHelp');
  return (
    <Card>
      <Row
        icon={LogOut}
        tone="danger"
        title={t('profile.signOut')}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      <Confirm
        open={asking}
        title={t('profile.signOutQuestion')}
        message={waiting.length > 0 ? t('profile.unsent', { count: waitingLessons }) : help}
        confirmLabel={t('profile.signOut')}
        destructive
        onConfirm={useSignOut()}
        onClose={() => setAsking(false)}
      />
    </Card>
  );
}
