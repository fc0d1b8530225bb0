import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { useRegenerateCode } from '@/hooks/churches';
import { toast } from '@/lib/toast';
import { t } from '@/locales';

export function RegenerateCode({ churchId }: { churchId: string }) {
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
