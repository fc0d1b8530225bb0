import type { UserCall } from '../../context';
import { deleteNotice, saveNotice } from '../../queries/notices/notices';

export function postNotice({ db, now }: UserCall, { churchId, text }: { churchId: string; text: string }) {
  return saveNotice(db, churchId, text, now);
}

export function removeNotice({ db }: UserCall, { churchId }: { churchId: string }) {
  return deleteNotice(db, churchId);
}
