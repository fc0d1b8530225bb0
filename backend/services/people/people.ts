import { randomUUID } from 'node:crypto';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { MAX_PEOPLE, type peopleApi } from '@pathlamp/domain/people';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import { deleteEnrollmentsOf, deleteUser } from '../../queries/accounts/deletion';
import { selectGroupIds } from '../../queries/churches/churches';
import { addToGroup, type MemberKey } from '../../queries/churches/memberships';
import { forgetRepliesMentioning } from '../../queries/common/idempotency';
import { markAsGuest } from '../../queries/people/guests';
import {
  countPeople,
  insertPeople,
  lockRecords,
  selectPerson,
  updatePerson,
} from '../../queries/people/people';
import { forbidden, found, invalid, notFound } from '../../refusal';
import { refuseUnseenChange } from '../common/unseenChange';
import { withChurchLock } from '../groups/groups';
import type { Oversight } from '../permissions/permissions';

type Input<Name extends keyof typeof peopleApi> = ParsedInputOf<(typeof peopleApi)[Name]>;

/** The caller holds the church's lock. */
export async function assertRoomFor(db: Database, churchId: string, more: number) {
  if ((await countPeople(db, churchId)) + more > MAX_PEOPLE)
    throw invalid(message('people.errors.full', { max: MAX_PEOPLE }));
}

/** A guest in none of their leader's groups would be out of that leader's sight. */
function groupsOfGuest({ email, phone, groupIds = [] }: Input<'add'>, ledGroupIds: string[]) {
  if (email || phone) throw forbidden(message('people.errors.nameOnly'));
  if (groupIds.length > 0) return groupIds;
  if (ledGroupIds.length > 1) throw invalid(message('people.errors.whichGroup'));
  return ledGroupIds;
}

/** Whoever a group's leader adds is a guest, and so is anyone added at a meeting. */
export function addPerson(
  call: UserCall,
  input: Input<'add'> & { atMeeting?: true },
  { churchId, groupIds: led }: Oversight,
) {
  const groupIds = led ? groupsOfGuest(input, led) : (input.groupIds ?? []);
  const person = {
    id: randomUUID(),
    name: input.displayName,
    email: input.email || null,
    phone: input.phone || null,
  };
  return withChurchLock(call, churchId, async ({ db, now }) => {
    const allowed = led ?? (await selectGroupIds(db, churchId)).map(({ id }) => id);
    if (!groupIds.every((id) => allowed.includes(id))) throw notFound('group');
    await assertRoomFor(db, churchId, 1);
    await insertPeople(db, churchId, JSON.stringify([person]), now);
    if (led || input.atMeeting) await markAsGuest(db, person.id);
    for (const groupId of groupIds) await addToGroup(db, groupId, person.id, now);
    return { userId: person.id };
  });
}

export function correctPerson(
  call: UserCall,
  { displayName, email, phone, replaces, ...person }: Input<'correct'>,
) {
  const blankIfNull = (value: string | null | undefined) => (value === null ? '' : value);
  const nullIfBlank = (value: string | null | undefined) => (value === '' ? null : value);
  return withChurchLock(call, person.churchId, async ({ db }) => {
    const { name, ...contact } = found(await selectPerson(db, person), 'person');
    refuseUnseenChange({
      replaces,
      present: { displayName: name, ...contact },
      wanted: { displayName, email: nullIfBlank(email), phone: nullIfBlank(phone) },
    });
    await updatePerson(db, person.userId, {
      displayName,
      email: blankIfNull(email),
      phone: blankIfNull(phone),
    });
  });
}

/** The caller holds the record's locks. */
export async function deleteRecord(db: Database, userId: string) {
  await deleteEnrollmentsOf(db, userId);
  await deleteUser(db, userId);
}

export function erasePerson(call: UserCall, person: MemberKey) {
  return withChurchLock(call, person.churchId, async ({ db }) => {
    found(await selectPerson(db, person), 'person');
    await lockRecords(db, person.churchId, [person.userId]);
    await deleteRecord(db, person.userId);
    await forgetRepliesMentioning(db, person.userId);
  });
}
