import { expect, test } from 'vitest';
import { outcome } from '../support/accounts';
import { makeGroup } from '../support/groups';
import { addPerson, inviteByLink } from '../support/people';
import { startWorld } from '../support/server';

const world = await startWorld();
const ask = (code) => world.visitor.send('GET', `/invitations/${code}/church`);

test('each kind of code tells a visitor the church’s name and nothing more, until it is regenerated', async () => {
  const church = await world.church();
  const group = await makeGroup(church, 'Tuesday');
  const link = await inviteByLink(church, await addPerson(church));
  const codes = [church.inviteCode.toLowerCase(), group.inviteCode, link.code];
  for (const code of codes) expect((await ask(code)).body).toEqual({ name: 'Riverside Chapel', logo: null });

  await church.admin.post(`/churches/${church.id}/invite-code`);
  for (const code of codes) expect((await ask(code)).status).toBe(404);
});

test('an address gets 100 wrong codes, which count against its limit for joining but can’t use that up', async () => {
  const church = await world.church();
  await world.sql('DELETE FROM rate_limits');
  for (let guess = 0; guess < 100; guess++) {
    expect((await ask(`WRONG${guess}`)).status).toBe(404);
    if (guess % 20 === 0) expect((await ask(church.inviteCode)).status).toBe(200);
  }
  for (const code of ['WRONG100', church.inviteCode])
    expect(await outcome(ask(code))).toBe('429 too_many_tries');
  expect(await world.sql(`SELECT points FROM rate_limits WHERE key LIKE 'invite-address%'`)).toEqual([
    { points: 100 },
  ]);
  expect((await (await church.member()).get('/me')).memberships).toHaveLength(1);
});
