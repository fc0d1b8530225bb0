import type { Course, Visibility } from '@pathlamp/domain/courses';
import { Confirm } from '@/components/ui/Confirm';
import { useT } from '@/lib/i18n';

interface VisibilityQuestionProps {
  course: Course;
  visibility: Visibility;
  onConfirm: () => void;
  onClose: () => void;
}

/** The choice may have been made by a slip, days ago, on a part of the form that isn't showing. */
export function VisibilityQuestion({
  course: { title, churchName },
  visibility,
  ...answers
}: VisibilityQuestionProps) {
  const t = useT();
  return (
    <Confirm
      open
      title={t(`editor.visibilityChange.${visibility}.question`, { title })}
      message={t(`editor.visibilityChange.${visibility}.help`, { churchName: churchName ?? '' })}
      confirmLabel={t(`editor.visibilityChange.${visibility}.confirm`)}
      {...answers}
    />
  );
}
