import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { useRegenerateCode } from '@/hooks/churches/useChurches';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';

export function RegenerateCode({ churchId }: { churchId: string }) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const regenerate = useRegenerateCode();

  function onSuccess() {
    setAsking(false);
    toast(t('churches.invite.regenerated'));
  }

  return (
    <>
      <Button
        label={t('churches.invite.regenerate')}
        icon={RefreshCw}
        look="plain"
        compact
        onPress={() => setAsking(true)}
      />
      <Confirm
        open={asking}
        onClose={() => setAsking(false)}
        title={t('churches.invite.regenerateQuestion')}
        message={t('churches.invite.regenerateHelp')}
        confirmLabel={t('churches.invite.regenerateConfirm')}
        destructive
        busy={regenerate.isPending}
        error={regenerate.error}
        onConfirm={() => regenerate.mutate({ churchId }, { onSuccess })}
      />
    </>
  );
}
