import type { Person } from '@pathlamp/domain/groups';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { Row } from '@/components/ui/Row';
import { useNewGuestIds, useRemoveGuest } from '@/hooks/people/usePeople';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { isRefusal } from '@/services/api/errors';

interface GuestProps {
  churchId: string;
  guest: Person;
  onRemoved?: () => void;
}

export function RemoveGuestQuestion({
  churchId,
  guest,
  onRemoved,
  onClose,
}: GuestProps & { onClose: () => void }) {
  const t = useT();
  const { userId, displayName: name } = guest;
  const remove = useRemoveGuest();
  function onSuccess() {
    onClose();
    onRemoved?.();
    toast(t('people.removeGuest.done', { name }));
  }
  function onError(error: unknown) {
    if (!isRefusal(error, 404)) return;
    onClose();
    toast(t('people.removeGuest.gone', { name }), 'error');
  }
  return (
    <Confirm
      open
      destructive
      title={t('people.removeGuest.question', { name })}
      message={t('people.removeGuest.help')}
      confirmLabel={t('people.removeGuest.confirm')}
      busy={remove.isPending}
      error={remove.error}
      onConfirm={() => remove.mutate({ churchId, userId }, { onSuccess, onError })}
      onClose={onClose}
    />
  );
}

/** It draws nothing unless they are a new guest. */
export function RemoveGuestRow(props: GuestProps) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const isNew = useNewGuestIds({ churchId: props.churchId }).includes(props.guest.userId);
  return (
    <>
      {isNew && (
        <RowGroup>
          <Row
            icon={UserMinus}
            tone="danger"
            title={t('people.removeGuest.row')}
            trailing={null}
            onPress={() => setAsking(true)}
          />
        </RowGroup>
      )}
      {asking && <RemoveGuestQuestion {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
