import { subDays } from 'date-fns/subDays';
import { expect, test } from 'vitest';
import { startGroups } from '../support/groups';
import { startWorld } from '../support/server';
import { addSilentMembers, trackingAs } from '../support/tracking';

const world = await startWorld();

const MISSED_DAYS_AGO = 7;

const everyMix = (choices) =>
  Object.entries(choices).reduce(
    (mixes, [name, values]) => mixes.flatMap((mix) => values.map((value) => ({ ...mix, [name]: value }))),
    [{}],
  );

function reasonFor({ state, toCheck, missing, followedUp, handed }) {
  if (toCheck) return 'check-again';
  if (missing && state !== 'not-joined' && !(followedUp && followedUp < MISSED_DAYS_AGO))
    return 'missed-meetings';
  if (state === 'idle' && !followedUp) return 'not-contacted';
  return handed ? 'handed' : null;
}

test('whatever the mix of reasons for a follow-up, a member is listed and counted under the first', async () => {
  const { church, admin, tuesday } = await startGroups(world);
  const mixes = everyMix({
    state: ['idle', 'on-track', 'not-joined'],
    toCheck: [false, true],
    missing: [false, true],
    followedUp: [null, 3, 10],
    handed: [false, true],
  });
  const ids = await addSilentMembers(world, church, Array(mixes.length).fill('Sam Reid'), 90);
  const ago = (days) => (days ? subDays(new Date(), days) : null);
  for (const [index, { state, toCheck, missing, followedUp }] of mixes.entries()) {
    await world.sql(
      `WITH grouped AS (INSERT INTO group_members (group_id, user_id, joined_at, missing_since) VALUES ($2, $1, now(), $3))
       UPDATE memberships SET has_account = $4, last_activity_at = $5, followed_up_at = $6, check_again_at = $7 WHERE user_id = $1`,
      [
        ids[index],
        tuesday.id,
        ago(missing && MISSED_DAYS_AGO),
        state !== 'not-joined',
        ago(state === 'on-track' && 1),
        ago(followedUp),
        ago(toCheck && 1),
      ],
    );
  }
  const memberIds = ids.filter((_id, index) => mixes[index].handed);
  await admin.put(`/churches/${church.id}/calls`, { memberIds, leaderId: admin.id });

  const lead = trackingAs(admin, church);
  const listed = new Map((await lead.members()).map(({ userId, due }) => [userId, due]));
  const expected = mixes.map((mix) => reasonFor(mix) ?? (mix.state === 'not-joined' ? undefined : null));
  expect(ids.map((id) => listed.get(id))).toEqual(expected);
  expect((await lead.counts({ query: 'sam' })).followUpsDue).toBe(expected.filter(Boolean).length);
  expect(await lead.total({ query: 'sam' })).toBe(expected.filter((due) => due !== undefined).length);
});
