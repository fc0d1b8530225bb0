import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { MEGABYTE } from '@pathlamp/domain/media';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { runDueJobs } from '../../backend/jobs/scheduler';
import { DAY, startWorld } from '../support/server';
import { formWith, sampleFile } from '../support/world';

const QUOTA_MB = 600;
const world = await startWorld({ MEDIA_QUOTA_MB: String(QUOTA_MB) });
const author = await world.person();
const folder = world.environment.MEDIA_DIR;

const upload = (bytes, name = 'file', person = author) =>
  person.send('POST', '/media', formWith(bytes, name));
const stored = async (bytes) => author.get(`/media/${(await upload(bytes)).body.key}`);
const padded = async (sample, bytes) => Buffer.concat([await sampleFile(sample)], bytes);
const filesOnDisk = () => readdir(folder, { recursive: true });
const canvas = (width, height) => sharp({ create: { width, height, channels: 3, background: 'navy' } });

/** Announces a file of `total` bytes and sends only its start. */
function beginUpload(start, total) {
  const sending = request(`${world.origin}/api/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${author.token}`,
      'Content-Type': 'multipart/form-data; boundary=edge',
      'Content-Length': total,
    },
  });
  sending.on('error', () => undefined);
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="sermon"\r\n\r\n');
  sending.write(start);
  return sending;
}

afterEach(() => vi.restoreAllMocks());

describe('what a file is', () => {
  test.each([
    ['image.jpg', 'image', null],
    ['image.png', 'image', null],
    ['video-100s.mp4', 'video', 100],
    ['video-4s.mov', 'video', 4],
    ['audio-4s.m4a', 'audio', 4],
    ['audio-4s.mp3', 'audio', 4],
    ['one-page.pdf', 'pdf', null],
  ])('%s is known by its bytes, whatever its name', async (sample, mediaType, durationSec) => {
    const { body } = await upload(await sampleFile(sample), '../notes.txt');
    expect(body).toMatchObject({ mediaType, durationSec, playsEverywhere: true });
    expect(path.extname(body.key)).toBe(path.extname(sample));
    const { lessons } = await world.course(author, { lessons: [{ mediaKey: body.key }] });
    expect(lessons).toMatchObject([{ mediaType, durationSec }]);
  });

  test.each(['mp42', 'isom', '3gp4'])('an m4a labelled %s is audio, with audio’s limit', async (label) => {
    const recording = await sampleFile('audio-4s.m4a');
    recording.write(label, 8);
    expect((await upload(recording)).body).toMatchObject({
      mediaType: 'audio',
      key: expect.stringMatching(/m4a$/),
    });
    expect((await upload(Buffer.concat([recording], 25 * MEGABYTE + 1))).status).toBe(413);
  });

  test('an mp3 that doesn’t count its frames is timed by its bit rate', async () => {
    const frameAt128Kbps = Buffer.concat([Buffer.from('fffb9000', 'hex')], 418);
    expect((await upload(Buffer.alloc(16_000 * 60, frameAt128Kbps))).body.durationSec).toBe(60);
  });

  test('HEVC is accepted, and marked as not playing everywhere', async () => {
    expect((await upload(await sampleFile('video-hevc.mov'))).body).toMatchObject({
      mediaType: 'video',
      playsEverywhere: false,
    });
  });

  test('a raw HEIC, a text file named .mp4 and an empty file are refused with the allowed types', async () => {
    const before = await filesOnDisk();
    for (const bytes of [await sampleFile('image.heic'), 'Sunday’s notes', 'The free gift of God', '']) {
      const { status, body } = await upload(bytes, 'sermon.mp4');
      expect([status, body.error.message]).toEqual([
        415,
        expect.stringContaining('jpg, png, mp4, mov, m4a, mp3 or pdf'),
      ]);
    }
    expect(await filesOnDisk()).toEqual(before);
  });

  test('a damaged file is accepted or refused, and never a fault', async () => {
    const samples = await Promise.all(
      ['video-located.mov', 'audio-4s.mp3', 'image.jpg', 'image.png'].map(sampleFile),
    );
    const damage = fc.array(fc.tuple(fc.nat(1500), fc.nat(255)));
    await fc.assert(
      fc.asyncProperty(fc.nat(3), damage, fc.nat(6000), async (index, changes, length) => {
        const bytes = Buffer.from(samples[index].subarray(0, length));
        for (const [at, value] of changes) bytes[at] = value;
        expect((await upload(bytes)).status).toBeLessThan(500);
      }),
    );
  });
});

describe('sizes', () => {
  test('a 44 MB mp4 and an mp3 of exactly 25 MB are accepted, and a 26 MB mp3 is not', async () => {
    const video = await padded('video-4s.mp4', 44 * MEGABYTE);
    expect((await stored(video)).equals(video)).toBe(true);
    expect((await upload(await padded('audio-4s.mp3', 25 * MEGABYTE))).status).toBe(201);
    const { status, body } = await upload(await padded('audio-4s.mp3', 26 * MEGABYTE));
    expect([status, body.error.message]).toEqual([413, expect.stringContaining('25 MB')]);
  });

  test.each([
    ['video-4s.mp4', 501, 1, '500 MB'],
    ['one-page.pdf', 400, 27, '25 MB'],
  ])('%s of %d MB is refused by the time %d MB have come', async (sample, total, sent, limit) => {
    const before = await filesOnDisk();
    const sending = beginUpload(await padded(sample, sent * MEGABYTE), total * MEGABYTE);
    const [response] = await once(sending, 'response');
    expect([response.statusCode, (await json(response)).error.message]).toEqual([
      413,
      expect.stringContaining(limit),
    ]);
    sending.destroy();
    expect(await filesOnDisk()).toEqual(before);
  });

  test('an upload cut half-way leaves no file behind, and logs no fault', async () => {
    const before = await filesOnDisk();
    const sending = beginUpload(await padded('video-4s.mp4', MEGABYTE), 2 * MEGABYTE);
    await expect.poll(filesOnDisk, { timeout: 20_000 }).not.toEqual(before);
    sending.destroy();
    await expect.poll(filesOnDisk, { timeout: 20_000 }).toEqual(before);
    expect(world.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
  });

  test('a bare file, a form that stops short and a form without the file are refused', async () => {
    const post = (body, type) =>
      fetch(`${world.origin}/api/media`, {
        method: 'POST',
        body,
        headers: { Authorization: `Bearer ${author.token}`, 'Content-Type': type },
      });
    const part = (field) =>
      `--edge\r\nContent-Disposition: form-data; name="${field}"; filename="a"\r\n\r\n%PDF-`;
    const form = 'multipart/form-data; boundary=edge';
    const replies = [
      await post('%PDF-', 'application/pdf'),
      await post(part('file'), form),
      await post(`${part('photo')}\r\n--edge--`, form),
    ];
    expect(replies.map(({ status }) => status)).toEqual([415, 400, 400]);
  });

  test('a full disk leaves no file and uses no quota', async () => {
    const before = [await filesOnDisk(), await author.get('/me/storage')];
    const { keep } = world.services.mediaStore;
    vi.spyOn(console, 'error').mockImplementation(() => undefined);
    vi.spyOn(world.services.mediaStore, 'keep')
      .mockImplementationOnce(keep)
      .mockRejectedValueOnce(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }));
    expect((await upload(await sampleFile('image.jpg'))).status).toBeGreaterThanOrEqual(500);
    expect([await filesOnDisk(), await author.get('/me/storage')]).toEqual(before);
  });
});

describe('photos and videos', () => {
  test('a photo is turned upright, loses its location, and gets a small copy', async () => {
    const photo = canvas(4000, 3000)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 48/1 0/1' } })
      .withMetadata({ orientation: 6 });
    const { key } = (await upload(await photo.jpeg().toBuffer())).body;
    const { width, height, exif, format } = await sharp(await author.get(`/media/${key}`)).metadata();
    expect([width, height, exif, format]).toEqual([2048, 2731, undefined, 'jpeg']);
    expect(await sharp(await author.get(`/media/${key}?size=small`)).metadata()).toMatchObject({
      width: 720,
      height: 960,
    });
  });

  test('an image of too many pixels is refused unread', async () => {
    const photo = await canvas(16, 16).jpeg().toBuffer();
    photo.writeUInt32BE(30_000 * 0x10001, photo.indexOf('ffc0', 0, 'hex') + 5);
    expect((await upload(photo)).body.error.message).toContain('120 megapixels');
  });

  test('a video loses its location, and nothing else', async () => {
    const video = await sampleFile('video-located.mov');
    const served = await stored(video);
    expect([video.includes('53.8008'), served.includes('53.8008'), served.length]).toEqual([
      true,
      false,
      video.length,
    ]);
    expect((await upload(served)).body).toMatchObject({ durationSec: 4, playsEverywhere: true });
  });
});

describe('serving', async () => {
  const video = await sampleFile('video-100s.mp4');
  const address = `/media/${await author.upload('video-100s.mp4')}`;
  const get = (headers) => author.send('GET', address, undefined, headers);

  test('a whole file comes uncompressed, with its length and an offer of ranges', async () => {
    const { headers } = await get({ 'Accept-Encoding': 'gzip, br' });
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'video/mp4',
      'content-length': String(video.length),
      'accept-ranges': 'bytes',
      'x-content-type-options': 'nosniff',
    });
    expect(headers.has('content-encoding')).toBe(false);
  });

  test.each([
    ['0-1', 0, 1],
    ['1000-', 1000, video.length - 1],
    ['-100', video.length - 100, video.length - 1],
    ['6000-999999', 6000, video.length - 1],
  ])('bytes=%s is a true 206', async (range, first, last) => {
    const { status, headers, body } = await get({ Range: `bytes=${range}` });
    expect([status, headers.get('content-range')]).toEqual([206, `bytes ${first}-${last}/${video.length}`]);
    expect(body).toEqual(video.subarray(first, last + 1));
  });

  test('a range past the end is 416', async () => {
    const { status, headers } = await get({ Range: 'bytes=999999-' });
    expect([status, headers.get('content-range')]).toEqual([416, `bytes */${video.length}`]);
  });

  test('a token counts in the media cookie only for reading, and never in the address', async () => {
    const cookie = { Cookie: `pathlamp_media=${author.token}` };
    expect((await world.visitor.send('GET', address, undefined, cookie)).status).toBe(200);
    expect((await world.visitor.send('DELETE', address, undefined, cookie)).status).toBe(401);
    expect((await world.visitor.send('GET', `${address}?token=${author.token}`)).status).toBe(401);
  });
});

test('an editor attaches only their own uploads, or media of a course that they can edit', async () => {
  const church = await world.church();
  const leader = await church.member('Peter Novak', 'leader');
  const ours = await church.course({ lessons: [{ file: 'one-page.pdf' }] });
  const theirs = await world.course(author, { lessons: [{ file: 'image.png' }] });
  await leader.enroll(theirs);
  const keys = [ours.lessons[0].mediaKey, theirs.lessons[0].mediaKey, await church.admin.upload('image.jpg')];
  const statuses = (send) => Promise.all(keys.map(async (key) => (await send(key)).status));
  expect(
    await statuses((mediaKey) =>
      leader.send('POST', `/courses/${ours.id}/lessons`, { title: 'More', mediaKey }),
    ),
  ).toEqual([201, 404, 404]);
  expect(await statuses((coverKey) => leader.send('PATCH', `/courses/${ours.id}`, { coverKey }))).toEqual([
    400, 404, 404,
  ]);
});

describe('storage', () => {
  const isOnDisk = async (key) => (await filesOnDisk()).some((name) => name.startsWith(key));

  async function sweepAfter(days) {
    world.clock.advance(days * DAY);
    await runDueJobs(world.services);
  }

  test('the quota holds for uploads side by side, and removing media frees it at once', async () => {
    const owner = await world.person();
    await world.sql('UPDATE media SET bytes = $2 WHERE key = $1', [
      await owner.upload('video-4s.mp4'),
      (QUOTA_MB - 1) * MEGABYTE,
    ]);
    const handout = await padded('one-page.pdf', MEGABYTE);
    const send = () => upload(handout, 'handout.pdf', owner);

    const [first, ...others] = (await Promise.all([send(), send(), send()])).sort(
      (a, b) => a.status - b.status,
    );
    expect(others.map(({ body }) => body.error.code)).toEqual(['storage_full', 'storage_full']);
    expect((await upload(handout)).status).toBe(201);

    await owner.delete(`/media/${first.body.key}`);
    const { key } = (await send()).body;
    const { lessons } = await world.course(owner, { lessons: [{ mediaKey: key }] });
    expect([(await send()).status, (await owner.send('DELETE', `/media/${key}`)).status]).toEqual([413, 404]);
    await owner.patch(`/lessons/${lessons[0].id}`, { mediaKey: null });
    expect([(await send()).status, await isOnDisk(key), await isOnDisk(first.body.key)]).toEqual([
      201,
      false,
      false,
    ]);
  });

  test('the sweep spares what a draft or another course may need, and takes the rest after 30 days', async () => {
    const [abandoned, inDraft, coverKey] = await Promise.all(Array(3).fill('image.jpg').map(author.upload));
    const source = await world.course(author, {
      lessons: [{ file: 'one-page.pdf' }, { file: 'audio-4s.mp3' }],
    });
    const [shared, dropped] = source.lessons.map(({ mediaKey }) => mediaKey);
    const copy = await world.course(author, { coverKey, lessons: [{ mediaKey: shared }] });
    await writeFile(path.join(folder, 'incoming/left-by-a-crash'), '');
    const kept = () => Promise.all([abandoned, dropped, inDraft, shared, coverKey].map(isOnDisk));

    await sweepAfter(0);
    expect(await isOnDisk('incoming/')).toBe(true);
    await sweepAfter(29);
    expect([await kept(), await isOnDisk('incoming/')]).toEqual([[true, true, true, true, true], false]);
    await author.post(`/courses/${copy.id}/lessons`, { title: 'From an old draft', mediaKey: inDraft });
    await author.delete(`/courses/${source.id}`);
    await sweepAfter(2);
    expect(await kept()).toEqual([false, true, true, true, true]);
    await sweepAfter(30);
    expect(await kept()).toEqual([false, false, true, true, true]);
  });
});
