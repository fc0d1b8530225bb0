import type { MemberFilter } from '@pathlamp/domain/tracking';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { ExportButton } from '@/components/exports/ExportButton';
import type { ExportAction, Sharing } from '@/components/exports/ExportControl';
import { Button } from '@/components/ui/Button';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Text } from '@/components/ui/Text';
import { isFiltering, useReports } from '@/hooks/reports/useReports';
import { dotted } from '@/lib/format';
import { t, useT } from '@/lib/i18n';

interface CsvProps {
  churchId: string;
  filter: MemberFilter;
}

function describeFilter({ status, groupId }: MemberFilter) {
  return dotted(status && t(`tracking.lists.${status}`), groupId && t('reports.csv.oneGroup'));
}

function CsvOptions({ churchId, filter, share, busy }: CsvProps & Sharing) {
  const t = useT();
  const { membersCsv } = useReports(churchId);
  const [filtered, setFiltered] = useState(false);
  return (
    <>
      <View role="radiogroup" aria-label={t('reports.csv.who')} className="gap-2">
        <ChoiceCard
          icon={Users}
          title={t('reports.csv.everyone')}
          chosen={!filtered}
          onPress={() => setFiltered(false)}
        />
        <ChoiceCard
          icon={ListFilter}
          title={t('reports.csv.filtered')}
          detail={describeFilter(filter)}
          chosen={filtered}
          onPress={() => setFiltered(true)}
        />
      </View>
      <Text variant="meta">{t('reports.csv.rows')}</Text>
      <Button
        label={t('reports.csv.share')}
        icon={Share}
        busy={busy}
        onPress={() => share(membersCsv(filtered ? filter : {}))}
      />
    </>
  );
}

/** Export CSV, on the Lead tab’s dark header. It asks whom to include only while a filter is on. */
export function DashboardExports(props: CsvProps) {
  const t = useT();
  const { membersCsv } = useReports(props.churchId);
  const action: ExportAction = isFiltering(props.filter)
    ? { options: (sharing) => <CsvOptions {...props} {...sharing} /> }
    : { file: membersCsv({}) };
  return <ExportButton label={t('reports.csv.action')} look="glass" compact {...action} />;
}
