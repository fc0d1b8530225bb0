import { ExportButton } from '@/components/exports/ExportButton';
import { useReports } from '@/hooks/reports/useReports';
import { useT } from '@/lib/i18n';

/** Shares one member’s progress as a PDF. */
export function MemberReportButton({ churchId, userId }: { churchId: string; userId: string }) {
  const t = useT();
  const { memberReport } = useReports(churchId);
  return <ExportButton label={t('reports.member.action')} look="outline" file={memberReport(userId)} />;
}
