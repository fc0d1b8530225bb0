import { once } from 'node:events';
import { createConnection, createServer } from 'node:net';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createMailer } from '../../backend/platform/mailer';
import { sendDueMail } from '../../backend/services/reminders/sending';
import { startMailReceiver } from '../../dev/mailReceiver';
import { recoveryMail } from '../support/accounts';
import { assign, finish } from '../support/groups';
import { mailsTo, runMailAt, startMailingChurch, verified } from '../support/reminders';
import { startWorld } from '../support/server';

const world = await startWorld();
beforeEach(async () => {
  world.clock.set('2027-03-03T06:00Z');
  await world.sql('TRUNCATE mail_looks, mail_changes, mail_tallies');
});

const runAt = (time, person, services = undefined) => runMailAt(world, `2027-${time}Z`, person, services);

function sendingBy(SMTP_URL) {
  const mailer = createMailer({ ...world.services.settings, SMTP_URL });
  onTestFinished(mailer.close);
  return { ...world.services, mailer };
}

/** Passes a conversation on to the test's mail server, and hangs up in place of the reply that matches. */
async function hangingUpOn(reply) {
  const relay = createServer((client) => {
    const server = createConnection(Number(new URL(world.environment.SMTP_URL).port), '127.0.0.1');
    client.on('error', () => undefined).on('close', () => server.destroy());
    client.pipe(server).on('data', (bytes) => (reply.test(bytes) ? client.destroy() : client.write(bytes)));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => void relay.close());
  return sendingBy(`smtp://127.0.0.1:${relay.address().port}`);
}

async function congregation(size) {
  const { church, ruth } = await startMailingChurch(world);
  const people = [ruth, ...(await Promise.all(Array.from({ length: size - 1 }, () => church.member())))];
  await verified(world, ...people);
  await church.course();
  return { ruth, people, counts: () => people.map((person) => mailsTo(world, person).length).sort() };
}

test('servers that run at once, or again from the start, send each mail once', async () => {
  const { ruth, counts } = await congregation(4);
  await runAt('03-03T08:00', ruth);
  world.clock.set('2027-03-03T09:00Z');
  await Promise.all([1, 2, 3].map(() => sendDueMail(world.services, new AbortController().signal)));
  // As if each had been killed before it could note whom it had looked at.
  await world.sql(`UPDATE mail_looks SET look_at = '2027-03-03'`);
  await runAt('03-04T09:00', ruth);
  expect(counts()).toEqual([1, 1, 1, 1]);
});

test('a mail whose receipt was lost is not sent again', async () => {
  const { ruth, counts } = await congregation(1);
  await runAt('03-03T09:00', ruth, await hangingUpOn(/queued/));
  await runAt('03-04T09:00', ruth);
  expect(counts()).toEqual([1]);
  expect(world.logLines.join()).toContain('"mayHaveArrived":true');
});

test.each([
  ['is dead', () => hangingUpOn(/^220/)],
  ['hangs up before the text', () => hangingUpOn(/^250 Accepted/)],
  [
    'says to try later',
    async () => {
      const later = Object.assign(new Error('4.3.0 Try later'), { responseCode: 451 });
      const busy = await startMailReceiver(() => undefined, {
        onRcptTo: (_to, _session, done) => done(later),
      });
      onTestFinished(busy.stop);
      return sendingBy(busy.url);
    },
  ],
])('after a day when the mail server %s, what is still true goes late', async (_name, broken) => {
  const { church, ruth } = await startMailingChurch(world);
  const daniel = await church.member('Daniel Okoro');
  await verified(world, daniel);
  const [course, due] = [await church.course(), await church.course({ title: 'Safeguarding' })];
  await assign(church, due, { audience: 'everyone', dueOn: '2027-03-06' });
  await Promise.all([ruth.enroll(due), daniel.enroll(due)]);
  const services = await broken();
  for (const time of ['09:00', '19:00']) expect(await runAt(`03-06T${time}`, ruth, services)).toEqual([]);

  await daniel.enroll(course);
  expect(await runAt('03-07T03:00', ruth)).toEqual([]);
  expect(await runAt('03-07T09:00', ruth)).toEqual(['A new course for you: Foundations of Faith']);
  expect(mailsTo(world, ruth)[0].text).not.toContain('Safeguarding');
  expect(mailsTo(world, daniel)).toEqual([]);
});

test('an address that bounces holds up nobody else', async () => {
  const { ruth, counts } = await congregation(3);
  const unknown = Object.assign(new Error('5.1.1 No such user'), { responseCode: 550 });
  const choosy = await startMailReceiver((mail) => world.mails.push(mail), {
    onRcptTo: ({ address }, _session, done) => done(address === ruth.email ? unknown : undefined),
  });
  onTestFinished(choosy.stop);
  await runAt('03-03T09:00', ruth, sendingBy(choosy.url));
  expect(counts()).toEqual([0, 1, 1]);
});

test('a mailbox that is refused for good isn’t tried again that day', async () => {
  const { ruth } = await congregation(1);
  let tries = 0;
  const closed = await startMailReceiver(() => undefined, {
    onRcptTo(_to, _session, done) {
      tries++;
      done(Object.assign(new Error('Mailbox disabled'), { responseCode: 554 }));
    },
  });
  onTestFinished(closed.stop);
  const services = sendingBy(closed.url);
  for (const time of ['09:00', '09:15', '19:00']) await runAt(`03-03T${time}`, ruth, services);
  expect(tries).toBe(1);
  expect(await runAt('03-04T09:00', ruth)).toHaveLength(1);
});

test('MAIL_PER_HOUR paces scheduled mail over any 60 minutes, and holds back no code', async () => {
  const { ruth, counts } = await congregation(5);
  const { settings } = world.services;
  const usual = settings.MAIL_PER_HOUR;
  settings.MAIL_PER_HOUR = 2;
  onTestFinished(() => void (settings.MAIL_PER_HOUR = usual));
  const sent = [];
  for (const time of ['09:30', '10:29', '10:30', '11:00', '11:30']) {
    await runAt(`03-03T${time}`, ruth);
    sent.push(counts().filter(Boolean).length);
    if (time === '10:29') expect((await recoveryMail(world, ruth.email)).code).toHaveLength(6);
  }
  expect(sent).toEqual([2, 2, 4, 4, 5]);
});

test('a backlog delays neither a reminder that is set meanwhile nor Monday’s summary, and the hour’s limit holds', async () => {
  const { church, admin, ruth } = await startMailingChurch(world);
  const crowd = await Promise.all(Array.from({ length: 9 }, () => church.member()));
  await verified(world, ...crowd);
  await ruth.patch('/me/mail', { assigned: false });
  const course = await church.course();
  const services = { ...world.services, settings: { ...world.services.settings, MAIL_PER_HOUR: 5 } };
  const reached = () => crowd.flatMap((person) => mailsTo(world, person)).length;
  await runAt('03-08T09:00', ruth, services);
  expect(reached()).toBe(4);

  await ruth.patch('/me/mail', { reminder: { days: [1], time: '09:30' } });
  expect(await runAt('03-08T09:29', ruth, services)).toEqual([]);
  expect(await runAt('03-08T09:30', ruth, services)).toEqual(['Time for “Foundations of Faith”']);

  await finish(ruth, course);
  await verified(world, admin);
  expect(await runAt('03-08T09:59', admin, services)).toEqual([]);
  expect(await runAt('03-08T10:00', admin, services)).toHaveLength(1);
  expect(reached()).toBe(6);
});
