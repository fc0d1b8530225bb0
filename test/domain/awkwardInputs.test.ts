import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { MAX_BODY_BYTES } from '@pathlamp/domain/lessons';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { eraseMp4Location } from '../../backend/formats/mp4';
import { Refusal } from '../../backend/refusal';
import { routes } from '../../backend/routes';
import { cleanLessonHtml } from '../../backend/services/lessons/lessonHtml';
import { identifyMedia } from '../../backend/services/media/identifyMedia';
import { accentedPassword, nestedWordLists, repetitiveHtml, repetitiveText } from '../../bench/awkwardInputs';
import { sampleFile } from '../support/world';

// The inputs are as large as a request can be, at which work that grows with the square would never end.
const SIZE = 900_000;

const fields = new Set(routes.flatMap(({ endpoint }) => Object.values(endpoint.input.shape)));

test('no field normalises a long text, or reads on through a long list', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());
  const check = (text) => {
    for (const field of fields) for (const sent of [text, [text], [{ title: text }]]) field.safeParse(sent);
    expect(normalize.mock.contexts.filter(({ length }) => length > 10_000)).toEqual([]);
  };
  fc.assert(fc.property(repetitiveText(SIZE), check), { numRuns: 5, examples: [[accentedPassword]] });
  const nulls = Array(200_000).fill(null);
  for (const field of fields) expect(field.safeParse(nulls).error?.issues.length ?? 0).toBeLessThan(25_000);
});

test('any lesson text is cleaned to within its limit, or refused', () => {
  const check = (html) => {
    let cleaned;
    try {
      cleaned = cleanLessonHtml(html).bodyHtml;
    } catch (error) {
      return void expect(error).toBeInstanceOf(Refusal);
    }
    expect(Buffer.byteLength(cleaned)).toBeLessThanOrEqual(MAX_BODY_BYTES);
  };
  fc.assert(fc.property(repetitiveHtml(SIZE), check), { numRuns: 25 });
  expect(cleanLessonHtml(nestedWordLists(SIZE)).bodyHtml).toContain('<strong>Grace</strong>');
});

test('a damaged recording is read or refused, and nothing else', async () => {
  const folder = await mkdtemp(`${tmpdir()}/pathlamp-`);
  onTestFinished(() => rm(folder, { recursive: true }));
  const damage = fc.array(fc.tuple(fc.nat(), fc.constantFrom(0, 1, 8, 2 ** 31, 2 ** 32 - 1)), {
    minLength: 1,
    maxLength: 30,
  });
  async function check(name, changes) {
    const bytes = await sampleFile(name);
    for (const [at, value] of changes) bytes.writeUInt32BE(value, at % Math.min(2000, bytes.length - 4));
    await writeFile(`${folder}/file`, bytes);
    await identifyMedia(`${folder}/file`)
      .then(() => eraseMp4Location(`${folder}/file`))
      .catch((error) => expect(error).toBeInstanceOf(Refusal));
  }
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('audio-4s.mp3', 'audio-4s.m4a', 'video-4s.mp4', 'video-located.mov'),
      damage,
      check,
    ),
  );
});
