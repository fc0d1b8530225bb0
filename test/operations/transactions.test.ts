import { expect, onTestFinished, test, vi } from 'vitest';
import { startWorld } from '../support/server';

const { db } = (await startWorld()).services;

test('a transaction that hides a failed statement is not reported as committed', async () => {
  const hiding = db.transaction((inner) => inner.run('SELECT 1 / 0').catch(() => 'saved'));
  await expect(hiding).rejects.toThrow('statements failed');
});

test('statements sent side by side take turns, and a rollback waits for them', async () => {
  const warned = vi.spyOn(process, 'emitWarning');
  onTestFinished(() => warned.mockRestore());
  await db.run('CREATE TABLE shares (turn serial, share integer)');
  const divideAmong = (counts) =>
    db.transaction((inner) =>
      Promise.all(counts.map((count) => inner.run('INSERT INTO shares (share) VALUES (12 / $1)', [count]))),
    );

  await divideAmong([1, 2, 3, 4]);
  await expect(divideAmong([6, 0, 6, 6])).rejects.toThrow('division by zero');

  const shares = await db.rows('SELECT share FROM shares ORDER BY turn');
  expect(shares.map(({ share }) => share)).toEqual([12, 6, 4, 3]);
  expect(warned).not.toHaveBeenCalled();
});

test('work that outlives its transaction can’t reach the connection', async () => {
  const ended = await db.transaction(async (inner) => inner);
  await expect(ended.run('SELECT 1')).rejects.toThrow('after it had ended');
});
