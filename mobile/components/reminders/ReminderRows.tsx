import type { Reminder } from '@pathlamp/domain/reminders';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { formatList, formatTime, weekdayName } from '@/lib/format';
import { t, useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { messageOf } from '@/services/api/errors';
import { EVERY_DAY, ReminderSheet } from './ReminderSheet';

export const sayIfFailed = (change: Promise<unknown>) =>
  void change.catch((error) => toast(messageOf(error), 'error'));

function describe({ days, time }: Reminder) {
  const facts = { days: formatList(days.map(weekdayName)), time: formatTime(time) };
  return t(days.length === EVERY_DAY.length ? 'reminders.own.everyDay' : 'reminders.own.someDays', facts);
}

interface ReminderRowsProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  reminder: Reminder | null;
  onChange: (reminder: Reminder | null) => Promise<unknown>;
}

export function ReminderRows({ reminder, onChange, ...row }: ReminderRowsProps) {
  const t = useT();
  const [editing, setEditing] = useState(false);
  // A choice outlasts a refused permission, or the switch going off and on.
  const [chosen, setChosen] = useState(reminder ?? { days: EVERY_DAY, time: '08:00' });
  function save(choice: Reminder) {
    setChosen(choice);
    return onChange(choice);
  }
  return (
    <>
      <RowGroup>
        <ToggleRow
          {...row}
          value={reminder !== null}
          onChange={(on) => (on ? setEditing(true) : sayIfFailed(onChange(null)))}
        />
        {reminder && (
          <Row
            icon={Clock}
            title={t('reminders.own.change')}
            detail={describe(reminder)}
            onPress={() => setEditing(true)}
          />
        )}
      </RowGroup>
      {editing && (
        <ReminderSheet initial={reminder ?? chosen} onSave={save} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
