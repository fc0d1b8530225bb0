import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { ExportRow } from '@/components/exports/ExportRow';
import { useReports } from '@/hooks/reports/useReports';
import type { Scope } from '@/hooks/tracking/useTracking';
import { useT } from '@/lib/i18n';

export function RecordsRow({ churchId, groupId }: Scope) {
  const t = useT();
  return (
    <ExportRow
      icon={FileSpreadsheet}
      title={t('people.records.title')}
      detail={t('people.records.help')}
      file={useReports(churchId).recordsCsv({ groupId })}
    />
  );
}
