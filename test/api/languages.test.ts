import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sendDueInvitations } from '../../backend/services/invitations/invitationMail';
import { newEmail, openMail, outcome } from '../support/accounts';
import { assign } from '../support/groups';
import { addPerson } from '../support/people';
import { mailsTo, runMailAt, startMailingChurch, verified } from '../support/reminders';
import { startWorld } from '../support/server';
import { PASSWORD } from '../support/world';

const world = await startWorld();
const [SPANISH, ENGLISH] = ['es-MX,es;q=0.9,en;q=0.8', 'en-US'].map((tags) => ({ 'Accept-Language': tags }));

test('a refusal keeps its code, and its message follows the request', async () => {
  const refusalIn = async (headers) =>
    (await world.visitor.send('GET', '/me', undefined, headers)).body.error;
  const english = await refusalIn({ 'Accept-Language': 'ko' });
  expect(english.message).toBe('Please sign in again.');
  expect(await refusalIn(SPANISH)).toEqual({ code: english.code, message: 'Vuelve a iniciar sesión.' });
});

test('an account starts in the language that it signed up in, and is mailed in its own whoever asks', async () => {
  const email = newEmail();
  await world.visitor.post('/auth/register', { email, password: PASSWORD }, SPANISH);
  expect((await openMail(world, email, /Confirma tu correo/)).html).toContain('lang="es"');
  await world.visitor.post('/auth/recovery/code', { email }, ENGLISH);
  expect((await openMail(world, email, /Restablece/)).text).toMatch(
    /Elegir una contraseña nueva.*Enviado por/s,
  );

  const ines = await world.logIn(email);
  expect(ines.user.locale).toBe('es');
  for (const locale of ['fr', '', null])
    expect(await outcome(ines.send('PATCH', '/me', { locale }))).toBe('400 invalid');
  expect(await ines.patch('/me', { locale: 'en' })).toMatchObject({ locale: 'en' });
  await world.visitor.post('/auth/recovery/code', { email }, SPANISH);
  await openMail(world, email, /Reset/);
});

test('a question and its reply are each mailed in their reader’s language', async () => {
  const { church, admin, ruth } = await startMailingChurch(world);
  await verified(world, admin);
  await ruth.patch('/me', { locale: 'es' });
  const [course, id] = [await church.course(), randomUUID()];
  await ruth.enroll(course);
  await ruth.put(`/asks/${id}`, { lessonId: course.lessons[0].id, text: '¿Por qué?' }, SPANISH);
  expect((await openMail(world, admin.email, /has a question/)).text).toContain('Read the question');
  await admin.put(`/churches/${church.id}/asks/${id}/reply`, { reply: 'Porque sí.' }, ENGLISH);
  expect((await openMail(world, ruth.email, /respondió a tu pregunta/)).text).toContain('Leer la respuesta');
});

test('an invitation, and the page that refuses more, are in the language that the leader chose', async () => {
  const [church, email] = [await world.church(), newEmail()];
  await verified(world, church.admin);
  const { id } = await addPerson(church, 'Inés Ibáñez', { email });
  await church.admin.post(
    `/churches/${church.id}/invitation-mails`,
    { userIds: [id], language: 'es' },
    ENGLISH,
  );
  await sendDueInvitations(world.services);
  const { text, headers } = await openMail(world, email, /Te invitan/);
  expect(text).toContain('Hola, Inés Ibáñez:');
  const page = await fetch(headers.get('list').unsubscribe.url, { headers: ENGLISH });
  expect(await page.text()).toContain('¿Dejar de recibir estas invitaciones?');
});

test('members.csv is the same in every language', async () => {
  const church = await world.church();
  await church.course();
  const download = async (headers) =>
    String(await church.admin.get(`/reports/members.csv?churchId=${church.id}`, undefined, headers));
  const english = await download(ENGLISH);
  await church.admin.patch('/me', { locale: 'es' });
  expect(english).toContain('Grace Mensah');
  expect(await download(SPANISH)).toBe(english);
});

test('one church’s scheduled mail goes out in each reader’s words and dates', async () => {
  world.clock.set('2027-03-01T06:00Z');
  const { church, ruth } = await startMailingChurch(world, 'America/Chicago');
  const ines = await church.member('Inés');
  await verified(world, ines);
  await ines.patch('/me', { locale: 'es' });
  await assign(church, await church.course(), { audience: 'everyone', dueOn: '2027-04-02' });
  await runMailAt(world, '2027-03-01T20:00Z', ruth);
  expect(mailsTo(world, ruth)[0].text).toContain('It is due on Friday, April 2.');
  expect(mailsTo(world, ines)[0].text).toMatch(
    /La fecha límite es el viernes,? 2 de abril.*Cancelar suscripción/s,
  );
  const page = await fetch(mailsTo(world, ines)[0].headers.get('list').unsubscribe.url, { headers: ENGLISH });
  expect(await page.text()).toMatch(/<html lang="es">.*¿Dejar de recibir correos/s);
});
