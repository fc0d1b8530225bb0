import type { BoardKey, BoardRow } from '@pathlamp/domain/leaderboard';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { AbuseReportForm, useAbuseReportForm } from '@/components/moderation/AbuseReportForm';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useReportName } from '@/hooks/moderation/useModeration';
import { useT } from '@/lib/i18n';

interface PlaceSheetProps {
  board: BoardKey;
  row: BoardRow;
  open: boolean;
  onClose: () => void;
}

export function PlaceSheet({ board, row: { rank, name, points }, open, onClose }: PlaceSheetProps) {
  const t = useT();
  const [reporting, setReporting] = useState(false);
  const form = useAbuseReportForm();
  const report = useReportName();

  function close() {
    setReporting(false);
    onClose();
  }

  return (
    <Sheet open={open} title={name} onClose={close}>
      {reporting ? (
        <AbuseReportForm form={form} subject={{ ...board, rank, name }} report={report} onSent={close} />
      ) : (
        <>
          <Text tone="soft">{t('leaderboard.standing', { rank, points })}</Text>
          <Button
            label={t('moderation.abuseReport.name')}
            icon={Flag}
            look="outline"
            onPress={() => setReporting(true)}
          />
        </>
      )}
    </Sheet>
  );
}
