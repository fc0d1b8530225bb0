import type { UserCall } from '../../context';
import { selectHome } from '../../queries/home/home';

export function getHome({ db, userId }: UserCall, { churchId }: { churchId?: string }) {
  return selectHome(db, userId, churchId);
}
