import { absencesCovered } from '@pathlamp/domain/reminders/news';
import type { Reader, Stamp } from '@pathlamp/domain/reminders/reader';
import { digestStart, nextDigest, nextLearnerMail } from '@pathlamp/domain/reminders/timing';
import { dayIn } from '@pathlamp/domain/timeZones/days';
import type { Services } from '../../context';
import { DatabaseUnavailable } from '../../platform/database';
import type { Letter } from '../../platform/mailLayout';
import { type Look, saveLooks, selectLooksDue, takeMailChanges } from '../../queries/reminders/looks';
import { selectReader } from '../../queries/reminders/readers';
import { clearStamps, pruneStamps, setStamps } from '../../queries/reminders/stamps';
import { inLanguage } from '../../wording';
import { sendPaced } from '../mail/pacing';
import { digestLetter } from './digestLetter';
import { learnerLetter } from './learnerLetter';
import { type Pen, penFor } from './pen';
import { type MailList, unsubscribeUrl } from './unsubscribing';

const BATCH = 100;
const MINUTE = 60_000;
const RETRY_MS = {
  alreadySent: MINUTE,
  deferred: 10 * MINUTE,
  fault: 60 * MINUTE,
  // Each try counts against the hour, so a few dozen closed mailboxes could otherwise use all of it.
  refused: 12 * 60 * MINUTE,
  badAddress: 12 * 60 * MINUTE,
};

interface Planned {
  at: number;
  list: MailList;
  stamps: () => [Stamp, ...Stamp[]];
  write: (pen: Pen) => Promise<Letter | undefined>;
}

/** The first that is due of a person's mails, as a learner and as a leader. */
function nextMail(services: Services, reader: Reader, now: Date) {
  const [userId, today] = [reader.id, dayIn(reader.zone, now)];
  const { at, news } = nextLearnerMail(reader, now);
  const asLearner: Planned = {
    at,
    list: 'learning',
    stamps: () => [
      { kind: 'day', subjectId: userId, occasion: today },
      ...[...news, ...absencesCovered(reader, news, now)].map(({ kind, subjectId, occasion }) => ({
        kind,
        subjectId,
        occasion,
      })),
    ],
    write: (pen) => learnerLetter(services, pen, { userId, news, today }),
  };
  const digests = (reader.settings.digest ? reader.leads : []).map((church): Planned => {
    const { at, stamp } = nextDigest(reader, church, now);
    const write = (pen: Pen) =>
      digestLetter(services, pen, { userId, church, since: digestStart(reader, church, stamp.occasion) });
    return { at, list: 'leading', stamps: () => [stamp], write };
  });
  return digests.reduce((first, other) => (other.at < first.at ? other : first), asLearner);
}

/** A mail with nothing to say is only stamped, so that it isn't thought about again. */
async function send(
  services: Services,
  reader: Reader,
  { list, write, timely }: Planned & Pick<Look, 'timely'>,
  stamps: [Stamp, ...Stamp[]],
  now: Date,
) {
  const { db } = services;
  const pen = penFor(reader);
  const stamp = {
    set: () => setStamps(db, reader.id, stamps, now),
    clear: () => clearStamps(db, reader.id, stamps, now),
  };
  const letter = await write(pen);
  if (!letter) return stamp.set().then(() => 'sent' as const);
  const url = inLanguage(unsubscribeUrl(services, list, reader.id), pen.language);
  const unsubscribe = { label: pen.t('reminderLetters.unsubscribe.link'), url, oneClickUrl: url };
  return sendPaced(services, { ...letter, to: reader.email, language: pen.language, unsubscribe }, stamp, {
    timely,
  });
}

/**
 * Sends a person's next mail if it is due, by their facts as they stand this moment.
 * Gives the time at which to look again, or nothing if no mail can go to anyone just now.
 */
async function attendTo(services: Services, { userId, timely }: Look) {
  const reader = await selectReader(services.db, userId);
  if (!reader) return Infinity;
  const now = services.clock();
  const mail = nextMail(services, reader, now);
  if (mail.at > +now) return mail.at;

  const stamps = mail.stamps();
  const outcome = await send(services, reader, { ...mail, timely }, stamps, now);
  if (outcome === 'hourIsFull' || outcome === 'serverIsDown') return undefined;
  if (outcome !== 'sent') return +now + RETRY_MS[outcome];
  const added = stamps.map((stamp) => ({ ...stamp, stampedAt: now.toISOString() }));
  return nextMail(services, { ...reader, stamps: [...reader.stamps, ...added] }, now).at;
}

/** One person at a time, which leaves the database and a mail connection free for everyone else. */
export async function sendDueMail(services: Services, stopping: AbortSignal) {
  const { db, clock, log } = services;

  /** One person's fault mustn't hold up the people behind them. */
  function putOff(error: Error) {
    if (error instanceof DatabaseUnavailable) throw error;
    log.error({ stack: error.stack }, 'A person’s mail could not be worked out');
    return +clock() + RETRY_MS.fault;
  }

  /** Changes are taken for each batch, so that a reminder that is set during a long run needn't wait for its end. */
  async function nextBatch() {
    await takeMailChanges(db, clock());
    return selectLooksDue(db, clock(), BATCH);
  }

  for (let batch; (batch = await nextBatch()).length > 0;) {
    const looks = new Map<string, number>();
    for (const look of batch) {
      const lookAt = stopping.aborted ? undefined : await attendTo(services, look).catch(putOff);
      if (lookAt === undefined) break;
      looks.set(look.userId, lookAt);
    }
    await saveLooks(db, looks);
    await pruneStamps(db, [...looks.keys()]);
    if (looks.size < batch.length) return;
  }
}
