import type { MyLeaders } from '@pathlamp/domain/asks';
import { formatList } from '@/lib/format';
import { t } from '@/lib/i18n';

/** Names the church's leaders, after those of the given group leaders who aren't among them. */
export function readersOf(
  { churchLeaders, churchLeaderCount, groupLeaders }: MyLeaders,
  groupLeaderIds: string[],
) {
  const ofGroups = groupLeaders.filter(
    ({ userId, leadsChurch }) => !leadsChurch && groupLeaderIds.includes(userId),
  );
  const unnamed = churchLeaderCount - churchLeaders.length;
  return formatList([
    ...ofGroups.map(({ displayName }) => displayName),
    ...churchLeaders,
    ...(unnamed > 0 ? [t('asks.otherLeaders', { count: unnamed })] : []),
  ]);
}
