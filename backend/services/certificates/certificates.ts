import type { Call, UserCall } from '../../context';
import { selectCertificateFace, selectCertificates } from '../../queries/certificates/certificates';
import { found } from '../../refusal';

export async function listCertificates({ db, userId }: UserCall) {
  return { items: await selectCertificates(db, userId), nextCursor: null };
}

/** A serial holds 80 random bits, so guessing needs no limit. */
export async function checkCertificate({ db }: Call, { serial }: { serial: string }) {
  return found(await selectCertificateFace(db, serial), 'certificate');
}
