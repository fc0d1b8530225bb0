import type { Group } from '@pathlamp/domain/groups';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps } from 'react';
import { describeGroup } from '@/components/groups/GroupSearch';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useT } from '@/lib/i18n';
import { openAttendance, openGroupPage } from './navigation';

/** A group, and the way to its attendance. */
export function GroupHeading({
  group,
  ...row
}: { group: Group } & Pick<ComponentProps<typeof Row>, 'onPress' | 'children'>) {
  const t = useT();
  return (
    <Card>
      <Row icon={Users} tone="gold-ink" title={group.name} detail={describeGroup(group)} {...row} />
      <Button
        label={t('attendance.title')}
        icon={ClipboardCheck}
        className="mx-4 mb-4"
        onPress={() => openAttendance(group)}
      />
    </Card>
  );
}

/** For someone whose Lead tab is about more than one group. */
export function LedGroups({ groups }: { groups: Group[] }) {
  const t = useT();
  if (groups.length === 0) return null;
  return (
    <Section title={t('groupWeek.youLead', { count: groups.length })} icon={Users}>
      {groups.map((group) => (
        <GroupHeading key={group.id} group={group} onPress={() => openGroupPage(group)} />
      ))}
    </Section>
  );
}
