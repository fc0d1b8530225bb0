import { type Church, churchFields } from '@pathlamp/domain/churches';
import ChurchIcon from 'lucide-react-native/icons/church';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ChurchLogo } from '@/components/logos/ChurchLogo';
import { LogoRow } from '@/components/logos/LogoRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SharedSheetActions } from '@/components/ui/SharedSheetActions';
import { Sheet } from '@/components/ui/Sheet';
import { useMembership } from '@/hooks/accounts/useMe';
import { useUpdateChurch } from '@/hooks/churches/useChurches';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { ChurchFields, useChurchForm } from './ChurchFields';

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
  const membership = useMembership(church.id);
  const logo = membership?.churchLogo;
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
    <>
      <RowGroup>
        <Row
          {...(logo
            ? { leading: <ChurchLogo logo={logo} height={Math.min(40, 88 / logo.aspect)} /> }
            : { icon: ChurchIcon })}
          title={church.name}
          detail={church.city}
          trailing={canEdit && edit}
        />
        {canEdit && membership && <LogoRow church={membership} />}
      </RowGroup>
      <Sheet open={editing} title={t('churches.settings.details')} onClose={close}>
        <DetailsForm church={church} onSaved={close} />
      </Sheet>
    </>
  );
}
