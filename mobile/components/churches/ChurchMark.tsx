import { churchRelation } from '@pathlamp/domain/churches';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { useMe } from '@/hooks/accounts/useMe';
import { useT } from '@/lib/i18n';

type Named = Parameters<typeof churchRelation>[0];

/** Says whether a church is the viewer's own, or only has its name. */
export function ChurchMark({ church }: { church: Named }) {
  const t = useT();
  const relation = churchRelation(church, useMe().memberships);
  return (
    relation && (
      <Badge label={t(`churches.relation.${relation}`)} look={relation === 'own' ? 'done' : 'idle'} />
    )
  );
}

export function NamesakeNotice({ church }: { church: Named }) {
  const t = useT();
  if (churchRelation(church, useMe().memberships) !== 'namesake') return null;
  return (
    <Notice
      tone="idle"
      title={t('churches.relation.namesake')}
      message={t('churches.relation.namesakeHelp', { name: church.churchName ?? '' })}
    />
  );
}
