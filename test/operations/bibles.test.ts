import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { JUAN, usfmFiles, zipOf } from '../support/bibles';
import { startWorld } from '../support/server';

const world = await startWorld();

const bibles = (...words) =>
  promisify(execFile)('npm', ['run', '--silent', 'bibles', '--', ...words], {
    env: { ...process.env, ...world.environment },
  }).catch((failure) => failure);

async function add(...books) {
  const file = path.join(world.environment.MEDIA_DIR, 'bible.zip');
  await writeFile(file, zipOf(usfmFiles(...books)));
  return bibles(
    'add',
    file,
    '--name',
    'Biblia Takatifu',
    '--language',
    'swa',
    '--notice',
    '© A Bible society',
  );
}

test('an operator adds, lists and removes a Bible while the server runs', { timeout: 60_000 }, async () => {
  expect(await add(JUAN, '\\id ACT\n\\c 1\n\\v one')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Acts (ACT), line 3'),
  });
  expect(await world.sql('SELECT FROM bibles')).toEqual([]);

  await add(JUAN.replace('Juan', 'Yohana'));
  expect((await bibles('list')).stdout).toContain('Biblia Takatifu (sw): 1 book, 3 verses');
  const reader = await world.person();
  const [passage] = (await reader.get('/passages?ref=John+3:16')).items;
  expect(passage).toMatchObject({ label: 'Yohana 3:16', bible: { notice: '© A Bible society' } });

  await reader.put('/me/bible', { bibleId: passage.bible.id });
  await bibles('remove', 'Biblia Takatifu');
  expect(await reader.get('/bibles')).toMatchObject({ items: [], chosenId: null });
});
