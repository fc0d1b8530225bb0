import type { CourseDetail, CourseLesson } from '@pathlamp/domain/courses';
import BookText from 'lucide-react-native/icons/book-text';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { ExportControl, type Sharing } from '@/components/exports/ExportControl';
import { ExportRow } from '@/components/exports/ExportRow';
import { proseCss } from '@/components/player/prose';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { IconButton } from '@/components/ui/IconButton';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { useBooklet } from '@/hooks/booklets/useBooklet';
import { useT } from '@/lib/i18n';

const LESSONS_A_BOOKLET = 30;

const usePaperCopy = (course: CourseDetail) => useBooklet(course, proseCss('light'));

function Parts({ course, share, busy }: Sharing & { course: CourseDetail }) {
  const t = useT();
  const booklet = usePaperCopy(course);
  const [start, setStart] = useState(0);
  const { lessons } = course;
  const options = lessons.flatMap((_, value) => {
    const last = Math.min(lessons.length, value + LESSONS_A_BOOKLET);
    return value % LESSONS_A_BOOKLET ? [] : { value, label: t('booklets.range', { first: value + 1, last }) };
  });
  return (
    <>
      <Text tone="soft">{t('booklets.inParts', { max: LESSONS_A_BOOKLET })}</Text>
      <Chips label={t('courses.lessons')} options={options} value={start} onChange={setStart} />
      <SheetActions>
        <Button
          label={t('booklets.share')}
          icon={Share}
          busy={busy}
          onPress={() => share(booklet(lessons.slice(start, start + LESSONS_A_BOOKLET)))}
        />
      </SheetActions>
    </>
  );
}

/** A long course first asks which part. */
function useCourseBooklet(course: CourseDetail) {
  const booklet = usePaperCopy(course);
  return course.lessons.length > LESSONS_A_BOOKLET
    ? { file: undefined, options: (sharing: Sharing) => <Parts {...sharing} course={course} /> }
    : { file: booklet(course.lessons), options: undefined };
}

export function CourseBookletButton({ course }: { course: CourseDetail }) {
  const label = useT()('booklets.printCourse');
  return (
    <ExportControl title={label} {...useCourseBooklet(course)}>
      {({ onPress, busy }) => (
        <IconButton icon={Printer} label={label} look="scrim" aria-busy={busy} onPress={onPress} />
      )}
    </ExportControl>
  );
}

export function CourseBookletRow({ course }: { course: CourseDetail }) {
  const t = useT();
  return (
    <ExportRow
      icon={BookText}
      title={t('booklets.printCourse')}
      detail={t('booklets.courseHelp')}
      {...useCourseBooklet(course)}
    />
  );
}

export function LessonBookletRow({ course, lesson }: { course: CourseDetail; lesson: CourseLesson }) {
  const t = useT();
  return (
    <ExportRow
      icon={Printer}
      title={t('booklets.printLesson')}
      detail={t('booklets.lessonHelp')}
      file={usePaperCopy(course)([lesson])}
    />
  );
}
