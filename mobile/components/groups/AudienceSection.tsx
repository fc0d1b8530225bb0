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
import { useGroups } from '@/hooks/groups';
import { formatDay } from '@/lib/format';
import { t } from '@/locales';
import { AudienceForm, type AudienceFormProps } from './AudienceForm';

const MOST_NAMED = 2;

export const AUDIENCE_OPTIONS = AUDIENCES.map((audience) => ({
  audience,
  detail: t(`groups.audience.${audience}Help`),
}));

export function describeAudience({ audience, groupIds }: Assignment<CourseAudience>, groups: Group[] = []) {
  if (audience !== 'groups') return t(`groups.audience.${audience}`);
  if (groupIds.length === 0) return t('groups.audience.nobody');
  const named = groupIds.length > MOST_NAMED ? [] : groups.filter(({ id }) => groupIds.includes(id));
  if (named.length < groupIds.length) return t('groups.groupCount', { count: groupIds.length });
  return named.map(({ name }) => name).join(', ');
}

export function AudienceSection({ children }: { children: ReactNode }) {
  return (
    <Section title={t('groups.audience.title')} icon={UserCheck}>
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
        detail={
          dueOn ? t('groups.due', { day: formatDay(dueOn) }) : undated || t('groups.audience.noDueDate')
        }
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('groups.audience.title')} onClose={close}>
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
