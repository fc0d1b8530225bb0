import type { MemberDetail } from '@pathlamp/domain/tracking';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useMembers } from '@/hooks/tracking/useTracking';
import { dotted, formatPercent, shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';

/** A record and whom it would become, fact by fact. */
export function SideBySide({ churchId, pair }: { churchId: string; pair: MemberDetail[] }) {
  const t = useT();
  const userIds = pair.map(({ userId }) => userId).join();
  const listed = useMembers({ churchId, userIds, joined: 'any', withPlaces: true }).data;
  const facts: [string, (person: MemberDetail) => (string | null | undefined)[] | undefined][] = [
    [
      t('people.merge.contact'),
      ({ contact }) => (contact ? [contact.email, contact.phone] : [t('people.merge.notShared')]),
    ],
    [t('groups.groups'), (person) => listed?.find(({ userId }) => userId === person.userId)?.place?.groups],
    [t('people.table.activity'), ({ lastActivityAt }) => [lastActivityAt && shortDay(lastActivityAt)]],
    [t('people.table.followUp'), ({ followedUpAt }) => [followedUpAt && shortDay(followedUpAt)]],
    [
      t('tracking.member.progress'),
      ({ courses }) =>
        courses.map(
          ({ title, percent, lastActivityAt }) => lastActivityAt && dotted(title, formatPercent(percent)),
        ),
    ],
  ];
  const cell = (lines: (string | null | undefined)[] | undefined) =>
    lines && (lines.filter(Boolean).join('\n') || t('people.merge.none'));

  return (
    <RowGroup>
      <View className="flex-row gap-4 p-4">
        {pair.map(({ userId, displayName, joined }) => (
          <View key={userId} className="flex-1 items-start gap-2">
            <Avatar name={displayName} size={48} gold={joined} />
            <Text variant="subhead" heading={2}>
              {displayName}
            </Text>
            <Badge
              label={t(joined ? 'people.merge.hasAccount' : 'people.noAccount')}
              look={joined ? 'done' : 'neutral'}
            />
          </View>
        ))}
      </View>
      {facts.map(([label, linesOf]) => (
        <View key={label} className="gap-1 px-4 py-3">
          <Text variant="meta">{label}</Text>
          <View className="flex-row gap-4">
            {pair.map((person) => (
              <Text key={person.userId} variant="small" className="min-w-0 flex-1">
                {cell(linesOf(person))}
              </Text>
            ))}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
