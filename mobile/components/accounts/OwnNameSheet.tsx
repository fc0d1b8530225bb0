import { displayName } from '@pathlamp/domain/accounts/user';
import type { SheetProps } from '@/components/ui/Dialog';
import { NameSheet } from '@/components/ui/NameSheet';
import { OfflineNotice } from '@/components/ui/Notice';
import { useMe, useUpdateMe } from '@/hooks/accounts/useMe';
import { useT } from '@/lib/i18n';

export function OwnNameSheet({
  offlineMessage,
  ...sheet
}: Omit<SheetProps, 'children'> & { offlineMessage: string }) {
  const t = useT();
  const updateMe = useUpdateMe();
  return (
    <NameSheet
      {...sheet}
      rule={displayName}
      initial={useMe().user.displayName ?? ''}
      label={t('accounts.name.label')}
      hint={t('accounts.name.hint')}
      autoComplete="name"
      autoCapitalize="words"
      submitLabel={t('common.save')}
      busy={updateMe.isPending}
      error={updateMe.error}
      onSubmit={(name) => updateMe.mutate({ displayName: name }, { onSuccess: sheet.onClose })}
    >
      <OfflineNotice message={offlineMessage} />
    </NameSheet>
  );
}
