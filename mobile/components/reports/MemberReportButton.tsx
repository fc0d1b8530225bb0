/** Shares one member’s progress as a PDF. */
export function MemberReportButton(_props: { churchId: string; userId: string }) {
  return null;
}
