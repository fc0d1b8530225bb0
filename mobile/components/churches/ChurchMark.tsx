import { churchRelation } from '@pathlamp/domain/churches';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { useMe } from '@/hooks/me';
import { t } from '@/locales';

type Named = Parameters<typeof churchRelation>[0];

/** Says whether a church is the viewer's own, or only has its name. */
export function ChurchMark({ church }: { church: Named }) {
  const relation = churchRelation(church, useMe().memberships);
  return (
    relation && (
      <Badge label={t(`churches.relation.${relation}`)} look={relation === 'own' ? 'done' : 'idle'} />
    )
  );
}

export function NamesakeNotice({ church }: { church: Named }) {
  if (churchRelation(church, useMe().memberships) !== 'namesake') return null;
  return (
    <Notice
      tone="idle"
      title={t('churches.relation.namesake')}
      message={t('churches.relation.namesakeHelp', { name: church.churchName ?? '' })}
    />
  );
}
