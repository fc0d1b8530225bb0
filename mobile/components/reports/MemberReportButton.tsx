import { ExportButton } from '@/components/exports/ExportButton';
import { useReports } from '@/hooks/reports';
import { t } from '@/locales';

/** Shares one member’s progress as a PDF. */
export function MemberReportButton({ churchId, userId }: { churchId: string; userId: string }) {
  const { memberReport } = useReports(churchId);
  return <ExportButton label={t('reports.member.action')} look="outline" file={memberReport(userId)} />;
}
