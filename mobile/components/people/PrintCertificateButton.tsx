import { certificatesApi } from '@pathlamp/domain/certificates';
import Printer from 'lucide-react-native/icons/printer';
import { ExportButton } from '@/components/exports/ExportButton';
import { drawCertificate } from '@/documents/loadQrCodes';
import { useClient } from '@/hooks/client/useServices';
import { useT } from '@/lib/i18n';

/** For a leader, on behalf of someone who has no app to share it from. */
export function PrintCertificateButton({ serial }: { serial: string }) {
  const t = useT();
  const { call } = useClient();
  return (
    <ExportButton
      label={t('people.printCertificate')}
      icon={Printer}
      look="secondary"
      compact
      file={async (stationery) => drawCertificate(await call(certificatesApi.check, { serial }), stationery)}
    />
  );
}
