import type { CourseAssignment } from '@pathlamp/domain/assignments';
import type { Course } from '@pathlamp/domain/courses';
import { Loaded } from '@/components/ui/Loaded';
import { useAssignment, useSaveAssignment } from '@/hooks/assignments/useAssignments';
import { useGroups } from '@/hooks/groups/useGroups';
import { dotted, formatDay, formatList } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { AudienceForm } from './AudienceForm';
import { audienceOptions, AudienceRow, AudienceSection } from './AudienceSection';

interface ChurchCourse {
  churchId: string;
  courseId: string;
}

function useChoice(courseId: string, stored: CourseAssignment) {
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

  const shown = value.audience === 'pathways' ? ({ ...value, audience: shownDefault } as const) : value;
  return {
    form: {
      options: [...following, ...audienceOptions()],
      value: shown,
      busy: save.isPending,
      error: save.error,
    },
    undated: dotted(...deadlines),
    save: (chosen: typeof value, onSuccess: () => void) =>
      save.mutate({ ...chosen, courseId, replaces: value }, { onSuccess }),
  };
}

type ChoiceProps = ChurchCourse & { stored: CourseAssignment };

function Choice({ churchId, courseId, stored }: ChoiceProps) {
  const t = useT();
  const { form, undated, save } = useChoice(courseId, stored);
  return (
    <AudienceRow
      {...form}
      churchId={churchId}
      undated={undated}
      submitLabel={t('assignments.save')}
      onSubmit={(chosen, close) =>
        save(chosen, () => {
          close();
          toast(t('assignments.saved'));
        })
      }
    />
  );
}

interface Publishing {
  submitLabel: string;
  onChosen: () => void;
}

function FirstChoice({ churchId, courseId, stored, submitLabel, onChosen }: ChoiceProps & Publishing) {
  const { form, save } = useChoice(courseId, stored);
  // Leaving the default as it is lets a later pathway take the course over.
  const submit = (chosen: typeof form.value) =>
    JSON.stringify(chosen) === JSON.stringify(form.value) ? onChosen() : save(chosen, onChosen);
  return (
    <Loaded query={useGroups(churchId)} skeletonCards={1}>
      {({ items }) => <AudienceForm {...form} groups={items} submitLabel={submitLabel} onSubmit={submit} />}
    </Loaded>
  );
}

/** Asks whom a course is for before it is published, so that it never reaches the wrong people for a moment. */
export function AudienceOnPublishing(props: ChurchCourse & Publishing) {
  return (
    <Loaded query={useAssignment(props.courseId)} skeletonCards={1}>
      {(stored) => (
        <AudienceSection>
          <FirstChoice {...props} stored={stored} />
        </AudienceSection>
      )}
    </Loaded>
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
