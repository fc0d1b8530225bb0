import type { Roster, RosterChoices, RosterPerson } from '@pathlamp/domain/roster';
import Copy from 'lucide-react-native/icons/copy';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { RowGroup, RowSlice } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { LongList } from '@/components/ui/LongList';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { dotted, formatItems } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { ColumnsRow } from './ColumnsRow';
import { MendSheet } from './MendSheet';

/** What needs the leader's eye comes first. */
const PARTS = ['problem', 'duplicate', 'add', 'update', 'same'] as const;
type Part = (typeof PARTS)[number];

const LOOKS = { add: 'done', update: 'steady', same: 'neutral', problem: 'idle' } as const;

const isIn = (part: Part, { outcome, possibleDuplicate }: RosterPerson) =>
  part === 'duplicate' ? Boolean(possibleDuplicate) : outcome === part;

function PersonRow({ person, onPress }: { person: RosterPerson; onPress: () => void }) {
  const t = useT();
  const { name, email, phone, groups, outcome, reason, rows } = person;
  return (
    <Row
      title={name || t('roster.row', { number: rows[0] ?? 0 })}
      detail={dotted(email, phone, formatItems(groups))}
      trailing={
        <Badge label={t(`roster.outcomes.${person.leftOut ? 'leftOut' : outcome}`)} look={LOOKS[outcome]} />
      }
      onPress={onPress}
    >
      {reason ? (
        <Text variant="meta" tone={outcome === 'problem' || person.possibleDuplicate ? 'idle' : 'soft'}>
          {reason}
        </Text>
      ) : null}
    </Row>
  );
}

interface RosterListProps {
  roster: Roster;
  choices: RosterChoices;
  onChoose: (change: RosterChoices) => void;
}

/** What importing would do to each person, under what applies to them all. */
export function RosterList({ roster, choices, onChoose }: RosterListProps) {
  const t = useT();
  const { columns, newGroups, warnings, totals, people } = roster;
  const [chosenPart, setPart] = useState<Part>();
  const [mending, setMending] = useState<RosterPerson>();
  const parts = useMemo(
    () =>
      PARTS.map((part) => ({ part, members: people.filter((person) => isIn(part, person)) })).filter(
        ({ members }) => members.length > 0,
      ),
    [people],
  );
  const shownPart = parts.find(({ part }) => part === chosenPart);
  const shown = useMemo(
    () => shownPart?.members ?? [...new Set(parts.flatMap(({ members }) => members))],
    [parts, shownPart],
  );

  const header = (
    <View className="gap-4 pb-4">
      <RowGroup>
        <ColumnsRow columns={columns} onChange={(roles) => onChoose({ columns: roles })} />
        {newGroups.length > 0 && (
          <Row icon={Users} title={t('roster.newGroups', { count: newGroups.length })}>
            <Text variant="meta" numberOfLines={3}>
              {formatItems(newGroups)}
            </Text>
          </Row>
        )}
        {parts.some(({ part }) => part === 'duplicate') && (
          <ToggleRow
            icon={Copy}
            title={t('roster.leaveOutDuplicates')}
            detail={t('roster.leaveOutDuplicatesHelp')}
            value={Boolean(choices.leaveOutDuplicates)}
            onChange={(leaveOutDuplicates) => onChoose({ leaveOutDuplicates })}
          />
        )}
      </RowGroup>
      {warnings.map((warning) => (
        <Notice key={warning} tone="idle" message={warning} />
      ))}
      {totals.problem > 0 && (
        <Notice tone="idle" message={t('roster.problemsHelp', { count: totals.problem })} />
      )}
      <Chips
        label={t('roster.show')}
        options={[
          { value: undefined, label: t('roster.views.all', { count: people.length }) },
          ...parts.map(({ part, members }) => ({
            value: part,
            label: t(`roster.views.${part}`, { count: members.length }),
          })),
        ]}
        value={shownPart?.part}
        onChange={setPart}
      />
    </View>
  );

  return (
    <View className="w-full max-w-reading flex-1 self-center">
      <LongList
        data={shown}
        keyExtractor={({ rows }) => String(rows[0])}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 8, paddingBottom: 24 }}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <RowSlice index={index} count={shown.length}>
            <PersonRow person={item} onPress={() => setMending(item)} />
          </RowSlice>
        )}
      />
      {mending && (
        <MendSheet
          person={mending}
          choices={choices}
          onChoose={onChoose}
          onClose={() => setMending(undefined)}
        />
      )}
    </View>
  );
}
