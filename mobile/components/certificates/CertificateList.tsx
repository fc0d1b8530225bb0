import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import { RowGroup } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useCertificates } from '@/hooks/certificates';
import { dotted, formatDay } from '@/lib/format';
import { t } from '@/locales';

export function CertificateList() {
  return (
    <Section title={t('certificates.title')} icon={Award}>
      <Loaded query={useCertificates()} skeletonCards={1}>
        {({ items }) => (
          <RowGroup>
            {items.length === 0 && (
              <Row
                icon={Award}
                tone="gold-ink"
                title={t('certificates.empty')}
                detail={t('certificates.emptyHelp')}
              />
            )}
            {items.map((certificate) => (
              <Row
                key={certificate.id}
                icon={Award}
                tone="gold-ink"
                title={certificate.courseTitle}
                detail={dotted(certificate.churchName, formatDay(certificate.issuedOn))}
                onPress={() => router.navigate(`/course/${certificate.courseId}`)}
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
