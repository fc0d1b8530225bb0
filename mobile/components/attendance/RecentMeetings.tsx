import type { Meeting } from '@pathlamp/domain/attendance';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { dotted, formatList, shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';

export function RecentMeetings({ meetings }: { meetings: Meeting[] }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  if (meetings.length === 0) return null;
  return (
    <>
      <IconButton icon={History} label={t('attendance.recent')} onPress={() => setOpen(true)} />
      <Sheet open={open} title={t('attendance.recent')} onClose={() => setOpen(false)}>
        <RowGroup className="border border-line">
          {meetings.map(({ lessonTitle, courseTitle, markedAt, markedBy, names }, index) => (
            <Row
              key={index}
              title={lessonTitle ?? shortDay(markedAt)}
              detail={dotted(
                courseTitle,
                shortDay(markedAt),
                markedBy && t('attendance.markedBy', { name: markedBy }),
              )}
            >
              <Text variant="small" tone="soft" className="mt-1">
                {formatList(names)}
              </Text>
            </Row>
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
