import type { MeetingLesson } from '@pathlamp/domain/attendance';
import { shiftDay } from '@pathlamp/domain/timeZones/days';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { placeOfLesson } from '@/components/groupWeek/wording';
import { Button } from '@/components/ui/Button';
import { DayPicker } from '@/components/ui/DayPicker';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { useLessonsOf } from '@/hooks/attendance/useAttendance';
import type { Scope } from '@/hooks/tracking/useTracking';
import { namedDay } from '@/lib/format';
import { t, useT } from '@/lib/i18n';
import { LessonChoice } from './LessonChoice';

const DAYS_OFFERED = 3 * 366;

interface PartProps<Value> {
  value: Value;
  hasTicks: boolean;
  /** `moving` says that the ticks go along. */
  onChange: (value: Value, moving: boolean) => unknown;
}

interface OccasionRowProps<Value> extends PartProps<Value> {
  part: 'day' | 'lesson';
  row: { icon: LucideIcon; title: string; detail?: string };
  keyOf: (value: Value) => string | undefined;
  children: (value: Value, pick: (value: Value) => void) => ReactNode;
}

/** Shows a meeting's day or lesson. Once there are ticks, choosing another asks whether they go along. */
function OccasionRow<Value>({
  part,
  row,
  value,
  keyOf,
  hasTicks,
  onChange,
  children,
}: OccasionRowProps<Value>) {
  const t = useT();
  const [open, setOpen] = useState<{ picked: Value }>();
  function settle(picked: Value, moving: boolean) {
    setOpen(undefined);
    void onChange(picked, moving);
  }
  const unchanged = open && keyOf(open.picked) === keyOf(value);
  return (
    <>
      <Row
        {...row}
        trailing={<Icon as={ChevronDown} tone="quiet" size={18} />}
        onPress={() => setOpen({ picked: value })}
      />
      {open && (
        <Sheet open title={t(`attendance.${part}.title`)} onClose={() => setOpen(undefined)}>
          {children(open.picked, (picked) => (hasTicks ? setOpen({ picked }) : settle(picked, false)))}
          {hasTicks && (
            <SheetActions>
              <Button
                label={t(`attendance.${part}.open`)}
                look="secondary"
                disabled={unchanged}
                onPress={() => settle(open.picked, false)}
              />
              <Button
                label={t(`attendance.${part}.move`)}
                look="secondary"
                disabled={unchanged}
                onPress={() => settle(open.picked, true)}
              />
            </SheetActions>
          )}
        </Sheet>
      )}
    </>
  );
}

export function DayRow({ today, ...day }: PartProps<string> & { today: string }) {
  const t = useT();
  const named = namedDay(day.value);
  const wording =
    day.value === today ? { title: t('attendance.day.today'), detail: named } : { title: named };
  return (
    <OccasionRow {...day} part="day" keyOf={String} row={{ icon: CalendarDays, ...wording }}>
      {(value, pick) => (
        <DayPicker
          label={t('attendance.day.title')}
          value={value}
          earliest={shiftDay(day.value, -DAYS_OFFERED)}
          latest={today}
          onChange={pick}
        />
      )}
    </OccasionRow>
  );
}

export const titleOf = (lesson: MeetingLesson | null) =>
  lesson ? (lesson.title ?? t('attendance.lesson.deleted')) : t('attendance.lesson.none');

export function LessonRow({ scope, ...lesson }: PartProps<MeetingLesson | null> & { scope: Scope }) {
  const t = useT();
  const present = lesson.value && 'courseId' in lesson.value ? lesson.value : undefined;
  // Read before the sheet opens, since the signal may be gone by then.
  useLessonsOf(present?.courseId);
  const detail = present
    ? placeOfLesson(present)
    : t(lesson.value ? 'attendance.lesson.deletedHelp' : 'attendance.lesson.noneHelp');
  return (
    <OccasionRow
      {...lesson}
      part="lesson"
      keyOf={(value) => value?.id}
      row={{ icon: BookOpen, title: titleOf(lesson.value), detail }}
    >
      {(value, pick) => <LessonChoice scope={scope} first={present} chosenId={value?.id} onPick={pick} />}
    </OccasionRow>
  );
}
