import type { CourseDetail } from '@pathlamp/domain/courses';
import { nextLesson } from '@pathlamp/domain/progress/completion';
import BookOpen from 'lucide-react-native/icons/book-open';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { CertificateButton } from '@/components/certificates/CertificateButton';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Footer } from '@/components/ui/Screen';
import { useEnroll } from '@/hooks/courses/useCourses';
import { useT } from '@/lib/i18n';
import { openLesson } from '@/lib/navigation';

function Enroll({ courseId }: { courseId: string }) {
  const t = useT();
  const enroll = useEnroll();
  return (
    <Footer>
      <ErrorNotice error={enroll.error} />
      <Button
        label={t('courses.enroll')}
        busy={enroll.isPending}
        onPress={() => enroll.mutate({ courseId })}
      />
    </Footer>
  );
}

export function CourseActions({ course }: { course: CourseDetail }) {
  const t = useT();
  if (!course.enrollment) return course.visibility === 'draft' ? null : <Enroll courseId={course.id} />;
  const next = nextLesson(course.lessons);
  const opened = next ?? course.lessons[0];
  return (
    <Footer>
      <View className="flex-row flex-wrap gap-3">
        {opened && (
          <Button
            label={t(next ? 'courses.resume' : 'courses.review')}
            icon={next ? Play : BookOpen}
            look={next ? 'primary' : 'outline'}
            className="grow"
            onPress={() => openLesson(course.id, opened.id)}
          />
        )}
        {course.enrollment.status === 'completed' && (
          <View className="max-w-full grow">
            <CertificateButton courseId={course.id} look={next ? 'outline' : 'primary'} />
          </View>
        )}
      </View>
    </Footer>
  );
}
