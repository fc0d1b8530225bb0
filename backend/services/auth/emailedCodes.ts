import { randomBytes, randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_MINUTES } from '@pathlamp/domain/auth';
import { message } from '@pathlamp/locales/message';
import { addMinutes } from 'date-fns/addMinutes';
import type { Call } from '../../context';
import {
  countTry,
  isCodeLive,
  noteConfirmationSent,
  saveCode,
  takeCode,
} from '../../queries/auth/emailedCodes';
import { Refusal } from '../../refusal';
import { digestOf } from './sessions';

/** What a code is for. It is good for nothing else. */
export interface CodeRequest {
  purpose: 'address' | 'recovery' | 'linking' | 'proof';
  email: string;
  userId?: string;
}

const MOST_TRIES = { perCode: 5, perDay: 20 };
// No longer than a code lives, so that whoever is refused a new mail already has one that works.
const MAILS_PER_REQUEST = { name: 'code-request', tries: 5, minutes: CODE_MINUTES };
const MAILS_PER_ADDRESS = { name: 'code-address', tries: 1000, minutes: 15 };

const nameOf = ({ purpose, email, userId = '' }: CodeRequest) => `${purpose} ${email} ${userId}`;
const slotOf = (call: Call, request: CodeRequest) => digestOf(call, nameOf(request));
const sealed = (call: Call, request: CodeRequest, secret: string) =>
  digestOf(call, `${nameOf(request)} ${secret}`);

export async function createCode(call: Call, request: CodeRequest) {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const linkKey = randomBytes(16).toString('hex');
  const stored = {
    slot: slotOf(call, request),
    codeDigest: sealed(call, request, code),
    linkDigest: sealed(call, request, linkKey),
    expiresAt: addMinutes(call.now, CODE_MINUTES),
  };
  await saveCode(call.db, stored);
  const { purpose, email, userId } = request;
  const envelope = {
    to: email,
    isWanted: () => isCodeLive(call.db, stored, call.clock()),
    async onSent() {
      if (purpose === 'address' && userId) await noteConfirmationSent(call.db, userId, email, stored.slot);
    },
  };
  return { code, linkKey, envelope };
}

/** A code that someone asked for, under the limits on mail. */
export async function requestCode(call: Call, request: CodeRequest) {
  await call.limiter.spend([MAILS_PER_ADDRESS, call.address], [MAILS_PER_REQUEST, nameOf(request)]);
  return createCode(call, request);
}

/**
 * Uses up a code or its link's key together with the work that it allows, or refuses.
 * Call it outside a transaction, so that a wrong try stays counted.
 * A key is too long to guess and needs no limit, which is why guessing never shuts the owner out.
 */
export async function withCode<Result>(
  call: Call,
  request: CodeRequest,
  secret: string,
  work: (call: Call) => Promise<Result>,
) {
  const slot = slotOf(call, request);
  const mayTry = secret.length > CODE_DIGITS || (await countTry(call.db, slot, MOST_TRIES, call.now));
  return call.db.transaction(async (db) => {
    if (mayTry && (await takeCode(db, slot, sealed(call, request, secret), call.now)))
      return work({ ...call, db });
    throw new Refusal(
      400,
      'wrong_code',
      request.purpose === 'recovery'
        ? message('auth.errors.wrongRecoveryCode')
        : message('auth.errors.wrongCode'),
    );
  });
}
