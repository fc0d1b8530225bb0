import type { Call, UserCall } from '../../context';
import { selectCertificateFace, selectCertificates } from '../../queries/certificates/certificates';
import { selectMergedCertificate } from '../../queries/people/merging';
import { found } from '../../refusal';

export async function listCertificates({ db, userId }: UserCall) {
  return { items: await selectCertificates(db, userId), nextCursor: null };
}

/** A serial holds 80 random bits, so guessing needs no limit. */
export async function checkCertificate({ db }: Call, { serial }: { serial: string }) {
  const merged = await selectMergedCertificate(db, serial);
  const face = found(await selectCertificateFace(db, merged?.keptSerial ?? serial), 'certificate');
  return { ...face, ...(merged && { ...merged.printed, correctedOn: null }) };
}
