import { reachChanges } from '@pathlamp/domain/pathways/reach';
import { Notice } from '@/components/ui/Notice';
import { useCoursesWithAudience } from '@/hooks/assignments/useAssignments';
import { usePathways } from '@/hooks/pathways/usePathways';
import { formatList } from '@/lib/format';
import { useT } from '@/lib/i18n';
import type { PathwayEditing, PathwayValues } from './usePathwayForm';

/** What saving will do to whom the church's courses are for. */
export function ReachWarnings({
  churchId,
  pathway,
  values,
}: Omit<PathwayEditing, 'stored'> & { values: PathwayValues }) {
  const t = useT();
  const stored = usePathways(churchId).data?.items;
  const ownAudience = useCoursesWithAudience(churchId).data?.courseIds;
  if (!stored || !ownAudience) return null;

  const others = stored.filter(({ id }) => id !== pathway?.id);
  const changes = reachChanges({
    before: pathway ? [...others, pathway] : others,
    after: [...others, { ...values.assignment, steps: values.steps }],
    ownAudience,
  });
  return (['narrows', 'widens', 'keeps'] as const).map(
    (change) =>
      changes[change].length > 0 && (
        <Notice
          key={change}
          tone={change === 'keeps' ? 'steady' : 'idle'}
          message={t(`pathways.${change}`, { titles: formatList(changes[change]) })}
        />
      ),
  );
}
