import { ROSTER_CHANGED, type RosterChoices } from '@pathlamp/domain/roster';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import {
  insertImport,
  selectImport,
  selectImports,
  selectStandingImport,
  takeBackImport,
} from '../../queries/roster/imports';
import { refreshStatistics, selectCongregationJson, writeRoster } from '../../queries/roster/roster';
import { conflict, found, invalid } from '../../refusal';
import { newInviteCodes } from '../churches/churches';
import { withChurchLock } from '../groups/groups';
import { assertRoomFor } from '../people/people';

/** Each mended row is one more dry run. */
const READINGS_PER_ACCOUNT = { name: 'roster', tries: 300, minutes: 60 };
const IMPORTS_LISTED = 10;
const LARGE_IMPORT = 1000;

interface Upload {
  churchId: string;
  file: Uint8Array;
  choices: RosterChoices;
}

async function plan({ db, workers, language }: UserCall, { churchId, file, choices }: Upload) {
  const congregationJson = await selectCongregationJson(db, churchId);
  return workers
    .run('planRoster', { file, choices, congregationJson, language })
    .catch((error: NodeJS.ErrnoException) => {
      // A thread's memory is the last limit on a workbook that passes the others.
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? invalid(message('roster.errors.badWorkbook')) : error;
    });
}

const replyOf = (rosterJson: string, importId: string | null) =>
  `{"importId":${JSON.stringify(importId)},${rosterJson.slice(1)}`;

async function carryOut(call: UserCall, upload: Upload) {
  const { db, now } = call;
  const { churchId, choices } = upload;
  const { digest, totals, hasNames, writes, rosterJson } = await plan(call, upload);
  if (choices.seen && choices.seen !== digest) {
    const done = await selectStandingImport(db, churchId, choices.seen);
    if (!done) throw conflict(ROSTER_CHANGED, message('roster.errors.changed'));
    return replyOf(rosterJson, done.id);
  }
  if (!hasNames) throw invalid(message('roster.errors.noNames'));
  if (totals.add + totals.update === 0) return replyOf(rosterJson, null);

  await assertRoomFor(db, churchId, totals.add);
  const newGroupIds = writes.newGroups.map(({ id }) => id);
  const record = { churchId, digest, added: totals.add, updated: totals.update, newGroupIds };
  const { id: importId } = await insertImport(db, record, now);
  const groupCodes = await newInviteCodes(db, newGroupIds.length);
  await writeRoster(db, { churchId, importId, groupCodes }, writes, now);
  if (totals.add >= LARGE_IMPORT) await refreshStatistics(db);
  return replyOf(rosterJson, importId);
}

/** Gives a `Roster`, as JSON. */
export async function importRoster(call: UserCall, upload: Upload, dryRun = false) {
  await call.limiter.spend([READINGS_PER_ACCOUNT, call.userId]);
  if (dryRun) return replyOf((await plan(call, upload)).rosterJson, null);
  return withChurchLock(call, upload.churchId, (locked) => carryOut(locked, upload));
}

export async function listImports({ db }: UserCall, { churchId }: { churchId: string }) {
  return { items: await selectImports(db, churchId, IMPORTS_LISTED), nextCursor: null };
}

export function undoImport(call: UserCall, { churchId, importId }: { churchId: string; importId: string }) {
  return withChurchLock(call, churchId, async ({ db, now }) => {
    const imported = found(await selectImport(db, churchId, importId), 'import');
    return imported.undoneAt ? imported : takeBackImport(db, churchId, importId, now);
  });
}
