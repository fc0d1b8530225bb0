import type { MemberCourse, MemberDetail } from '@pathlamp/domain/tracking';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import { View } from 'react-native';
import { CorrectCertificateButton } from '@/components/certificates/CorrectCertificate';
import { PrintCertificateButton } from '@/components/people/PrintCertificateButton';
import { AssignCourseButton } from '@/components/story/AssignCourseButton';
import { RowGroup } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { dotted, formatPercent, shortDay } from '@/lib/format';
import { t, useT } from '@/lib/i18n';
import { Remark } from './Remark';

function placeIn({ status, lesson, lastActivityAt, completedAt, certificate }: MemberCourse) {
  if (completedAt)
    return t('tracking.member.completed', { day: shortDay(certificate?.issuedOn ?? completedAt) });
  return dotted(
    lesson && t(status === 'idle' ? 'tracking.member.stoppedAt' : 'tracking.member.onLesson', lesson),
    lastActivityAt && shortDay(lastActivityAt),
  );
}

export function MemberProgress({ churchId, member }: { churchId: string; member: MemberDetail }) {
  const t = useT();
  const { courses, displayName, joined } = member;
  const started = courses.filter(({ lastActivityAt }) => lastActivityAt);
  const waiting = courses.filter(({ lastActivityAt }) => !lastActivityAt);
  return (
    <Section
      title={t('tracking.member.progress')}
      icon={BookOpen}
      action={<AssignCourseButton churchId={churchId} member={member} />}
    >
      <RowGroup>
        {started.map((course) => (
          <View key={course.courseId} className="gap-2 p-4">
            <View className="flex-row items-center gap-3">
              <Text variant="strong" className="flex-1">
                {course.title}
              </Text>
              <Text variant="control">{formatPercent(course.percent)}</Text>
            </View>
            <ProgressBar percent={course.percent} label={course.title} done={course.status === 'done'} />
            <Text variant="meta">{placeIn(course)}</Text>
            {course.certificate && (
              <Remark
                icon={Award}
                tone="gold-ink"
                text={t('tracking.member.certificate', course.certificate)}
              />
            )}
            {course.certificate && !joined && <PrintCertificateButton serial={course.certificate.serial} />}
            {course.certificate?.correctedOn === null && course.certificate.holderName !== displayName && (
              <>
                <Text variant="meta">
                  {t('tracking.member.madeOutTo', { name: course.certificate.holderName })}
                </Text>
                <CorrectCertificateButton churchId={churchId} serial={course.certificate.serial} />
              </>
            )}
          </View>
        ))}
        {waiting.length > 0 && (
          <View className="gap-1 p-4">
            <Text variant="control">{t('tracking.member.ahead')}</Text>
            <Text variant="meta">{dotted(...waiting.map(({ title }) => title))}</Text>
          </View>
        )}
        {courses.length === 0 && (
          <Text variant="small" tone="soft" className="p-4">
            {t('tracking.member.noCourses')}
          </Text>
        )}
      </RowGroup>
    </Section>
  );
}
