import { message } from '@pathlamp/locales/message';
import type { Database } from '../../platform/database';
import type { MemberKey } from '../../queries/churches/memberships';
import { selectPerson } from '../../queries/people/people';
import { invalid } from '../../refusal';

/** Whoever took over a record that held a role would come to hold it. */
export async function assertHasAccount(db: Database, member: MemberKey) {
  if (await selectPerson(db, member)) throw invalid(message('people.errors.noRole'));
}
