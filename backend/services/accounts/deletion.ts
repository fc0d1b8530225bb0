import type { User } from '@pathlamp/domain/accounts/user';
import type { UserCall } from '../../context';
import {
  deleteEnrollmentsOf,
  deleteUser,
  lockBelongings,
  selectOwnCourses,
} from '../../queries/accounts/deletion';
import { deleteIdentitiesOf } from '../../queries/auth/identities';
import { noteAccountDeleted } from '../../queries/auth/sessions';
import { selectMemberships } from '../../queries/churches/memberships';
import { forgetRepliesMentioning } from '../../queries/common/idempotency';
import { revokeAppleAccess } from '../auth/appleAccess';
import { whileSignedIn } from '../auth/sessions';
import { removeMember } from '../churches/memberships';
import { removeCourse } from '../courses/courses';
import { notify } from './letters';
import { assertFreshSignIn } from './proof';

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
  notify(call, user, 'deleted');
  await Promise.all(appleTokens.map((token) => revokeAppleAccess(call, token)));
}
