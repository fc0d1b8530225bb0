import type { CoursePace } from '@pathlamp/domain/pace';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { usePace } from '@/hooks/pace/usePace';
import { namedDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { GroupStarts } from './GroupStarts';
import { PaceSheet } from './PaceSheet';

interface PaceSectionProps {
  courseId: string;
  churchId: string | null;
  /** False for a group's leader, who sets only their group's start. */
  canEdit: boolean;
}

function Paces({ courseId, churchId, canEdit, pace }: PaceSectionProps & { pace: CoursePace }) {
  const t = useT();
  const [editing, setEditing] = useState(false);
  const { every, startsOn, groups } = pace;
  const start = startsOn ? t('pace.from', { day: namedDay(startsOn) }) : t('pace.fromOwnStart');
  return (
    <>
      {(every !== null || canEdit) && (
        <Card>
          <Row
            icon={CalendarDays}
            title={t(every ? `pace.every.${every}` : 'pace.none')}
            detail={every ? start : t('pace.rowHelp')}
            onPress={canEdit ? () => setEditing(true) : undefined}
          />
        </Card>
      )}
      {churchId && (every !== null || groups.length > 0 || !canEdit) && (
        <GroupStarts churchId={churchId} courseId={courseId} pace={pace} />
      )}
      {editing && <PaceSheet courseId={courseId} stored={pace} onClose={() => setEditing(false)} />}
    </>
  );
}

/** A course's pace and its groups' starts, for those who set them. */
export function PaceSection(props: PaceSectionProps) {
  const t = useT();
  return (
    <Section title={t('pace.title')} icon={Footprints}>
      <Loaded query={usePace(props.courseId)} skeletonCards={1}>
        {(pace) => <Paces {...props} pace={pace} />}
      </Loaded>
    </Section>
  );
}
