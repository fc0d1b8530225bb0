import type { Group } from '@pathlamp/domain/groups';
import type { CoursePace } from '@pathlamp/domain/pace';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useGroups } from '@/hooks/groups/useGroups';
import { dotted, namedDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { GroupStartSheet } from './GroupStartSheet';

/** The rest are reached through the search for a group. */
const MOST_LISTED = 12;

export function GroupStarts({
  churchId,
  courseId,
  pace,
}: {
  churchId: string;
  courseId: string;
  pace: CoursePace;
}) {
  const t = useT();
  const groups = useGroups(churchId).data?.items ?? [];
  const [offered, setOffered] = useState<Group[]>();
  const listed = pace.groups.slice(0, MOST_LISTED);
  if (groups.length === 0) return null;
  return (
    <>
      <RowGroup>
        {listed.map(({ groupId, name, every, startsOn }) => (
          <Row
            key={groupId}
            icon={Users}
            title={name}
            detail={dotted(
              every !== pace.every && t(`pace.every.${every}`),
              t('pace.from', { day: namedDay(startsOn) }),
            )}
            onPress={() => setOffered(groups.filter(({ id }) => id === groupId))}
          />
        ))}
        {listed.length < groups.length && (
          <Row
            icon={CalendarPlus}
            title={t('pace.groups.add')}
            detail={t('pace.groups.addHelp')}
            onPress={() => setOffered(groups)}
          />
        )}
      </RowGroup>
      {offered && (
        <GroupStartSheet
          courseId={courseId}
          pace={pace}
          groups={offered}
          onClose={() => setOffered(undefined)}
        />
      )}
    </>
  );
}
