import { certificatesApi } from '@pathlamp/domain/certificates';
import { router } from 'expo-router';
import BookCheck from 'lucide-react-native/icons/book-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { KEEP_ALWAYS, useRead } from '@/hooks/requests';
import { t } from '@/locales';

/** The way back into a finished course, which no other list holds unless it is public. */
export function FinishedCourses() {
  const certificates = useRead(certificatesApi.list, {}, { keep: KEEP_ALWAYS }).data?.items;
  if (!certificates?.length) return null;
  return (
    <Section title={t('home.finishedCourses')} icon={CircleCheck}>
      <RowGroup>
        {certificates.map(({ courseId, courseTitle }) => (
          <Row
            key={courseId}
            icon={BookCheck}
            title={courseTitle}
            detail={t('home.reviewLessons')}
            onPress={() => router.push(`/course/${courseId}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
