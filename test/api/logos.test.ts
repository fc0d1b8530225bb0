import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { sendDueInvitations } from '../../backend/services/invitations/invitationMail';
import { sweepMedia } from '../../backend/services/media/mediaStorage';
import { newEmail, openMail, outcome, verifyEmail } from '../support/accounts';
import { addLogo, aDisc, aPaleBanner, drawn, sendLogo } from '../support/logos';
import { addPerson, inviteByLink } from '../support/people';
import { DAY, startWorld } from '../support/server';
import { sampleFile } from '../support/world';

const world = await startWorld();

const pngOf = ({ image }) => Buffer.from(image.split(',')[1], 'base64');
const logoSeenBy = async (person) => (await person.get('/me')).memberships[0].churchLogo;

async function lookAt(logo) {
  const { data, info } = await sharp(pngOf(logo)).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const solid = data.every((value, at) => at % 4 !== 3 || value === 255);
  return { size: [info.width, info.height], solid, ground: data[0] > 240 ? 'white' : 'dark' };
}

test('a logo reaches members, invitations and certificates, and leaves them when it is removed', async () => {
  const church = await world.church();
  const [course, ruth, guest] = [
    await church.course({ lessons: 1 }),
    await church.member(),
    await world.person(),
  ];
  await ruth.enroll(course);
  await ruth.complete(course.lessons[0]);
  const link = await inviteByLink(church, await addPerson(church));
  async function shown() {
    const [certificate] = (await ruth.get('/certificates')).items;
    return [
      await logoSeenBy(ruth),
      (await guest.get(`/invitation?code=${church.inviteCode}`)).churchLogo,
      (await guest.get(link.path)).churchLogo,
      certificate.churchLogo,
      (await world.visitor.get(`/certificates/${certificate.serial}`)).churchLogo,
    ];
  }

  const logo = await addLogo(church, await aDisc());
  expect(await shown()).toEqual(Array(5).fill({ key: logo.key, aspect: 1 }));
  expect(await world.visitor.get(`/logos/${logo.key}`)).toEqual(logo);
  expect((await world.visitor.get(`/invitations/${church.inviteCode}/church`)).logo).toEqual(logo);

  await church.admin.delete(`/churches/${church.id}/logo`);
  expect(await shown()).toEqual(Array(5).fill(null));
  expect((await world.visitor.send('GET', `/logos/${logo.key}`)).status).toBe(404);
});

test.each([
  ['dark ink in wide margins', () => drawn(2000, 900, '<circle cx="400" cy="400" r="90"/>'), 192, 'white'],
  ['white ink', () => aDisc('white'), 192, 'dark'],
  [
    'white strokes beside a heavier gold emblem',
    () =>
      drawn(
        600,
        300,
        '<rect width="300" height="300" fill="#B8891F"/><path d="M330 100H600M330 200H600" stroke="white" stroke-width="12"/>',
      ),
    368,
    'dark',
  ],
  [
    'white within a navy ring',
    () => drawn(300, 300, '<circle cx="150" cy="150" r="120" fill="white" stroke="navy" stroke-width="10"/>'),
    192,
    'white',
  ],
  [
    'a very wide one',
    () => drawn(6000, 200, '<rect x="50" y="50" width="5900" height="100"/>'),
    768,
    'white',
  ],
  [
    'a very tall one',
    () => drawn(200, 3000, '<rect x="50" y="50" width="100" height="2900"/>'),
    192,
    'white',
  ],
  ['a single dot', () => drawn(1, 1, '<rect width="1" height="1"/>'), 192, 'dark'],
  [
    'a grey jpg',
    async () =>
      sharp(await aDisc())
        .flatten({ background: 'white' })
        .toColourspace('b-w')
        .jpeg()
        .toBuffer(),
    192,
    'white',
  ],
])('%s becomes a small solid plate', async (_name, draw, width, ground) => {
  const logo = await addLogo(await world.church(), await draw());
  const look = await lookAt(logo);
  expect(look).toEqual({ size: [expect.closeTo(width, -1), 192], solid: true, ground });
  expect(logo.aspect).toBe(look.size[0] / 192);
  expect(pngOf(logo).length).toBeLessThan(12_000);
});

test('what is no picture is refused, and the logo stays', async () => {
  const church = await world.church();
  const { key } = await addLogo(church, await aDisc());
  const send = (bytes) => outcome(sendLogo(church.admin, church, bytes));
  for (const bytes of [await sampleFile('one-page.pdf'), await sampleFile('image.heic'), '<svg/>', ''])
    expect(await send(bytes)).toBe('415 wrong_type');
  expect(await send((await aPaleBanner()).subarray(0, 600))).toBe('400 invalid');
  expect(await send(Buffer.alloc(25 * 1024 * 1024 + 1))).toBe('413 too_large');
  expect((await logoSeenBy(church.admin)).key).toBe(key);
});

test('a retry is no second change, and another admin’s logo isn’t replaced or removed unseen', async () => {
  const church = await world.church();
  const other = await church.member('David Thornton', 'admin');
  const remove = (seen) => outcome(other.send('DELETE', `/churches/${church.id}/logo?replaces=${seen}`));
  const { body: first } = await sendLogo(church.admin, church, await aDisc(), 'none');
  expect((await sendLogo(church.admin, church, await aDisc(), 'none')).body).toEqual(first);
  expect(await outcome(sendLogo(other, church, await aDisc('red'), 'none'))).toBe('409 stale_version');

  const { body: second } = await sendLogo(church.admin, church, await aDisc('green'), first.key);
  expect(await remove(first.key)).toBe('409 stale_version');
  expect([await remove(second.key), await remove(second.key)]).toEqual(['204', '204']);
});

test('it takes nobody’s storage, outlasts the sweep and its uploader, and goes when the church closes', async () => {
  const church = await world.church();
  const other = await church.member('David Thornton', 'admin');
  const { key } = await addLogo(church, await aDisc());
  expect((await addLogo(await world.church(), await aDisc())).key).not.toBe(key);
  expect((await church.admin.get('/me/storage')).usedBytes).toBe(0);

  await church.admin.delete('/me');
  await sweepMedia({ ...world.services, clock: () => new Date(Date.now() + 60 * DAY) });
  expect((await other.get(`/logos/${key}`)).key).toBe(key);
  await other.delete(`/churches/${church.id}/members/${other.id}`);
  expect((await other.send('GET', `/logos/${key}`)).status).toBe(404);
});

test('an invitation’s mail carries it only on a church’s own server', async () => {
  const church = await world.church();
  await verifyEmail(world, church.admin);
  const logo = await addLogo(church, await aDisc());
  async function invite() {
    const email = newEmail();
    const { id } = await addPerson(church, 'Edna', { email });
    await church.admin.post(`/churches/${church.id}/invitation-mails`, { userIds: [id] });
    await sendDueInvitations(world.services);
    await openMail(world, email, /Riverside/);
    return world.mails.find(({ recipients }) => recipients.includes(email));
  }
  expect((await invite()).html).not.toContain('<img');

  world.services.settings.SIGN_UP = 'invited';
  onTestFinished(() => void (world.services.settings.SIGN_UP = 'open'));
  // The receiver puts an attached picture in the place of its id.
  expect((await invite()).html).toContain(`src="${logo.image}"`);
});
