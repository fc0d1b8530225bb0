import { amongGroups, type Assignment, AUDIENCES, type CourseAudience } from '@pathlamp/domain/assignments';
import type { Group } from '@pathlamp/domain/groups';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useGroups } from '@/hooks/groups/useGroups';
import { formatDay, formatList } from '@/lib/format';
import { t, useT } from '@/lib/i18n';
import { AudienceForm, type AudienceFormProps } from './AudienceForm';

const MOST_NAMED = 2;

export const audienceOptions = () =>
  AUDIENCES.map((audience) => ({
    audience,
    detail: t(`assignments.${audience}Help`),
  }));

export function describeAudience({ audience, groupIds }: Assignment<CourseAudience>, groups: Group[] = []) {
  if (audience !== 'groups') return t(`assignments.${audience}`);
  if (groupIds.length === 0) return t('assignments.nobody');
  const named = groupIds.length > MOST_NAMED ? [] : groups.filter(({ id }) => groupIds.includes(id));
  if (named.length < groupIds.length) return t('groups.groupCount', { count: groupIds.length });
  return formatList(named.map(({ name }) => name));
}

export function AudienceSection({ children }: { children: ReactNode }) {
  const t = useT();
  return (
    <Section title={t('assignments.title')} icon={UserCheck}>
      {children}
    </Section>
  );
}

interface AudienceRowProps<Audience> extends Omit<AudienceFormProps<Audience>, 'groups' | 'onSubmit'> {
  churchId: string;
  /** What to say when it has no due date of its own. */
  undated?: string;
  onSubmit: (assignment: Assignment<Audience>, close: () => void) => void;
}

/** Says whom a course or pathway is for, and opens the choice. */
export function AudienceRow<Audience extends CourseAudience>({
  churchId,
  undated,
  onSubmit,
  ...form
}: AudienceRowProps<Audience>) {
  const t = useT();
  const groups = useGroups(churchId);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const value = amongGroups(form.value, groups.data?.items);
  const { dueOn } = value;
  return (
    <Card>
      <Row
        icon={Users}
        title={describeAudience(value, groups.data?.items)}
        detail={dueOn ? t('groups.due', { day: formatDay(dueOn) }) : undated || t('assignments.noDueDate')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('assignments.title')} onClose={close}>
        <Loaded query={groups}>
          {({ items }) => (
            <AudienceForm
              {...form}
              value={value}
              groups={items}
              onSubmit={(assignment) => onSubmit(assignment, close)}
            />
          )}
        </Loaded>
      </Sheet>
    </Card>
  );
}
