import type { Course, Visibility } from '@pathlamp/domain/courses';
import { AudienceOnPublishing } from '@/components/assignments/CourseAudience';
import { Confirm } from '@/components/ui/Confirm';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useT } from '@/lib/i18n';

interface VisibilityQuestionProps {
  course: Course;
  visibility: Visibility;
  onConfirm: () => void;
  onClose: () => void;
}

/** The choice may have been made by a slip, days ago, on a part of the form that isn't showing. */
export function VisibilityQuestion({ course, visibility, ...answers }: VisibilityQuestionProps) {
  const t = useT();
  const { id, churchId, churchName } = course;
  const title = t(`editor.visibilityChange.${visibility}.question`, { title: course.title });
  const message = t(`editor.visibilityChange.${visibility}.help`, { churchName: churchName ?? '' });
  const confirmLabel = t(`editor.visibilityChange.${visibility}.confirm`);
  if (!churchId || course.visibility !== 'draft')
    return <Confirm open {...{ title, message, confirmLabel }} {...answers} />;
  return (
    <Sheet open title={title} onClose={answers.onClose}>
      <Text tone="soft">{message}</Text>
      <AudienceOnPublishing
        churchId={churchId}
        courseId={id}
        submitLabel={confirmLabel}
        onChosen={answers.onConfirm}
      />
    </Sheet>
  );
}
