import type { CourseDetail } from '@pathlamp/domain/courses';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { useDownloadStatus } from '@/hooks/offline/useDownloads';
import { dotted, formatPercent, formatSize } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { downloadOf } from '@/services/offline/downloads';
import { DownloadSheet } from './DownloadSheet';

export function CourseDownload({ course }: { course: CourseDetail }) {
  const t = useT();
  const download = useMemo(() => downloadOf(course), [course]);
  const { stage, totalBytes, percent } = useDownloadStatus(download);
  const [open, setOpen] = useState(false);
  // A course of text alone is kept without asking.
  if (totalBytes === 0) return null;
  return (
    <>
      <Button
        label={dotted(
          t(`offline.stages.${stage}`),
          stage === 'absent' && formatSize(totalBytes),
          stage === 'running' && formatPercent(percent),
        )}
        icon={stage === 'whole' ? CircleCheck : Download}
        look="plain"
        compact
        onPress={() => setOpen(true)}
      />
      <DownloadSheet download={download} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
