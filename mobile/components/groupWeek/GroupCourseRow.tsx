import type { GroupWeek } from '@pathlamp/domain/groupWeek';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { GroupStartForm } from '@/components/pace/GroupStartSheet';
import { RowGroup } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePace } from '@/hooks/pace/usePace';
import { usePublishedCourses } from '@/hooks/tracking/useTracking';
import { shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';

interface Choice {
  id: string;
  title: string;
}

function Courses({ week, onChoose }: { week: GroupWeek; onChoose: (course: Choice) => void }) {
  const t = useT();
  function startOf({ id }: Choice) {
    const start = week.starts.find(({ courseId }) => courseId === id);
    return start && t('pace.from', { day: shortDay(start.startsOn) });
  }
  return (
    <Loaded query={usePublishedCourses(week.churchId)} skeletonCards={1}>
      {(courses) =>
        courses.length === 0 ? (
          <Text tone="soft">{t('attendance.noCourses')}</Text>
        ) : (
          <RowGroup className="border border-line">
            {courses.map((course) => (
              <Row
                key={course.id}
                title={course.title}
                detail={startOf(course)}
                onPress={() => onChoose(course)}
              />
            ))}
          </RowGroup>
        )
      }
    </Loaded>
  );
}

function Start(start: { courseId: string; groupId: string; onClose: () => void }) {
  return (
    <Loaded query={usePace(start.courseId)} skeletonCards={1}>
      {(pace) => <GroupStartForm {...start} pace={pace} />}
    </Loaded>
  );
}

/** Chooses the group's course, and then its start. */
export function GroupCourseRow({ week, ...row }: { week: GroupWeek; title: string; detail: string }) {
  const t = useT();
  const [open, setOpen] = useState<{ course?: Choice }>();
  const close = () => setOpen(undefined);
  return (
    <>
      <Row icon={BookOpen} {...row} onPress={() => setOpen({})} />
      <Sheet open={Boolean(open)} title={open?.course?.title ?? t('groupWeek.noCourse')} onClose={close}>
        {open?.course ? (
          <Start courseId={open.course.id} groupId={week.id} onClose={close} />
        ) : (
          <Courses week={week} onChoose={(course) => setOpen({ course })} />
        )}
      </Sheet>
    </>
  );
}
