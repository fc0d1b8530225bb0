import type { MemberFilter } from '@pathlamp/domain/tracking';

/** Export CSV, on the Lead tab’s dark header. */
export function DashboardExports(_props: { churchId: string; filter: MemberFilter }) {
  return null;
}
