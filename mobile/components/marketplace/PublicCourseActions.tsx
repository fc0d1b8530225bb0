import type { CourseDetail } from '@pathlamp/domain/courses';
import { publisherOf } from '@pathlamp/domain/moderation';
import Ban from 'lucide-react-native/icons/ban';
import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import { ReportOrBlock } from '@/components/moderation/ReportOrBlock';
import { UnblockButton } from '@/components/moderation/UnblockButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/client/useServices';
import { useBlockedAuthors } from '@/hooks/moderation/useModeration';
import { useT } from '@/lib/i18n';
import { links } from '@/lib/links';
import { shareText } from '@/lib/shareText';
import { CopyCourse } from './CopyCourse';

/** Share, copy, report and block, on the page of a public course. */
export function PublicCourseActions({ course }: { course: CourseDetail }) {
  const t = useT();
  const link = links.course(useServices().origin, course.id);
  const block = useBlockedAuthors().data?.items.find(
    ({ publisherId }) => publisherId === publisherOf(course),
  );
  return (
    <>
      {block && (
        <Notice tone="idle" icon={Ban} message={t('moderation.blockAuthor.notice')}>
          <UnblockButton block={block} look="plain" />
        </Notice>
      )}
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap gap-2">
          <Button
            label={t('marketplace.share')}
            icon={Share2}
            look="secondary"
            compact
            className={course.allowsCopies ? 'grow' : undefined}
            onPress={() => shareText(t('marketplace.shareMessage', { title: course.title, link }))}
          />
          {course.allowsCopies && <CopyCourse course={course} />}
        </View>
        {!course.canEdit && <ReportOrBlock course={course} blocked={Boolean(block)} />}
      </View>
    </>
  );
}
