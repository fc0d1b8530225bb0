import { expect, test } from 'vitest';
import { bearerOf } from '../support/accounts';
import { runMailAt } from '../support/reminders';
import { DAY, startWorld } from '../support/server';
import { recordedRelease } from './release';
import { restore } from './restore';

const release = recordedRelease('1.0.0');
const world = await startWorld({}, (sandbox) => restore(sandbox, release));

/** Lets some days pass, and gives all the scheduled mail so far. */
async function mailAfter(days) {
  for (let run = 0; run < days * 3; run++) await runMailAt(world, +world.clock.now() + DAY / 3, {});
  return world.mails.filter(({ headers }) => headers.has('list'));
}

test('upgrading from 1.0.0 mails nobody about what happened before', async () => {
  world.clock.set(release.recordedAt);
  await world.sql(`UPDATE users SET email_verified_at = created_at, time_zone = 'Europe/London'`);
  expect(await mailAfter(3)).toEqual([]);

  const asGrace = bearerOf(release.people.grace);
  const [{ churchId }] = (await world.visitor.get('/me', undefined, asGrace)).memberships;
  await world.visitor.patch(`/churches/${churchId}`, { timeZone: 'Europe/London' }, asGrace);
  const mails = await mailAfter(14);
  expect(mails, 'leaders hear who is waiting now').not.toEqual([]);
  for (const { subject, text } of mails) {
    expect(subject).toMatch(/^Your people this week/);
    expect(text).not.toMatch(/Came back|Finished/);
  }
});
