import type { User } from '@pathlamp/domain/users';
import type { UserCall } from '../context';
import {
  deleteEnrollmentsOf,
  deleteUser,
  lockBelongings,
  selectOwnCourses,
} from '../queries/accountDeletion';
import { forgetRepliesMentioning } from '../queries/idempotency';
import { deleteIdentitiesOf } from '../queries/identities';
import { selectMemberships } from '../queries/memberships';
import { noteAccountDeleted } from '../queries/sessions';
import { letters, notify } from './accountMail';
import { revokeAppleAccess } from './appleAccess';
import { removeCourse } from './courses';
import { removeMember } from './memberships';
import { assertFreshSignIn } from './proof';
import { whileSignedIn } from './sessions';

/** Foreign keys erase the rest, or take the person's name off what a church keeps. */
async function erase(call: UserCall, user: User) {
  const { db, userId } = call;
  for (const { churchId } of await selectMemberships(db, userId))
    await removeMember(call, { churchId, userId });
  await deleteEnrollmentsOf(db, userId);
  for (const { id } of await selectOwnCourses(db, userId)) await removeCourse(call, { courseId: id });
  const appleTokens = await deleteIdentitiesOf(db, userId);
  await noteAccountDeleted(db, userId);
  await deleteUser(db, userId);
  await forgetRepliesMentioning(db, userId);
  return { user, appleTokens };
}

export async function deleteAccount(call: UserCall) {
  assertFreshSignIn(call);
  const { user, appleTokens } = await call.db.transaction(async (db) => {
    await lockBelongings(db, call.userId);
    return whileSignedIn({ ...call, db }, erase);
  });
  notify(call, user, letters.deleted);
  await Promise.all(appleTokens.map((token) => revokeAppleAccess(call, token)));
}
