import { json } from 'node:stream/consumers';
import { MEGABYTE } from '@pathlamp/domain/media';
import { expect, onTestFinished, test, vi } from 'vitest';
import { begin } from '../operations/support';
import { bearerOf, outcome, verifyEmail } from '../support/accounts';
import { startWorld } from '../support/server';
import { formWith, sampleFile } from '../support/world';

const world = await startWorld();
const GIGABYTE = 1024 * MEGABYTE;

const upload = async (person) =>
  person.send('POST', '/media', formWith(await sampleFile('one-page.pdf'), 'a.pdf'));

test('an account stores 1 GB until its address is verified, and uploads under way count', async () => {
  const ruth = await world.person();
  const used = async () => (await ruth.get('/me/storage')).usedBytes;
  const announce = () =>
    begin(world, 'POST', '/media', {
      ...bearerOf(ruth),
      'Content-Type': 'multipart/form-data; boundary=cut',
      'Content-Length': 400 * MEGABYTE,
    });
  const uploads = [announce(), announce(), announce()];

  const refused = await Promise.race(uploads.map(({ reply }) => reply));
  expect((await json(refused)).error).toMatchObject({
    code: 'storage_full',
    message: expect.stringContaining('confirm your email'),
  });
  expect(Math.round((await used()) / MEGABYTE)).toBe(800);

  for (const { outgoing } of uploads) outgoing.destroy();
  await expect.poll(used).toBe(0);
  expect((await (await verifyEmail(world, ruth)).get('/me/storage')).quotaBytes).toBe(20 * GIGABYTE);
});

test('uploads are refused while under 1 GB of the disk is free', async () => {
  const ruth = await world.person();
  const free = vi.spyOn(world.services.mediaStore, 'freeBytes').mockResolvedValue(GIGABYTE - 1);
  onTestFinished(() => free.mockRestore());
  expect(await outcome(upload(ruth))).toBe('507 storage_full');
  free.mockResolvedValue(GIGABYTE + MEGABYTE);
  expect(await outcome(upload(ruth))).toBe('201');
});

test('a leader can reuse a church’s file in that church’s courses alone', async () => {
  const church = await world.church();
  const {
    lessons: [{ mediaKey }],
  } = await church.course({ lessons: [{ file: 'image.png' }] });
  const leader = await church.member('Walter Higgins', 'leader');
  const ownChurch = await leader.post('/churches', { name: 'Elsewhere' });

  async function attach(churchId) {
    const fields = { title: 'A draft', topic: 'other', churchId };
    const { id } = await leader.post('/courses', fields);
    const lesson = await leader.post(`/courses/${id}/lessons`, { title: 'Blank' });
    const replies = [
      await leader.send('POST', '/courses', { ...fields, coverKey: mediaKey }),
      await leader.send('PATCH', `/courses/${id}`, { coverKey: mediaKey }),
      await leader.send('POST', `/courses/${id}/lessons`, { title: 'Kept', mediaKey }),
      await leader.send('PATCH', `/lessons/${lesson.id}`, { mediaKey }),
    ];
    return replies.map(({ status }) => status);
  }

  expect(await attach(null)).toEqual([404, 404, 404, 404]);
  expect(await attach(ownChurch.id)).toEqual([404, 404, 404, 404]);
  expect(await attach(church.id)).toEqual([201, 200, 201, 200]);
});
