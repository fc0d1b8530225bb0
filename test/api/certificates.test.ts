import { expect, test } from 'vitest';
import { startWorld } from '../support/server';

const world = await startWorld();

async function graduate(lastWrite = {}) {
  const church = await world.church();
  const course = await church.course({ lessons: 1 });
  const ruth = await church.member();
  await ruth.enroll(course);
  if (lastWrite.sentAt) world.clock.set(lastWrite.sentAt);
  await ruth.complete(course.lessons[0], lastWrite);
  const [certificate] = (await ruth.get('/certificates')).items;
  return { church, course, ruth, certificate };
}

const check = (serial) => world.visitor.send('GET', `/certificates/${encodeURIComponent(serial)}`);

test('a serial shows anyone what is printed on the certificate, whatever was renamed since', async () => {
  const { church, course, ruth, certificate } = await graduate();
  await ruth.patch('/me', { displayName: 'Ruth Boaz' });
  await church.admin.patch(`/courses/${course.id}`, { title: 'Renamed' });
  await church.admin.patch(`/churches/${church.id}`, { name: 'Renamed' });
  await ruth.delete(`/churches/${church.id}/members/${ruth.id}`);

  expect((await check(certificate.serial)).body).toEqual({
    churchCity: 'Leeds',
    churchLogo: null,
    correctedOn: null,
    holderName: 'Ruth Adeyemi',
    courseTitle: 'Foundations of Faith',
    churchName: 'Riverside Chapel',
    issuedOn: certificate.issuedAt.slice(0, 10),
    serial: certificate.serial,
  });
});

test('a serial is found however it is copied from paper, and no near miss is', async () => {
  const { serial } = (await graduate()).certificate;
  expect(serial).toMatch(/^([A-HJ-NP-Z2-9]{4}-){3}[A-HJ-NP-Z2-9]{4}$/);
  for (const typed of [
    ` ${serial.toLowerCase()}.`,
    ...['', ' ', '–'].map((dash) => serial.replaceAll('-', dash)),
  ])
    expect((await check(typed)).body.serial).toBe(serial);
  for (const wrong of [serial.slice(0, -1), `${serial}A`, '%', '\0', 'A'.repeat(500)])
    expect((await check(wrong)).status).toBe(404);
});

test('finished on 3 July at 19:30 in Los Angeles and synced on 5 July, it is dated 3 July', async () => {
  world.clock.set('2027-07-01T12:00:00Z');
  const { certificate } = await graduate({
    completedAt: '2027-07-04T02:30:00Z',
    utcOffsetMin: -420,
    sentAt: '2027-07-05T16:00:00Z',
  });
  expect(certificate.issuedOn).toBe('2027-07-03');
  expect((await check(certificate.serial)).body.issuedOn).toBe('2027-07-03');
});
