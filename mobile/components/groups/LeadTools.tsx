/** The Lead tab’s sections for pathways, groups, attendance and the notice. */
export function LeadTools(_props: { churchId: string; groupId: string | undefined }) {
  return null;
}
