import { usersApi } from '@pathlamp/domain/accounts/user';
import { certificatesApi } from '@pathlamp/domain/certificates';
import type { Membership } from '@pathlamp/domain/churches';
import { type LogoRef, logosApi, NO_LOGO } from '@pathlamp/domain/logos';
import { useChangeMe } from '@/hooks/accounts/useMe';
import { useWrite } from '@/hooks/client/useRequests';
import { useClient, useServices } from '@/hooks/client/useServices';
import { useFileSending } from '@/hooks/media/useUpload';
import { refresh } from '@/services/client/queries';
import { sendDocument } from '@/services/imports/sendDocument';
import { logoRead } from './useLogo';

const refreshes = [usersApi.me, certificatesApi.list];

export function useChangeLogo({ churchId, churchLogo }: Membership, onSaved: () => void) {
  const { origin } = useServices();
  const client = useClient();
  const changeMe = useChangeMe();
  const change = { churchId, replaces: churchLogo?.key ?? NO_LOGO };

  const show = (logo: LogoRef | null) =>
    changeMe((me) => ({
      ...me,
      memberships: me.memberships.map((own) =>
        own.churchId === churchId ? { ...own, churchLogo: logo } : own,
      ),
    }));

  const upload = useFileSending(
    (file, transfer) =>
      client
        .withToken((token) => sendDocument(logosApi.save, change, file, { origin, token, ...transfer }))
        // Also after a failure: it may have been saved all the same, or another admin's may be there now.
        .finally(() => void refresh(client.queryClient, refreshes)),
    (logo) => {
      client.queryClient.setQueryData(logoRead(client, logo.key).queryKey, logo);
      show({ key: logo.key, aspect: logo.aspect });
      onSaved();
    },
  );
  const remove = useWrite(logosApi.remove, { refreshes, onSuccess: () => show(null) });
  return { change, upload, remove };
}
