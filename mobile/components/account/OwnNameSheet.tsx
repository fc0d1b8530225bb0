import { displayName } from '@pathlamp/domain/users';
import type { SheetProps } from '@/components/ui/Dialog';
import { NameSheet } from '@/components/ui/NameSheet';
import { OfflineNotice } from '@/components/ui/Notice';
import { useMe, useUpdateMe } from '@/hooks/me';
import { t } from '@/locales';

export function OwnNameSheet({
  offlineMessage,
  ...sheet
}: Omit<SheetProps, 'children'> & { offlineMessage: string }) {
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
