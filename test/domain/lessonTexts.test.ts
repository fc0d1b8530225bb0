import { expect, test, vi } from 'vitest';
import { createLessonTexts } from '@/services/offline/lessonTexts';

function start(disk, fetchLesson) {
  const files = {
    readText: async (name) => disk.get(name),
    writeText: async (name, text) => disk.set(name, text),
    remove: async (name) => disk.delete(name),
  };
  const stored = [...disk.keys()].map((name) => ({ name }));
  return createLessonTexts(files, stored, fetchLesson);
}

test('a device follows a server whose versions went back and then repeated', async () => {
  const disk = new Map();
  for (const lesson of [
    { id: 'a', version: 3, stamp: 71, bodyHtml: 'Undone by the restore' },
    { id: 'a', version: 3, stamp: 15, bodyHtml: 'Edited twice since' },
    { id: 'a', version: 1, stamp: 0, bodyHtml: 'Restored again' },
  ])
    expect(await start(disk, async () => lesson).read(lesson)).toMatchObject(lesson);
  expect([...disk.keys()]).toEqual(['a.1.json']);
});

test('an outline that is behind the server doesn’t have its text fetched again and again', async () => {
  const fetchLesson = vi.fn(async () => ({ id: 'a', version: 3, stamp: 71 }));
  const texts = start(new Map(), fetchLesson);
  const outline = { id: 'a', version: 2, stamp: 40 };
  await texts.keep([outline]);
  await texts.keep([outline]);
  expect([texts.has(outline), fetchLesson.mock.calls.length]).toEqual([true, 1]);
});
