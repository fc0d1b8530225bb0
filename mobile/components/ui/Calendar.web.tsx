import { clsx } from 'clsx';
import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { max } from 'date-fns/max';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { getCalendars } from 'expo-localization';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { formatDay, formatMonth, weekdayInitial } from '@/lib/format';
import type { CalendarProps } from './Calendar';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const daysFrom = (first: Date) => Array.from({ length: 7 }, (_, index) => addDays(first, index));

/** A month drawn in place, since the phones' picker has nothing for a browser. */
export function Calendar({ label, value, minimumDate, maximumDate, onChange }: CalendarProps) {
  const [month, setMonth] = useState(() => startOfMonth(value));
  const [previous, next] = [addMonths(month, -1), addMonths(month, 1)];
  // Unlike a phone, a browser counts from 1 for Monday to 7 for Sunday.
  const weeks = { weekStartsOn: ((getCalendars()[0].firstWeekday ?? 7) % 7) as Day };
  const tabStop = max([isSameMonth(value, month) ? value : month, minimumDate]);

  function cell(date: Date) {
    const day = date.toISOString();
    if (!isSameMonth(date, month)) return <View key={day} className="flex-1" />;
    const barred = date < minimumDate || date > maximumDate;
    const chosen = isSameDay(date, value);
    const tone = barred ? 'field' : 'ink';
    return (
      <Touchable
        key={day}
        role="radio"
        aria-label={formatDay(day)}
        aria-checked={chosen}
        disabled={barred}
        tabIndex={isSameDay(date, tabStop) ? 0 : -1}
        onPress={() => onChange(date)}
        className={clsx('min-h-11 flex-1 items-center justify-center rounded-input', chosen && 'bg-accent')}
      >
        <Text variant={barred ? 'small' : 'control'} tone={chosen ? 'on-accent' : tone}>
          {date.getDate()}
        </Text>
      </Touchable>
    );
  }

  return (
    <View className="-mx-3.5 sm:mx-0">
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          label={formatMonth(previous)}
          disabled={month <= minimumDate}
          onPress={() => setMonth(previous)}
        />
        <Text variant="strong" aria-live="polite" className="flex-1 text-center">
          {formatMonth(month)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={formatMonth(next)}
          disabled={next > maximumDate}
          onPress={() => setMonth(next)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {daysFrom(startOfWeek(month, weeks)).map((date) => (
          <Text key={date.getDay()} variant="meta" className="flex-1 text-center">
            {weekdayInitial(date)}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={label} {...{ dataSet: { columns: 7 } }}>
        {eachWeekOfInterval({ start: month, end: endOfMonth(month) }, weeks).map((week) => (
          <View key={week.getTime()} className="flex-row">
            {daysFrom(week).map(cell)}
          </View>
        ))}
      </View>
    </View>
  );
}
