/** A whole church when `groupIds` is null, else those groups' members. An `Oversight` is one. */
export interface MemberScope {
  churchId: string;
  groupIds: string[] | null;
  /** Who is looking, and so is shown nothing of their own follow-ups. */
  viewerId?: string;
}

/** Adds a value to a statement and gives its placeholder. */
export type Bind = (value: unknown) => string;

/** Gives the SQL that tests a column. */
export type Condition = (column: string) => string;

export const allOf = (conditions: (string | false | undefined)[]) => conditions.filter(Boolean).join(' AND ');

/** PostgreSQL expects few rows of an array, so it looks these people up one by one and doesn't read the whole church. */
export const isAmong = (userId: string, people: string) => `${userId} IN (SELECT unnest(ARRAY(${people})))`;

/** Starts a statement about a scope's people. The church is `$1`, and `first` follows from `$2`. */
export function scoped({ churchId, groupIds }: MemberScope, ...first: unknown[]) {
  const values = [churchId, ...first];
  const bind: Bind = (value) => `$${values.push(value)}`;
  // As a subquery, the ids can't tempt PostgreSQL to plan afresh at each call, which takes longer than the call.
  const groups = groupIds && `(SELECT ${bind(groupIds)}::uuid[])::uuid[]`;
  const inScope: Condition = (userId) =>
    groups ? isAmong(userId, `SELECT user_id FROM group_members WHERE group_id = ANY(${groups})`) : 'true';
  return { values, bind, inScope };
}

/** For someone known to have joined the church `$1`. Those who have left are far fewer than those who haven't. */
export const hasNotLeft: Condition = (userId) =>
  `${userId} NOT IN (SELECT user_id FROM memberships WHERE church_id = $1 AND left_at IS NOT NULL)`;

// As subqueries, these two don't have PostgreSQL plan afresh at each call.
export const THE_CHURCH = '(SELECT $1::uuid)';
/** The UTC day of the idle cutoff `$2`. */
export const CUTOFF_DAY = `(SELECT ($2::timestamptz AT TIME ZONE 'UTC')::date)`;

/** Whether the name of `m` holds every word. One pattern is quicker to test than a list, so the longest goes first alone. */
export function named(query: string) {
  const patterns = String.raw`
    SELECT '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%' FROM string_to_table(fold_name(${query}), ' ') word`;
  return `m.folded_name LIKE (SELECT coalesce((${patterns} ORDER BY length(word) DESC LIMIT 1), '%'))
          AND m.folded_name LIKE ALL(ARRAY(${patterns}))`;
}
