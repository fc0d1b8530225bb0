import type { Services } from '../../context';
import { describeMailFailure, type Mail } from '../../platform/mailer';
import { countMail, uncountMail } from '../../queries/mail/pacing';

/** The part of each hour that a backlog leaves free, so that a reminder can go at its time. */
const KEPT_FOR_TIMELY = 1 / 5;

/** The record that a mail has gone. */
interface Stamp {
  /** False if someone else has set it first. */
  set: () => Promise<boolean>;
  clear: () => Promise<unknown>;
}

/**
 * Sends a mail that nobody is waiting for: behind every code, within MAIL_PER_HOUR, and never twice.
 * Only 'sent' leaves the stamp set. After 'hourIsFull' or 'serverIsDown', the next mail would fare no better.
 */
export async function sendPaced(
  { db, mailer, clock, settings, log }: Services,
  mail: Mail,
  stamp: Stamp,
  { timely = false } = {},
) {
  const now = clock();
  const kept = timely ? 0 : Math.floor(settings.MAIL_PER_HOUR * KEPT_FOR_TIMELY);
  if (!(await countMail(db, now, settings.MAIL_PER_HOUR - kept))) return 'hourIsFull';
  if (!(await stamp.set())) {
    await uncountMail(db, now);
    return 'alreadySent';
  }
  try {
    await mailer.send(mail);
    return 'sent';
  } catch (error) {
    const failure = describeMailFailure(error);
    log.warn(failure, 'A mail could not be sent');
    if (failure.mayHaveArrived) return 'sent';
    await stamp.clear();
    if (failure.badAddress) return 'badAddress';
    if (['RCPT TO', 'DATA', 'API'].includes(failure.command ?? ''))
      return failure.temporary ? 'deferred' : 'refused';
    await uncountMail(db, now);
    return 'serverIsDown';
  }
}
