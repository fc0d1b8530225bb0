import { CODE_MINUTES, MAIL_FAILED } from '@pathlamp/domain/auth';
import { message } from '@pathlamp/locales/message';
import pRetry from 'p-retry';
import type { Call } from '../../context';
import { describeMailFailure, type Mail, SILENCE_MS } from '../../platform/mailer';
import { invalid, Refusal } from '../../refusal';

export interface Delivery extends Mail {
  /** Asked before each further try. */
  isWanted?: () => Promise<boolean>;
  onSent?: () => Promise<void>;
}

const PRIORITY = { awaited: 2, background: 1 };
const RETRIES = { retries: 100, minTimeout: 1000, maxTimeout: 60_000, maxRetryTime: CODE_MINUTES * 60_000 };

const mailFailed = () => new Refusal(503, MAIL_FAILED, message('mail.errors.failed'));

const mailDelayed = () =>
  new Refusal(503, MAIL_FAILED, message('mail.errors.delayed', { minutes: CODE_MINUTES }));

function logFailure({ log }: Call, error: unknown) {
  const failure = describeMailFailure(error);
  log.warn(failure, 'A mail could not be sent');
  return failure;
}

/** Retries a temporary failure for as long as a code lasts. */
async function keepSending(
  call: Call,
  { isWanted, onSent, ...mail }: Delivery,
  priority: number,
  onHeldUp?: () => void,
) {
  async function attempt(count: number) {
    if (count > 1 && (await isWanted?.()) === false) return false;
    await call.mailer.send(mail, priority);
    return true;
  }

  const sent = await pRetry(attempt, {
    ...RETRIES,
    signal: call.mailer.closed,
    unref: true,
    shouldRetry(error) {
      const { temporary } = logFailure(call, error);
      if (temporary && error.attemptNumber > 1) onHeldUp?.();
      return temporary;
    },
  });
  if (!sent) throw mailFailed();
  await onSent?.();
}

/** Waits for the mail server, so that the person is told when nothing has been sent. */
export function deliver(call: Call, delivery: Delivery) {
  return new Promise<void>((resolve, reject) => {
    const heldUp = () => reject(mailDelayed());
    const patience = setTimeout(heldUp, SILENCE_MS);
    void keepSending(call, delivery, PRIORITY.awaited, heldUp)
      .then(resolve, (error) =>
        reject(
          describeMailFailure(error).badAddress ? invalid(message('mail.errors.badAddress')) : mailFailed(),
        ),
      )
      .finally(() => clearTimeout(patience));
  });
}

/** For a mail on which neither the reply nor its timing may depend. A failure is only logged. */
export function deliverLater(call: Call, delivery: Delivery) {
  setImmediate(() => void keepSending(call, delivery, PRIORITY.background).catch(() => undefined));
}

/** Says that mail is down in a way that doesn't depend on whom it would go to. */
export async function assertMailIsUp(call: Call) {
  await call.mailer.check().catch((error: unknown) => {
    logFailure(call, error);
    throw mailFailed();
  });
}
