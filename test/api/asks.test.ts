import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openMail, outcome } from '../support/accounts';
import { ask, startAnswering } from '../support/questions';
import { DAY, startWorld } from '../support/server';

const world = await startWorld();

async function startAsking() {
  const people = await startAnswering(world);
  await world.sql('UPDATE users SET email_verified_at = now()');
  const at = `/churches/${people.church.id}`;
  return {
    ...people,
    listOf: async (leader, query = '') => (await leader.get(`${at}/members${query}`)).items,
    close: (leader, { id }, reply) => leader.send('PUT', `${at}/asks/${id}/reply`, { reply }),
  };
}

const mailsTo = ({ email }) =>
  world.mails.filter((mail) => mail.recipients.includes(email) && /question/.test(mail.subject));

test('a question tops the follow-up list, and its reply is read in the lesson; no mail quotes either', async () => {
  const { admin, joel, ruth, course, lesson, listOf, close } = await startAsking();
  world.clock.advance(20 * DAY);
  await ruth.stopAt(lesson, 0);
  const sending = [`/asks/${randomUUID()}`, { lessonId: lesson.id, text: 'Can I be baptised twice?' }];
  const [asked] = await Promise.all([ruth.put(...sending), ruth.put(...sending)]);
  for (const leader of [admin, joel]) {
    const [first] = await listOf(leader);
    expect(first).toMatchObject({
      userId: ruth.id,
      status: 'on-track',
      due: 'asked',
      ask: { lessonTitle: 'Your story', text: asked.text },
    });
  }
  const told = await openMail(world, joel.email, /Ruth Adeyemi has a question/);
  expect(told.link).toContain(`/lead/members/${ruth.id}`);

  for (const leader of [joel, joel])
    expect(await outcome(close(leader, asked, 'Once is enough.'))).toBe('200');
  expect(await outcome(close(admin, asked, 'Yes.'))).toBe('409 already_replied');
  expect((await openMail(world, ruth.email, /Joel Haddad replied/)).link).toContain(
    `/course/${course.id}/lesson/${lesson.id}`,
  );
  expect((await ruth.get(`/lessons/${lesson.id}/work`)).asks).toMatchObject([
    { reply: 'Once is enough.', closedBy: 'Joel Haddad' },
  ]);
  expect(await listOf(joel, '?followUp=due')).toEqual([]);
  expect([admin, joel, ruth].map((person) => mailsTo(person).length)).toEqual([0, 1, 1]);
  expect(JSON.stringify([world.mails, world.logLines])).not.toMatch(/baptised twice|Once is enough/);
});

test('a group’s leader who is left out learns nothing of it, and the admins are mailed', async () => {
  const { church, admin, joel, ruth, lesson, about, listOf, close } = await startAsking();
  const asked = await ask(ruth, lesson, { groupLeaderIds: [] });
  await openMail(world, admin.email, /has a question/);
  expect(mailsTo(joel)).toEqual([]);
  expect(await listOf(joel)).toMatchObject([
    { due: null, ask: null },
    { due: null, ask: null },
  ]);
  expect((await joel.get(`/churches/${church.id}/dashboard`)).followUpsDue).toBe(0);
  expect((await joel.get(about(ruth, 'asks'))).items).toEqual([]);
  expect(await outcome(close(joel, asked, null))).toBe('404 not_found');

  await close(admin, asked, null);
  expect((await admin.get(about(ruth, 'asks'))).items).toMatchObject([
    { groupLeftOut: true, reply: null, closedBy: 'Grace Mensah' },
  ]);
  expect(await listOf(admin, '?followUp=due')).toEqual([]);
});

test('the readers are named first, and nobody outside them reads or replies', async () => {
  const { church, joel, ruth, daniel, lesson, about, close } = await startAsking();
  expect(await ruth.get(`/churches/${church.id}/my-leaders`)).toEqual({
    churchLeaders: ['Grace Mensah'],
    churchLeaderCount: 1,
    groupLeaders: [{ userId: joel.id, displayName: 'Joel Haddad', leadsChurch: false }],
  });
  const [ofAnotherGroup, ownQuestion] = [await ask(daniel, lesson), await ask(joel, lesson)];
  for (const asked of [ofAnotherGroup, ownQuestion])
    expect(await outcome(close(joel, asked, 'No.'))).toBe('404 not_found');
  expect(await outcome(joel.send('GET', about(daniel, 'asks')))).toBe('404 not_found');

  const hillside = await world.church('Hillside');
  const elsewhere = hillside.admin.send('PUT', `/churches/${hillside.id}/asks/${ofAnotherGroup.id}/reply`, {
    reply: 'No.',
  });
  expect(await outcome(elsewhere)).toBe('404 not_found');
  const theirs = await hillside.course({ visibility: 'public' });
  await ruth.enroll(theirs);
  await expect(ask(ruth, theirs.lessons[0])).rejects.toThrow('your own church');
});

test('five questions can wait at once', async () => {
  const { admin, mei, lesson, close } = await startAsking();
  const tries = await Promise.allSettled(Array.from({ length: 7 }, () => ask(mei, lesson)));
  const asked = tries.flatMap(({ value }) => value ?? []);
  expect(asked).toHaveLength(5);
  await close(admin, asked[0], null);
  expect(await ask(mei, lesson)).toMatchObject({ closedAt: null });
});

test('the admins are mailed when no leader of the group can be', async () => {
  const { admin, joel, ruth, lesson } = await startAsking();
  await world.sql('UPDATE users SET email_verified_at = NULL WHERE id = $1', [joel.id]);
  await ask(ruth, lesson);
  await openMail(world, admin.email, /has a question/);
  expect(mailsTo(joel)).toEqual([]);
});
