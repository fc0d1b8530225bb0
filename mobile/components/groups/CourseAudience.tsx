import type { CourseAssignment } from '@pathlamp/domain/assignments';
import type { Course } from '@pathlamp/domain/courses';
import { Loaded } from '@/components/ui/Loaded';
import { toast } from '@/components/ui/Toasts';
import { useAssignment, useSaveAssignment } from '@/hooks/groups';
import { t } from '@/locales';
import { AUDIENCE_OPTIONS, AudienceRow, AudienceSection } from './AudienceSection';

/** Following its pathways is offered only to a course that is on one. For any other it means everyone. */
function choicesFor({ pathwayTitles, ...value }: CourseAssignment) {
  if (pathwayTitles.length > 0)
    return {
      value,
      options: [{ audience: 'pathways' as const, detail: pathwayTitles.join(', ') }, ...AUDIENCE_OPTIONS],
    };
  const audience = value.audience === 'pathways' ? 'everyone' : value.audience;
  return { value: { ...value, audience }, options: AUDIENCE_OPTIONS };
}

function Assignment({ churchId, courseId }: { churchId: string; courseId: string }) {
  const assignment = useAssignment(courseId);
  const save = useSaveAssignment();
  return (
    <AudienceSection>
      <Loaded query={assignment} skeletonCards={1}>
        {(stored) => (
          <AudienceRow
            {...choicesFor(stored)}
            churchId={churchId}
            submitLabel={t('groups.audience.save')}
            busy={save.isPending}
            error={save.error}
            onSubmit={(chosen, close) =>
              save.mutate(
                { courseId, ...chosen },
                {
                  onSuccess() {
                    close();
                    toast(t('groups.audience.saved'));
                  },
                },
              )
            }
          />
        )}
      </Loaded>
    </AudienceSection>
  );
}

/** Whom a church’s course is assigned to, in the course editor. */
export function CourseAudience({ course }: { course: Course }) {
  return course.churchId ? <Assignment churchId={course.churchId} courseId={course.id} /> : null;
}
