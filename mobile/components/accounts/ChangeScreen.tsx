import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useT } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';

export function finishChange(message: string) {
  toast(message);
  goBack('/account');
}

/** One form that changes how someone signs in. */
export function ChangeScreen({ title, children }: { title: string; children: ReactNode }) {
  const t = useT();
  return (
    <Screen title={title} parent="/account">
      <OfflineNotice message={t('accounts.needsConnection')} />
      <Card className="gap-4 p-5">{children}</Card>
    </Screen>
  );
}
