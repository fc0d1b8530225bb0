import { type PersonFields as Details, personFields } from '@pathlamp/domain/people';
import type { MemberDetail } from '@pathlamp/domain/tracking';
import { router } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { InviteRow } from '@/components/invitations/InviteRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SharedSheetActions } from '@/components/ui/SharedSheetActions';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLeadsChurch } from '@/hooks/accounts/useMe';
import { useCorrectPerson, useErasePerson } from '@/hooks/people/usePeople';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { PersonFields, usePersonForm } from './PersonFields';
import { RemoveGuestRow } from './RemoveGuest';

interface RecordProps {
  churchId: string;
  member: MemberDetail;
}

const inWords = ({ displayName, email, phone }: Partial<Details>) => dotted(displayName, email, phone);

function CorrectSheet({ churchId, member, onClose }: RecordProps & { onClose: () => void }) {
  const t = useT();
  const form = usePersonForm({ name: member.displayName, ...member.contact });
  const { dirtyFields } = form.formState;
  const typed = useWatch({ control: form.control });
  const present = { displayName: member.displayName, ...member.contact };
  const [opened] = useState(present);
  const correct = useCorrectPerson();
  // Only what was typed over is sent, so that another leader's change to the rest stands.
  const typedOver = (fields: object) =>
    Object.fromEntries(Object.entries(fields).filter(([name]) => name in dirtyFields));
  // Tidied as they would be stored, or a save whose reply was lost would look like someone else's change.
  const contested = Object.entries(typedOver(personFields.safeParse(typed).data ?? typed)).filter(
    ([name]) => present[name as keyof Details] !== opened[name as keyof Details],
  );
  const chosen = { ...present, ...Object.fromEntries(contested) };
  const save = form.handleSubmit((fields) =>
    correct.mutate(
      { ...typedOver(fields), replaces: typedOver(present), churchId, userId: member.userId },
      { onSuccess: onClose },
    ),
  );
  return (
    <Sheet open title={t('people.correct')} onClose={onClose}>
      <PersonFields form={form} onSubmit={save} />
      <Text variant="meta">{t('people.correctHelp')}</Text>
      <SharedSheetActions present={inWords(present)} chosen={inWords(chosen)} error={correct.error}>
        <Button label={t('common.save')} busy={correct.isPending} onPress={() => save()} />
      </SharedSheetActions>
    </Sheet>
  );
}

/** What a leader can do with a person who has no account. For anyone else it draws nothing. */
export function RecordActions({ churchId, member, onErased }: RecordProps & { onErased?: () => void }) {
  const t = useT();
  const { userId, displayName: name } = member;
  const [open, setOpen] = useState<'correct' | 'erase'>();
  const erase = useErasePerson();
  const leadsChurch = useLeadsChurch(churchId);
  if (member.joined) return null;
  if (!leadsChurch) return <RemoveGuestRow churchId={churchId} guest={member} onRemoved={onErased} />;

  const close = () => setOpen(undefined);
  function onSuccess() {
    close();
    onErased?.();
    toast(t('people.erased', { name }));
  }

  return (
    <Section title={t('people.noAccount')} icon={UserRound}>
      <RowGroup>
        <InviteRow churchId={churchId} member={member} />
        <Row icon={Pencil} title={t('people.correct')} onPress={() => setOpen('correct')} />
        <Row
          icon={Merge}
          title={t('people.merge.row')}
          detail={t('people.merge.rowHelp')}
          onPress={() => router.push({ pathname: `/lead/merge/${userId}`, params: { churchId } })}
        />
        <Row
          icon={Trash}
          tone="danger"
          title={t('people.erase')}
          trailing={null}
          onPress={() => setOpen('erase')}
        />
      </RowGroup>
      {open === 'correct' && <CorrectSheet churchId={churchId} member={member} onClose={close} />}
      <Confirm
        open={open === 'erase'}
        destructive
        title={t('people.eraseQuestion', { name })}
        message={t('people.eraseHelp')}
        confirmLabel={t('people.eraseConfirm')}
        busy={erase.isPending}
        error={erase.error}
        onClose={close}
        onConfirm={() => erase.mutate({ churchId, userId }, { onSuccess })}
      />
    </Section>
  );
}
