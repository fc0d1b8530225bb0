import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { noticesApi } from '@pathlamp/domain/notices';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import type { Database } from '../../platform/database';
import { deleteNotice, saveNotice, selectNotice } from '../../queries/notices/notices';
import { isChurchGroup } from '../../queries/permissions/access';
import { conflict, notFound } from '../../refusal';
import { withChurchLock } from '../groups/groups';

type Input<Name extends keyof typeof noticesApi> = ParsedInputOf<(typeof noticesApi)[Name]>;

async function assertSeen(db: Database, { churchId, groupId, replaces }: Input<'remove'>) {
  if (groupId && !(await isChurchGroup(db, churchId, groupId))) throw notFound('group');
  const present = await selectNotice(db, { churchId, groupId });
  if (present && replaces !== undefined && present.postedAt !== replaces)
    throw conflict('stale_version', message('notices.errors.stale'));
}

export function postNotice(call: UserCall, input: Input<'post'>) {
  return withChurchLock(call, input.churchId, async ({ db, now }) => {
    await assertSeen(db, input);
    return saveNotice(db, input, input.text, now);
  });
}

export function removeNotice(call: UserCall, input: Input<'remove'>) {
  return withChurchLock(call, input.churchId, async ({ db }) => {
    await assertSeen(db, input);
    await deleteNotice(db, input);
  });
}
