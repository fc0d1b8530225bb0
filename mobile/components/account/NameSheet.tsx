import { zodResolver } from '@hookform/resolvers/zod';
import { usersApi } from '@pathlamp/domain/users';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import type { SheetProps } from '@/components/ui/Dialog';
import { ErrorNotice, OfflineNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { FormField } from '@/components/ui/TextField';
import { useMe, useUpdateMe } from '@/hooks/me';
import { t } from '@/locales';

function NameForm({ onSaved }: { onSaved: () => void }) {
  const updateMe = useUpdateMe();
  const form = useForm({
    resolver: zodResolver(usersApi.update.input),
    defaultValues: { displayName: useMe().user.displayName ?? '' },
  });
  const save = () => void form.handleSubmit((change) => updateMe.mutate(change, { onSuccess: onSaved }))();
  return (
    <>
      <FormField
        control={form.control}
        name="displayName"
        label={t('accounts.name.label')}
        hint={t('accounts.name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <ErrorNotice error={updateMe.error} />
      <Button label={t('common.save')} busy={updateMe.isPending} onPress={save} />
    </>
  );
}

export function NameSheet({
  offlineMessage,
  ...sheet
}: Omit<SheetProps, 'children'> & { offlineMessage: string }) {
  return (
    <Sheet {...sheet}>
      <OfflineNotice message={offlineMessage} />
      <NameForm onSaved={sheet.onClose} />
    </Sheet>
  );
}
