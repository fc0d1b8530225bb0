import type { Certificate } from '@pathlamp/domain/certificates';
import Award from 'lucide-react-native/icons/award';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { ExportRow } from '@/components/exports/ExportRow';
import { RowGroup } from '@/components/ui/Card';
import { Pending } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { drawCertificate } from '@/documents/loadQrCodes';
import { useMe } from '@/hooks/accounts/useMe';
import { useCertificates, useWaitingCertificates } from '@/hooks/certificates/useCertificates';
import { dotted, formatDay } from '@/lib/format';
import { useT } from '@/lib/i18n';

function CertificateRow({ certificate }: { certificate: Certificate }) {
  const t = useT();
  const { holderName: name, churchName: church, issuedOn, correctedOn } = certificate;
  const misnamed = useMe().user.displayName !== name && !correctedOn;
  return (
    <ExportRow
      icon={Award}
      tone="gold-ink"
      title={certificate.courseTitle}
      detail={dotted(
        formatDay(issuedOn),
        church && misnamed ? t('certificates.otherName', { name, church }) : church,
      )}
      file={(stationery) => drawCertificate(certificate, stationery)}
    />
  );
}

export function CertificateList() {
  const t = useT();
  const certificates = useCertificates();
  const issued = certificates.data?.items ?? [];
  const waiting = useWaitingCertificates().filter(
    ({ id }) => !issued.some(({ courseId }) => courseId === id),
  );
  const hasNone = issued.length + waiting.length === 0;
  return (
    <Section title={t('certificates.title')} icon={Award}>
      {hasNone && !certificates.data ? (
        <Pending query={certificates} skeletonCards={1} />
      ) : (
        <RowGroup>
          {hasNone && (
            <Row
              icon={Award}
              tone="gold-ink"
              title={t('certificates.empty')}
              detail={t('certificates.emptyHelp')}
            />
          )}
          {waiting.map(({ id, title }) => (
            <Row key={id} icon={Hourglass} title={title} detail={t('certificates.waiting')} />
          ))}
          {issued.map((certificate) => (
            <CertificateRow key={certificate.id} certificate={certificate} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
