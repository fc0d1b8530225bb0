import type { CourseAssignment } from '@pathlamp/domain/assignments';
import type { Course } from '@pathlamp/domain/courses';
import { Loaded } from '@/components/ui/Loaded';
import { useAssignment, useSaveAssignment } from '@/hooks/assignments/useAssignments';
import { dotted, formatDay, formatList } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { audienceOptions, AudienceRow, AudienceSection } from './AudienceSection';

interface ChurchCourse {
  churchId: string;
  courseId: string;
}

function Choice({ churchId, courseId, stored }: ChurchCourse & { stored: CourseAssignment }) {
  const t = useT();
  const save = useSaveAssignment();
  const { pathways, ...value } = stored;
  const onPathway = pathways.length > 0;
  // On no pathway, the default reads as "Everyone". Once that is saved, no later pathway takes the course over.
  const shownDefault = onPathway ? 'pathways' : 'everyone';
  const following = onPathway
    ? [{ audience: 'pathways' as const, detail: formatList(pathways.map(({ title }) => title)) }]
    : [];
  const deadlines = pathways.map(
    ({ title, dueOn }) => dueOn && t('assignments.pathwayDue', { title, day: formatDay(dueOn) }),
  );

  function submit(chosen: typeof value, close: () => void) {
    function onSuccess() {
      close();
      toast(t('assignments.saved'));
    }
    save.mutate({ ...chosen, courseId }, { onSuccess });
  }

  return (
    <AudienceRow
      churchId={churchId}
      options={[...following, ...audienceOptions()]}
      value={value.audience === 'pathways' ? { ...value, audience: shownDefault } : value}
      undated={dotted(...deadlines)}
      submitLabel={t('assignments.save')}
      busy={save.isPending}
      error={save.error}
      onSubmit={submit}
    />
  );
}

function Assignment(course: ChurchCourse) {
  return (
    <AudienceSection>
      <Loaded query={useAssignment(course.courseId)} skeletonCards={1}>
        {(stored) => <Choice {...course} stored={stored} />}
      </Loaded>
    </AudienceSection>
  );
}

/** Whom a church’s course is assigned to, in the course editor. */
export function CourseAudience({ course }: { course: Course }) {
  return course.churchId ? <Assignment churchId={course.churchId} courseId={course.id} /> : null;
}
