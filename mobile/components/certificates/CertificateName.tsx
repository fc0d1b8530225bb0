import { zodResolver } from '@hookform/resolvers/zod';
import { usersApi } from '@pathlamp/domain/users';
import Award from 'lucide-react-native/icons/award';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ErrorNotice, OfflineNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { useMe, useUpdateMe } from '@/hooks/me';
import { t } from '@/locales';

function NameForm({ name, onSaved }: { name: string; onSaved: () => void }) {
  const updateMe = useUpdateMe();
  const form = useForm({
    resolver: zodResolver(usersApi.update.input.pick({ displayName: true }).required()),
    defaultValues: { displayName: name },
  });
  const save = () => void form.handleSubmit((change) => updateMe.mutate(change, { onSuccess: onSaved }))();
  return (
    <>
      <OfflineNotice message={t('certificates.name.offline')} />
      <FormField
        control={form.control}
        name="displayName"
        label={t('certificates.name.label')}
        hint={t('certificates.name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <ErrorNotice error={updateMe.error} />
      <Button label={t('common.save')} busy={updateMe.isPending} onPress={save} />
    </>
  );
}

/** Shows the name that the certificate will carry, with a way to change it. */
export function CertificateName() {
  const name = useMe().user.displayName ?? '';
  const [editing, setEditing] = useState(false);
  const close = () => setEditing(false);
  return (
    <View className="-my-2 flex-row items-center justify-center gap-2">
      <Icon as={Award} tone="gold-ink" size={16} />
      <Text variant="meta" className="shrink" numberOfLines={2}>
        {t('certificates.name.line', { name })}
      </Text>
      <Button
        label={t('certificates.name.change')}
        aria-label={t('certificates.name.changeLabel')}
        look="plain"
        compact
        onPress={() => setEditing(true)}
      />
      <Sheet open={editing} title={t('certificates.name.title')} onClose={close}>
        <NameForm name={name} onSaved={close} />
      </Sheet>
    </View>
  );
}
