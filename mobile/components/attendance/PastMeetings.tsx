import type { Meeting } from '@pathlamp/domain/attendance';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { ShowMore } from '@/components/ui/ShowMore';
import { Text } from '@/components/ui/Text';
import { usePastMeetings } from '@/hooks/attendance/useAttendance';
import type { Scope } from '@/hooks/tracking/useTracking';
import { dotted, formatItems, namedDay } from '@/lib/format';
import { useT } from '@/lib/i18n';

export function PastMeetings({ scope }: { scope: Scope }) {
  const t = useT();
  const meetings = usePastMeetings(scope);
  const [open, setOpen] = useState(false);
  if (!meetings.data?.length) return null;

  function reopen({ groupId, heldOn }: Meeting) {
    setOpen(false);
    router.setParams({ groupId: groupId ?? undefined, day: heldOn });
  }
  return (
    <>
      <IconButton icon={History} label={t('attendance.recent')} onPress={() => setOpen(true)} />
      <Sheet open={open} title={t('attendance.recent')} onClose={() => setOpen(false)}>
        <RowGroup className="border border-line">
          {meetings.data.map((meeting) => (
            <Row
              key={meeting.id}
              title={dotted(namedDay(meeting.heldOn), meeting.groupName)}
              detail={dotted(
                meeting.lessonTitle,
                meeting.courseTitle,
                meeting.markedBy && t('attendance.markedBy', { name: meeting.markedBy }),
              )}
              onPress={() => reopen(meeting)}
            >
              <Text variant="small" tone="soft" numberOfLines={3} className="mt-1">
                {formatItems(meeting.names)}
              </Text>
            </Row>
          ))}
        </RowGroup>
        <ShowMore query={meetings} />
      </Sheet>
    </>
  );
}
