/** The row on the Lead tab that shares the church report. */
export function ChurchReportRow(_props: { churchId: string; groupId: string | undefined }) {
  return null;
}
