import { router } from 'expo-router';
import BookCheck from 'lucide-react-native/icons/book-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useCertificateList, useWaitingCertificates } from '@/hooks/certificates/useCertificates';
import { useT } from '@/lib/i18n';

/** The way back into a finished course, which no other list holds unless it is public. */
export function FinishedCourses() {
  const t = useT();
  const certificates = useCertificateList().data?.items ?? [];
  const unsent = useWaitingCertificates()
    .filter(({ id }) => !certificates.some(({ courseId }) => courseId === id))
    .map(({ id, title }) => ({ courseId: id, courseTitle: title, newLessons: 0 }));
  const finished = [...unsent, ...certificates.filter(({ courseClosed }) => !courseClosed)];
  if (finished.length === 0) return null;
  return (
    <Section title={t('home.finishedCourses')} icon={CircleCheck}>
      <RowGroup>
        {finished.map(({ courseId, courseTitle, newLessons }) => (
          <Row
            key={courseId}
            icon={BookCheck}
            title={courseTitle}
            detail={newLessons > 0 ? null : t('home.reviewLessons')}
            onPress={() => router.push(`/course/${courseId}`)}
          >
            {newLessons > 0 && (
              <View className="items-start">
                <Badge label={t('courses.newLessons', { count: newLessons })} look="gold" />
              </View>
            )}
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}
