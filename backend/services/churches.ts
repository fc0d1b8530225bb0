import { randomInt } from 'node:crypto';
import { type churchesApi, CODE_ALPHABET, INVITE_CODE_LENGTH } from '@pathlamp/domain/churches';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { UserCall } from '../context';
import type { Database } from '../platform/database';
import {
  insertChurch,
  isCodeTaken,
  saveChurch,
  selectChurch,
  selectGroupIds,
  updateGroupCode,
  updateInviteCode,
} from '../queries/churches';
import { admitMember } from '../queries/memberships';

const CHURCHES_PER_ACCOUNT = { name: 'new-church', tries: 50, minutes: 60 };

/** A code that no church and no group has. */
export async function newInviteCode(db: Database): Promise<string> {
  const letters = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  const code = letters.join('');
  return (await isCodeTaken(db, code)) ? newInviteCode(db) : code;
}

export async function createChurch(call: UserCall, { name, city }: ParsedInputOf<typeof churchesApi.create>) {
  const { userId, now } = call;
  await call.limiter.spend([CHURCHES_PER_ACCOUNT, userId]);
  return call.db.transaction(async (db) => {
    const inviteCode = await newInviteCode(db);
    const church = await insertChurch(db, { name, city: city || null, inviteCode, createdBy: userId }, now);
    await admitMember(db, { churchId: church.id, userId }, 'admin', now);
    return church;
  });
}

export function getChurch({ db }: UserCall, { churchId }: { churchId: string }) {
  return selectChurch(db, churchId);
}

export function updateChurch(
  { db }: UserCall,
  { churchId, name, city }: ParsedInputOf<typeof churchesApi.update>,
) {
  return saveChurch(db, churchId, { name, city: city === null ? '' : city });
}

/** A group's code opens the church too, so those are renewed with it. */
export function regenerateInviteCode(call: UserCall, { churchId }: { churchId: string }) {
  return call.db.transaction(async (db) => {
    const inviteCode = await newInviteCode(db);
    await updateInviteCode(db, churchId, inviteCode);
    for (const { id } of await selectGroupIds(db, churchId))
      await updateGroupCode(db, id, await newInviteCode(db));
    return { inviteCode };
  });
}
