import type { Member, MemberSorting } from '@pathlamp/domain/tracking';
import { clsx } from 'clsx';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ComponentProps, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { WaitingAsk } from '@/components/asks/WaitingAsk';
import { useCallHolder } from '@/components/calls/CallRemark';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dotted, formatItems, formatPercent, shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { StatusBadge } from './MemberRow';
import { PeopleList } from './PeopleList';
import type { useSelection } from './Selection';
import { activitySummary } from './wording';

const WIDTHS = { name: 18, status: 14, group: 11, course: 16, step: 14, activity: 11, followUp: 14 };
type Column = keyof typeof WIDTHS;
const SORTABLE = ['name', 'status', 'activity', 'followUp'] as const;

interface SortProps {
  sorting: MemberSorting;
  onSort: (sorting: MemberSorting) => void;
}

/** A third press goes back to who most needs a call. */
function Heading({ column, sorting, onSort }: SortProps & { column: Column }) {
  const t = useT();
  const order = SORTABLE.find((each) => each === column);
  const way = order && sorting.order === order ? (sorting.descending ? 'descending' : 'ascending') : 'none';
  const [icon, next] = (
    {
      none: [ChevronsUpDown, { order }],
      ascending: [ArrowUp, { order, descending: true }],
      descending: [ArrowDown, {}],
    } as const
  )[way];
  const label = (
    <Text variant="meta" tone={way === 'none' ? 'soft' : 'accent'} className="shrink">
      {t(`people.table.${column}`)}
    </Text>
  );
  return (
    <View
      role="columnheader"
      {...(order && { 'aria-sort': way })}
      className="justify-center"
      style={{ flex: WIDTHS[column] }}
    >
      {order ? (
        <Touchable className="min-h-11 flex-row items-center gap-1 pr-2.5" onPress={() => onSort(next)}>
          {label}
          <Icon as={icon} size={14} tone={way === 'none' ? 'quiet' : 'accent'} />
        </Touchable>
      ) : (
        label
      )}
    </View>
  );
}

function Tick({ label, chosen, onPress }: { label: string; chosen: boolean; onPress: () => void }) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={chosen}
      icon={chosen ? SquareCheck : Square}
      tone={chosen ? 'accent' : 'field'}
      label={label}
      onPress={onPress}
    />
  );
}

interface TableRowProps {
  member: Member;
  isOpen: boolean;
  onOpen: () => void;
  tick: ReactNode;
  columns: Column[];
}

function TableRow({ member, isOpen, onOpen, tick, columns }: TableRowProps) {
  const t = useT();
  const { displayName, status, lastActivityAt, followedUpAt, due, place } = member;
  const holder = useCallHolder(member);
  const plain = (text: string | null | undefined) => (
    <Text variant="small" tone={text ? 'ink' : 'quiet'} numberOfLines={4}>
      {text || '–'}
    </Text>
  );
  const cells: Record<Column, ReactNode> = {
    name: (
      <Touchable
        aria-label={dotted(displayName, activitySummary(member), t(`tracking.statuses.${status}`))}
        feedback="dim"
        className="min-h-11 w-full justify-center"
        onPress={onOpen}
      >
        <Text variant="control" numberOfLines={2}>
          {displayName}
        </Text>
        {!member.joined && status !== 'not-joined' && <Text variant="meta">{t('people.noAccount')}</Text>}
        <WaitingAsk ask={member.ask} brief />
      </Touchable>
    ),
    status: <StatusBadge status={status} />,
    group: plain(place && formatItems(place.groups)),
    course: plain(place?.course && dotted(place.course.title, formatPercent(place.course.percent))),
    step: plain(place?.step && (place.step.title ?? t('people.table.finished'))),
    activity: plain(lastActivityAt && shortDay(lastActivityAt)),
    followUp: (
      <>
        {(Boolean(followedUpAt) || !due) && plain(followedUpAt && shortDay(followedUpAt))}
        {due && (
          <Text variant="tag" tone={holder ? 'steady' : 'idle'}>
            {holder ?? t(due === 'missed-meetings' ? 'groupWeek.grid.missedTwo' : 'people.table.due')}
          </Text>
        )}
      </>
    ),
  };
  return (
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      className={clsx('min-h-14 flex-row items-center gap-2 py-1 pl-1 pr-3', isOpen && 'bg-gold-wash')}
      onPress={onOpen}
    >
      <View role="cell">{tick}</View>
      {columns.map((column) => (
        <View key={column} role="cell" className="items-start" style={{ flex: WIDTHS[column] }}>
          {cells[column]}
        </View>
      ))}
    </Pressable>
  );
}

interface MemberTableProps
  extends SortProps, Pick<ComponentProps<typeof PeopleList<Member>>, 'query' | 'empty'> {
  selection: ReturnType<typeof useSelection>;
  hasGroups: boolean;
  openId: string | undefined;
  onOpen: (userId: string) => void;
}

/** Members at a desk. Its headings stay while its rows scroll, and it has no column for what a church doesn't use. */
export function MemberTable({
  query,
  empty,
  selection,
  hasGroups,
  openId,
  onOpen,
  ...sort
}: MemberTableProps) {
  const t = useT();
  const listed = query.data ?? [];
  const allChosen = listed.every(selection.has);
  const unused = [!hasGroups && 'group', !listed.some(({ place }) => place?.step) && 'step'];
  const columns = (Object.keys(WIDTHS) as Column[]).filter((column) => !unused.includes(column));
  return (
    <View
      {...(listed.length > 0 && { role: 'table', 'aria-label': t('tracking.lists.all') })}
      className="flex-1"
    >
      {listed.length > 0 && (
        <View role="row" className="flex-row items-center gap-2 pl-6 pr-8">
          <View role="columnheader">
            <Tick
              label={t('people.table.everyoneShown')}
              chosen={allChosen}
              onPress={() => (allChosen ? selection.stop() : selection.add(listed))}
            />
          </View>
          {columns.map((column) => (
            <Heading key={column} column={column} {...sort} />
          ))}
        </View>
      )}
      <PeopleList
        query={query}
        empty={empty}
        row={(member) => (
          <TableRow
            member={member}
            columns={columns}
            isOpen={member.userId === openId}
            onOpen={() => onOpen(member.userId)}
            tick={
              <Tick
                label={member.displayName}
                chosen={selection.has(member)}
                onPress={() => selection.toggle(member)}
              />
            }
          />
        )}
      />
    </View>
  );
}
