import type { MemberFilter } from '@pathlamp/domain/tracking';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { ExportButton } from '@/components/exports/ExportButton';
import type { ExportAction, Sharing } from '@/components/exports/ExportControl';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { isFiltering } from '@/hooks/reports/useReports';
import { dotted } from '@/lib/format';
import { t, useT } from '@/lib/i18n';
import { type CsvProps, ShareCsv, useCsvAction } from './ListExport';

function describeFilter({ status, groupId }: MemberFilter) {
  return dotted(status && t(`tracking.lists.${status}`), groupId && t('reports.csv.oneGroup'));
}

function CsvOptions({ churchId, filter, ...sharing }: CsvProps & Sharing) {
  const t = useT();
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
      <ShareCsv churchId={churchId} filter={filtered ? filter : {}} {...sharing} />
    </>
  );
}

/** Export CSV, on the Lead tab’s dark header. It asks whom to include only while a filter is on. */
export function DashboardExports(props: CsvProps) {
  const t = useT();
  const everyone = useCsvAction({ churchId: props.churchId, filter: {} });
  const action: ExportAction = isFiltering(props.filter)
    ? { options: (sharing) => <CsvOptions {...props} {...sharing} /> }
    : everyone;
  return <ExportButton label={t('reports.csv.action')} look="glass" compact {...action} />;
}
