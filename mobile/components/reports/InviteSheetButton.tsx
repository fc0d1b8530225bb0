import Printer from 'lucide-react-native/icons/printer';
import { ExportButton } from '@/components/exports/ExportButton';
import { type Invite, inviteSheetFile } from '@/documents/inviteSheet';
import { t } from '@/locales';

/** Shares a sheet with the invite code and its QR. */
export function InviteSheetButton(invite: Invite) {
  return (
    <ExportButton
      label={t('reports.invite.action')}
      icon={Printer}
      look="secondary"
      compact
      file={(stationery) => inviteSheetFile(invite, stationery)}
    />
  );
}
