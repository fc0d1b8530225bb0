import type { Gathering } from '@pathlamp/domain/attendance';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState } from 'react';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { dotted, shortDay } from '@/lib/format';
import { t } from '@/locales';

export function RecentGatherings({ gatherings }: { gatherings: Gathering[] }) {
  const [open, setOpen] = useState(false);
  if (gatherings.length === 0) return null;
  return (
    <>
      <IconButton icon={History} label={t('groups.attendance.recent')} onPress={() => setOpen(true)} />
      <Sheet open={open} title={t('groups.attendance.recent')} onClose={() => setOpen(false)}>
        <RowGroup className="border border-line">
          {gatherings.map(({ lessonTitle, courseTitle, markedAt, markedBy, names }, index) => (
            <Row
              key={index}
              title={lessonTitle}
              detail={dotted(
                courseTitle,
                shortDay(markedAt),
                markedBy && t('groups.attendance.markedBy', { name: markedBy }),
              )}
            >
              <Text variant="small" tone="soft" className="mt-1">
                {names.join(', ')}
              </Text>
            </Row>
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
