import type { GroupWeek } from '@pathlamp/domain/groupWeek';
import { clsx } from 'clsx';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { View, type ViewProps } from 'react-native';
import { openMember } from '@/components/tracking/navigation';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFontScale, useIsCramped, useIsWide, useRoom } from '@/hooks/ui/useTheme';
import { dotted, formatCount, shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toldApart } from '@/lib/names';
import { openAttendance } from './navigation';

const ALL_DAYS_FROM = 500;

const MARKS = {
  came: { as: CircleCheck, tone: 'done', size: 20 },
  missed: { as: X, tone: 'quiet', size: 16 },
  notYetJoined: { as: Minus, tone: 'field', size: 14 },
} as const;

function Line({ className, ...view }: ViewProps) {
  return (
    <View role="row" {...view} className={clsx('min-h-11 flex-row items-center pl-4 pr-1', className)} />
  );
}

function Cell(view: ViewProps) {
  return (
    <View
      role="cell"
      {...view}
      className="items-center"
      style={{ width: Math.max(44, 32 * useFontScale()) }}
    />
  );
}

function Mark({ came, heldOn }: { came: boolean | null | undefined; heldOn: string }) {
  const t = useT();
  const absence = came === false ? 'missed' : 'notYetJoined';
  const mark = came ? 'came' : absence;
  return (
    <View accessible role="img" aria-label={dotted(shortDay(heldOn), t(`groupWeek.grid.${mark}`))}>
      <Icon {...MARKS[mark]} />
    </View>
  );
}

function Table({ week }: { week: GroupWeek }) {
  const t = useT();
  const few = useIsCramped() ? 2 : 4;
  const room = useRoom() / (useIsWide() ? 2 : 1);
  const days = [...week.days.entries()].slice(room >= ALL_DAYS_FROM ? 0 : -few);
  return (
    <Card role="table" aria-label={t('groupWeek.grid.title')}>
      <Line className="py-1">
        <View role="columnheader" className="flex-1">
          <Text variant="meta">{t('groupWeek.grid.name')}</Text>
        </View>
        {days.map(([, { heldOn }]) => (
          <Cell key={heldOn} role="columnheader">
            <Touchable
              aria-label={t('groupWeek.grid.open', { day: shortDay(heldOn) })}
              className="min-h-11 w-full justify-center"
              onPress={() => openAttendance(week, heldOn)}
            >
              <Text variant="tag" tone="accent" className="text-center">
                {shortDay(heldOn).replace(/\s/g, '\n')}
              </Text>
            </Touchable>
          </Cell>
        ))}
      </Line>
      {toldApart(week.people).map(({ userId, displayName, came, missing }) => (
        <Line key={userId} className={clsx('border-t border-line', missing ? 'bg-idle-wash' : 'bg-card')}>
          <View role="rowheader" className="flex-1">
            <Touchable
              role="link"
              feedback="dim"
              className="min-h-11 justify-center py-1"
              onPress={() => openMember(week.churchId, userId)}
            >
              <Text variant="small">{displayName}</Text>
              {missing && (
                <Text variant="tag" tone="idle">
                  {t('groupWeek.grid.missedTwo')}
                </Text>
              )}
            </Touchable>
          </View>
          {days.map(([index, { heldOn }]) => (
            <Cell key={heldOn}>
              <Mark came={came[index]} heldOn={heldOn} />
            </Cell>
          ))}
        </Line>
      ))}
      <Line className="border-t border-line">
        <View role="rowheader" className="flex-1">
          <Text variant="control">{t('groupWeek.grid.total')}</Text>
        </View>
        {days.map(([, { heldOn, present }]) => (
          <Cell key={heldOn}>
            <Text variant="control">{formatCount(present)}</Text>
          </Cell>
        ))}
      </Line>
    </Card>
  );
}

/** Who came to the last meetings. A day opens its attendance, and a name that person. */
export function MeetingGrid({ week }: { week: GroupWeek }) {
  const t = useT();
  const { days, people, memberCount } = week;
  return (
    <Section title={t('groupWeek.grid.title')} icon={ClipboardCheck}>
      {days.length > 0 ? (
        <Table week={week} />
      ) : (
        <Card className="p-4">
          <Text variant="small" tone="soft">
            {t('groupWeek.grid.empty')}
          </Text>
        </Card>
      )}
      {days.length > 0 && people.length < memberCount && (
        <Text variant="meta">{t('groupWeek.firstPeople', { count: people.length })}</Text>
      )}
    </Section>
  );
}
