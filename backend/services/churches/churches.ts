import { randomInt } from 'node:crypto';
import { type churchesApi, CODE_ALPHABET, INVITE_CODE_LENGTH } from '@pathlamp/domain/churches';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import {
  insertChurch,
  isAnyCodeTaken,
  lockChurch,
  saveChurch,
  selectChurch,
  selectGroupIds,
  updateGroupCodes,
  updateInviteCode,
} from '../../queries/churches/churches';
import { admitMember } from '../../queries/churches/memberships';
import { knowsTimeZone } from '../../queries/timeZones/timeZones';
import { forbidden } from '../../refusal';
import { getMe } from '../accounts/profile';
import { refuseUnseenChange } from '../common/unseenChange';
import { assertKnownZone } from '../timeZones/timeZones';

const CHURCHES_PER_ACCOUNT = { name: 'new-church', tries: 50, minutes: 60 };

const drawCode = () =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

/** Different codes that no church and no group has. */
export async function newInviteCodes(db: Database, count: number): Promise<string[]> {
  const codes = [...new Set(Array.from({ length: count }, drawCode))];
  return codes.length < count || (await isAnyCodeTaken(db, codes)) ? newInviteCodes(db, count) : codes;
}

export async function newInviteCode(db: Database) {
  const [code] = await newInviteCodes(db, 1);
  return code as string;
}

export async function createChurch(
  call: UserCall,
  { name, city, timeZone: zone }: ParsedInputOf<typeof churchesApi.create>,
) {
  const { userId, now } = call;
  if (!(await getMe(call)).mayCreateChurch) throw forbidden(message('churches.errors.mayNotCreate'));
  await call.limiter.spend([CHURCHES_PER_ACCOUNT, userId]);
  // A device's zone that the database lacks mustn't stop the church being made. Lead asks for another.
  const timeZone = zone && (await knowsTimeZone(call.db, zone)) ? zone : null;
  return call.db.transaction(async (db) => {
    const inviteCode = await newInviteCode(db);
    const church = await insertChurch(
      db,
      { name, city: city || null, inviteCode, timeZone, createdBy: userId },
      now,
    );
    await admitMember(db, { churchId: church.id, userId }, 'admin', now);
    return church;
  });
}

export function getChurch({ db }: UserCall, { churchId }: { churchId: string }) {
  return selectChurch(db, churchId);
}

export async function updateChurch(
  call: UserCall,
  { churchId, city, replaces, ...change }: ParsedInputOf<typeof churchesApi.update>,
) {
  await assertKnownZone(call, change.timeZone);
  return call.db.transaction(async (db) => {
    await lockChurch(db, churchId);
    const wanted = { ...change, city: city === '' ? null : city };
    refuseUnseenChange({ replaces, present: await selectChurch(db, churchId), wanted });
    return saveChurch(db, churchId, { ...change, city: city === null ? '' : city }, call.now);
  });
}

/** A group's code opens the church too, so those are renewed with it. */
export function regenerateInviteCode(call: UserCall, { churchId }: { churchId: string }) {
  return call.db.transaction(async (db) => {
    const inviteCode = await newInviteCode(db);
    await updateInviteCode(db, churchId, inviteCode);
    const groupIds = (await selectGroupIds(db, churchId)).map(({ id }) => id);
    await updateGroupCodes(db, groupIds, await newInviteCodes(db, groupIds.length));
    return { inviteCode };
  });
}
