import { type InvitingChurch, isPersonalCode } from '@pathlamp/domain/invitations';
import type { Call } from '../../context';
import { selectInvitation } from '../../queries/churches/churches';
import { found } from '../../refusal';
import { CODES_PER_ADDRESS } from '../churches/joining';
import { getLogoOf } from '../logos/logos';
import { findInvitation } from './links';

/** Well within the address's own limit, so that guessing here can't keep a congregation's Wi-Fi from joining. */
const CODES_SIGNED_OUT = { name: 'invite-visitor', tries: 100, minutes: 15 };

async function findInvited(call: Call, code: string) {
  if (isPersonalCode(code)) return found(await findInvitation(call, code), 'invitation');
  return call.limiter.guess(
    [
      [CODES_SIGNED_OUT, call.address],
      [CODES_PER_ADDRESS, call.address],
    ],
    async () => found(await selectInvitation(call.db, code), 'code'),
  );
}

export async function getInvitingChurch(call: Call, { code }: { code: string }): Promise<InvitingChurch> {
  const { churchId, churchName } = await findInvited(call, code);
  return { name: churchName, logo: await getLogoOf(call, churchId) };
}
