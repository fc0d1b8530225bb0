import type { certificatesApi } from '@pathlamp/domain/certificates';
import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { message } from '@pathlamp/locales/message';
import type { UserCall } from '../../context';
import { correctHolderName, selectIssuedCertificate } from '../../queries/certificates/certificates';
import { conflict, found } from '../../refusal';
import { churchToday } from '../timeZones/timeZones';

type Input<Name extends keyof typeof certificatesApi> = ParsedInputOf<(typeof certificatesApi)[Name]>;

export async function getIssuedCertificate({ db }: UserCall, input: Input<'issued'>) {
  return found(await selectIssuedCertificate(db, input), 'certificate');
}

/** Only once and only to the holder's own name, so that a certificate can't be handed from person to person. */
export async function correctCertificate(call: UserCall, input: Input<'correct'>) {
  const { holderName, presentName } = await getIssuedCertificate(call, input);
  if (input.holderName !== presentName)
    throw conflict('name_changed', message('certificates.errors.notPresentName', { name: presentName }));
  if (holderName === presentName) throw conflict('name_is_right', message('certificates.errors.nameIsRight'));
  if (!(await correctHolderName(call.db, input.serial, presentName, await churchToday(call, input.churchId))))
    throw conflict('already_corrected', message('certificates.errors.alreadyCorrected'));
  return getIssuedCertificate(call, input);
}
