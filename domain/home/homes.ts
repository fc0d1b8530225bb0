import type { Me } from '../accounts/user';

/** What to ask for each of a person's Homes: one for each church, or one for none. */
export const homesOf = ({ memberships }: Me): { churchId?: string }[] =>
  memberships.length > 0 ? memberships.map(({ churchId }) => ({ churchId })) : [{}];
