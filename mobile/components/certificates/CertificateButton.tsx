import Award from 'lucide-react-native/icons/award';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { ExportButton } from '@/components/exports/ExportButton';
import type { ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { drawCertificate } from '@/documents/loadQrCodes';
import { useFindCertificate, useWaitingCertificates } from '@/hooks/certificates/useCertificates';
import { useT } from '@/lib/i18n';
import { useConnection } from '@/stores/connection';

/** Shares the certificate of a finished course. */
export function CertificateButton({ courseId, look }: { courseId: string; look?: ButtonProps['look'] }) {
  const t = useT();
  const findCertificate = useFindCertificate(courseId);
  const waiting = useWaitingCertificates().some(({ id }) => id === courseId);
  const online = useConnection((connection) => connection.online);
  if (waiting && !online) return <Notice tone="idle" icon={Hourglass} message={t('certificates.waiting')} />;
  return (
    <ExportButton
      label={t('certificates.one')}
      icon={Award}
      look={look}
      file={async (stationery) => drawCertificate(await findCertificate(), stationery)}
    />
  );
}
