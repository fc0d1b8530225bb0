import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useLeadsChurch } from '@/hooks/accounts/useMe';
import { useT } from '@/lib/i18n';
import { AddPersonSheet } from './AddPersonSheet';

/** For a top bar. A group's leader can add only a guest. */
export function AddPeopleButton({ churchId, groupId }: { churchId: string; groupId: string | undefined }) {
  const t = useT();
  const leadsChurch = useLeadsChurch(churchId);
  const [adding, setAdding] = useState(false);
  return (
    <>
      <IconButton
        icon={UserPlus}
        label={t(leadsChurch ? 'people.title' : 'people.addGuest')}
        onPress={() =>
          leadsChurch ? router.push({ pathname: '/lead/people', params: { churchId } }) : setAdding(true)
        }
      />
      {adding && <AddPersonSheet churchId={churchId} groupId={groupId} onClose={() => setAdding(false)} />}
    </>
  );
}
