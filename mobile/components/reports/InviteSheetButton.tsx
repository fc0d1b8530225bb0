import type { LogoRef } from '@pathlamp/domain/logos';
import Printer from 'lucide-react-native/icons/printer';
import { ExportButton } from '@/components/exports/ExportButton';
import type { Invite } from '@/documents/inviteSheet';
import { drawInviteSheet } from '@/documents/loadQrCodes';
import { useT } from '@/lib/i18n';

/** Shares a sheet with the invite code, as it is at this moment, and its QR. */
export function InviteSheetButton({
  readInvite,
  logo,
}: {
  readInvite: () => Promise<Invite>;
  logo: LogoRef | null | undefined;
}) {
  const t = useT();
  return (
    <ExportButton
      label={t('reports.invite.action')}
      icon={Printer}
      look="secondary"
      compact
      file={async (stationery) =>
        drawInviteSheet({ ...(await readInvite()), logo: await stationery.readLogo(logo) }, stationery)
      }
    />
  );
}
