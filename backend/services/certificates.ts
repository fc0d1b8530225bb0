import type { UserCall } from '../context';
import { selectCertificates } from '../queries/certificates';

export async function listCertificates({ db, userId }: UserCall) {
  return { items: await selectCertificates(db, userId), nextCursor: null };
}
