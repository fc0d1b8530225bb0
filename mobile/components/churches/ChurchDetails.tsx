import { zodResolver } from '@hookform/resolvers/zod';
import { type Church, churchFields } from '@pathlamp/domain/churches';
import ChurchIcon from 'lucide-react-native/icons/church';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SharedSheetActions } from '@/components/ui/SharedSheetActions';
import { Sheet } from '@/components/ui/Sheet';
import { FormField } from '@/components/ui/TextField';
import { useUpdateChurch } from '@/hooks/churches/useChurches';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';

export function useChurchForm(saved?: Church) {
  return useForm({
    resolver: zodResolver(churchFields),
    defaultValues: { name: '', city: '' },
    values: saved && { name: saved.name, city: saved.city },
    // Another admin's change fills in only the fields that haven't been typed in.
    resetOptions: { keepDirtyValues: true },
  });
}

export function ChurchFields({
  form,
  onSubmit,
}: {
  form: ReturnType<typeof useChurchForm>;
  onSubmit: () => void;
}) {
  const t = useT();
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label={t('churches.name')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <FormField
        control={form.control}
        name="city"
        label={t('churches.city')}
        autoCapitalize="words"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

function DetailsForm({ church, onSaved }: { church: Church; onSaved: () => void }) {
  const t = useT();
  const { id: churchId, name, city } = church;
  const form = useChurchForm(church);
  const typed = churchFields.safeParse(useWatch({ control: form.control })).data;
  const update = useUpdateChurch();
  const save = () =>
    void form.handleSubmit((fields) =>
      update.mutate({ churchId, ...fields, replaces: { name, city } }, { onSuccess: onSaved }),
    )();
  return (
    <>
      <ChurchFields form={form} onSubmit={save} />
      <SharedSheetActions
        present={dotted(name, city)}
        chosen={dotted(typed?.name, typed?.city)}
        error={update.error}
      >
        <Button label={t('common.save')} busy={update.isPending} onPress={save} />
      </SharedSheetActions>
    </>
  );
}

export function ChurchDetails({ church, canEdit }: { church: Church; canEdit: boolean }) {
  const t = useT();
  const [editing, setEditing] = useState(false);
  const close = () => setEditing(false);
  const edit = (
    <IconButton
      icon={Pencil}
      label={t('churches.settings.editDetails')}
      tone="accent"
      className="-mr-2"
      onPress={() => setEditing(true)}
    />
  );
  return (
    <Card>
      <Row icon={ChurchIcon} title={church.name} detail={church.city} trailing={canEdit && edit} />
      <Sheet open={editing} title={t('churches.settings.details')} onClose={close}>
        <DetailsForm church={church} onSaved={close} />
      </Sheet>
    </Card>
  );
}
