import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { measureOldRecordings } from '../../backend/services/media/lengths';
import { koreanPdf, mp3Frames, repacked } from '../support/madeMedia';
import { startWorld } from '../support/server';
import { formWith, sampleFile } from '../support/world';

const world = await startWorld();
const author = await world.person();
const upload = async (bytes) => (await author.send('POST', '/media', formWith(bytes, 'file'))).body;

const [video, m4a, pdf] = await Promise.all(
  ['video-100s.mp4', 'audio-4s.m4a', 'forty-pages.pdf'].map(sampleFile),
);
const changed = (bytes, from, to) => Buffer.from(bytes.toString('latin1').replaceAll(from, to), 'latin1');
const afterPadding = (bytes) =>
  Buffer.concat([Buffer.concat([Buffer.from('ID3\x03')], bytes), mp3Frames(383)]);
const varyingMp3 = Buffer.concat([mp3Frames(1, 32), mp3Frames(2296)]);

test.each([
  ['an MP3 with padding', afterPadding(74), { mediaType: 'audio', durationSec: 10 }],
  ['an MP3 with much padding', afterPadding(20_000), { mediaType: 'audio', durationSec: 10 }],
  ['an MP3 of varying bit rate with no header', varyingMp3, { durationSec: 60 }],
  ['a fragmented MP4', await repacked(video, 'fragmented'), { mediaType: 'video', durationSec: 100 }],
  [
    'an MP4 of sound that isn’t AAC',
    changed(changed(changed(m4a, 'M4A ', 'isom'), 'mp4a', 'alac'), 'esds', 'free'),
    { mediaType: 'audio', durationSec: 4, playsEverywhere: false },
  ],
  [
    'H.264 of ten bits',
    changed(video, 'avcC\x01\x42', 'avcC\x01\x6e'),
    { mediaType: 'video', playsEverywhere: false },
  ],
  ['a PDF that lacks its index', koreanPdf(), { mediaType: 'pdf' }],
])('%s is read rightly', async (_what, bytes, facts) => {
  expect(await upload(bytes)).toMatchObject(facts);
});

const secret = `<${'5a'.repeat(32)}>`;
test.each([
  ['a video that lost its index', (await repacked(video, false)).subarray(0, 2000), 'cut short'],
  ['a video that lost its end', (await repacked(video, 'in-memory')).subarray(0, -500), 'cut short'],
  ['half a PDF', pdf.subarray(0, pdf.length / 2), 'cut short'],
  [
    'a locked PDF',
    koreanPdf({ trailer: `/ID[<00><00>]/Encrypt<</Filter/Standard/V 1/R 2/P -4/O${secret}/U${secret}>>` }),
    'password',
  ],
])('%s is refused by its cause', async (_what, bytes, cause) => {
  expect((await upload(bytes)).error.message).toContain(cause);
});

test('a length that an earlier release misread is put right', async () => {
  const { key } = await upload(varyingMp3);
  await world.sql('UPDATE media SET duration_sec = 240 WHERE key = $1', [key]);
  await world.sql('INSERT INTO unmeasured_recordings VALUES ($1)', [key]);
  const { id } = await world.course(author, { lessons: [{ mediaKey: key }] });
  await measureOldRecordings(world.services, new AbortController().signal);
  expect(await author.get(`/courses/${id}`)).toMatchObject({
    lengthSec: 60,
    lessons: [{ durationSec: 60, version: 2 }],
  });
});

async function cornerOf(png) {
  const stored = await author.get(`/media/${(await upload(png)).key}`);
  return [...(await sharp(stored).ensureAlpha().raw().toBuffer()).subarray(0, 4)];
}

test.each([
  ['black', [255, 255, 255, 255]],
  ['white', [26, 26, 26, 255]],
])('a see-through drawing in %s gets a ground that shows it', async (ink, ground) => {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="40" height="40"><circle cx="20" cy="20" r="8" fill="${ink}"/></svg>`;
  expect(await cornerOf(await sharp(Buffer.from(drawing)).toColourspace('b-w').png().toBuffer())).toEqual(
    ground,
  );
});

test('a PNG that states its gamma keeps its tones', async () => {
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: '#404040' } })
    .png()
    .toBuffer();
  const linear = Buffer.from('0000000467414d41000186a000000000', 'hex');
  linear.writeUInt32BE(crc32(linear.subarray(4, 12)), 12);
  const [tone] = await cornerOf(Buffer.concat([png.subarray(0, 33), linear, png.subarray(33)]));
  expect(Math.abs(tone - 255 * (64 / 255) ** (1 / 2.2))).toBeLessThan(2);
});
