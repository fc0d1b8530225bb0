// Run as a child process: lives through a fortnight on a moved clock, and hands its parent each kind of mail as HTML.
// Its argument is their language.
import { createSandbox } from '../../dev/sandbox';
import { startSourceServer } from '../../dev/sourceServer';
import { openMail } from './accounts';
import { assign, finish } from './groups';
import { ask } from './questions';
import { linksIn, mailsTo, runMailAt, startMailingChurch, verified } from './reminders';
import { study, trackingAs } from './tracking';
import { createWorld } from './world';

const [, , locale] = process.argv;
const sandbox = await createSandbox('mail');
let now = new Date('2027-03-02T06:00Z');
const server = await startSourceServer(
  { ...sandbox.environment, LOG_LEVEL: 'error' },
  { clock: () => now, schedule: () => undefined },
);
const world = {
  ...createWorld(sandbox),
  services: server.services,
  clock: { set: (time) => (now = new Date(time)) },
};

const pages = {};
async function keep(name, day, person) {
  await runMailAt(world, `2027-03-${day}T09:00Z`, person);
  pages[name] = mailsTo(world, person).at(-1).html;
}

const { church, admin, ruth } = await startMailingChurch(world, 'Europe/London');
for (const person of [admin, ruth]) await person.patch('/me', { locale });
const [daniel, mei] = await Promise.all(
  ['Daniel Okoro', 'Mei Lin', 'José Álvarez', 'Walter Higgins'].map((name) => church.member(name)),
);
const lessons = ['Saved by grace', 'Reading the Bible', 'Learning to pray'].map((title) => ({ title }));
const course = await church.course({ lessons });
await assign(church, course, { audience: 'everyone', dueOn: '2027-03-14' });
await keep('assigned', '02', ruth);
await study(ruth, course, 1);
await keep('away', '09', ruth);
await keep('due', '11', ruth);
await admin.put(`/courses/${course.id}/pace`, { every: 'week', startsOn: '2027-03-09' });
for (const title of ['Preparing for Baptism', 'Faith at Home']) await church.course({ title });
await keep('lesson', '16', ruth);
await ruth.patch('/me/mail', { reminder: { days: [3], time: '09:00' } });
await keep('reminder', '17', ruth);

await finish(mei, course);
await ask(ruth, course.lessons[0]);
await trackingAs(admin, church).followUp(daniel, { checkAgainOn: '2027-03-21' });
await admin.patch('/me/mail', { assigned: false, lesson: false });
await verified(world, admin);
await keep('digest', '22', admin);
await world.visitor.post('/auth/recovery/code', { email: ruth.email });
pages.code = (await openMail(world, ruth.email, /^(Reset|Restablece)/)).html;

const link = world.origin + linksIn(mailsTo(world, ruth)[0]).at(-1);
const headers = { 'Accept-Language': locale };
pages.unsubscribe = await (await fetch(link, { headers })).text();
pages.unsubscribed = await (await fetch(link, { method: 'POST', headers })).text();

await Promise.all([world.close(), server.stop()]);
await sandbox.remove();
process.send(pages, () => process.disconnect());
