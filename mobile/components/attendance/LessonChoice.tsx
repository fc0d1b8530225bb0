import type { LessonInCourse } from '@pathlamp/domain/groupWeek';
import { useState } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceCard';
import { Loaded, Pending } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { useLessonsOf } from '@/hooks/attendance/useAttendance';
import { type Scope, usePublishedCourses } from '@/hooks/tracking/useTracking';
import { useT } from '@/lib/i18n';

interface LessonChoiceProps {
  scope: Scope;
  /** The lesson whose course it opens on. */
  first: LessonInCourse | undefined;
  chosenId: string | undefined;
  onPick: (lesson: LessonInCourse | null) => void;
}

/** One course's lessons, with a way to the other courses. A group may also meet on none. */
export function LessonChoice({ scope, first, chosenId, onPick }: LessonChoiceProps) {
  const t = useT();
  const [course, setCourse] = useState(first && { id: first.courseId, title: first.courseTitle });
  const [courses, lessons] = [usePublishedCourses(scope.churchId), useLessonsOf(course?.id)];
  return (
    <>
      {course && (
        <RowGroup className="border border-line">
          <Row
            title={course.title}
            detail={t('attendance.lesson.otherCourse')}
            onPress={() => setCourse(undefined)}
          />
        </RowGroup>
      )}
      {(scope.groupId ?? lessons.data) && (
        <RowGroup role="radiogroup" aria-label={t('attendance.lesson.title')} className="border border-line">
          {scope.groupId && (
            <ChoiceRow title={t('attendance.lesson.none')} chosen={!chosenId} onPress={() => onPick(null)} />
          )}
          {lessons.data?.map((lesson) => (
            <ChoiceRow
              key={lesson.id}
              title={t('tracking.insight.lesson', { position: lesson.position, title: lesson.title })}
              chosen={lesson.id === chosenId}
              onPress={() => onPick(lesson)}
            />
          ))}
        </RowGroup>
      )}
      {course ? (
        !lessons.data && <Pending query={lessons} skeletonCards={1} />
      ) : (
        <Loaded query={courses} skeletonCards={1}>
          {(all) => (
            <RowGroup className="border border-line">
              {all.map((each) => (
                <Row key={each.id} title={each.title} onPress={() => setCourse(each)} />
              ))}
            </RowGroup>
          )}
        </Loaded>
      )}
    </>
  );
}
