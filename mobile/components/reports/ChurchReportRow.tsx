import { leads } from '@pathlamp/domain/churches';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import type { Sharing } from '@/components/exports/ExportControl';
import { ExportRow } from '@/components/exports/ExportRow';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { describePeriod, PERIOD_NAMES, type PeriodName, periodOf } from '@/documents/periods';
import { useSelectedChurch } from '@/hooks/accounts/useMe';
import { useChurchReport } from '@/hooks/reports/useChurchReport';
import { useTodayIn } from '@/hooks/ui/useToday';
import { useT } from '@/lib/i18n';

interface ReportScope {
  churchId: string;
  groupId: string | undefined;
}

function PeriodOptions({ churchId, groupId, share, busy }: ReportScope & Sharing) {
  const t = useT();
  const [period, setPeriod] = useState<PeriodName>('last90Days');
  const today = useTodayIn(useSelectedChurch()?.timeZone);
  const days = periodOf(period, today);
  const report = useChurchReport({ churchId, groupId }, days);
  return (
    <>
      <Chips
        label={t('reports.church.period')}
        options={PERIOD_NAMES.map((value) => ({ value, label: t(`reports.church.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <View className="gap-1 rounded-input bg-gold-wash p-4">
        <Text variant="strong">{describePeriod(days, today)}</Text>
        <Text variant="small" tone="soft">
          {t('reports.church.contents')}
        </Text>
      </View>
      <SheetActions>
        <Button label={t('reports.church.share')} icon={Share} busy={busy} onPress={() => share(report)} />
      </SheetActions>
    </>
  );
}

/** The row on the Lead tab that shares the church report. */
export function ChurchReportRow(scope: ReportScope) {
  const t = useT();
  const wholeChurch = leads(useSelectedChurch()?.role) && !scope.groupId;
  return (
    <ExportRow
      icon={FileChartColumn}
      title={t(wholeChurch ? 'reports.church.title' : 'reports.church.groupTitle')}
      detail={t('reports.church.help')}
      options={(sharing) => <PeriodOptions {...scope} {...sharing} />}
    />
  );
}
