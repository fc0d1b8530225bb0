import { expect, test } from 'vitest';
import { routes } from '../../backend/routes';
import { startGroups } from '../support/groups';
import { startWorld } from '../support/server';
import { trackingAs } from '../support/tracking';

const world = await startWorld();

const statusOf = async (person, path) => (await person.send('GET', path)).status;

test('only reads start before their session has been checked', () => {
  const methods = routes.filter(({ startsEarly }) => startsEarly).map(({ endpoint }) => endpoint.method);
  expect(new Set(methods)).toEqual(new Set(['GET']));
});

test('the very next read is refused once its session has ended', async () => {
  const { church, admin } = await startGroups(world);
  const paths = ['/home', trackingAs(admin, church).at('members')];
  for (const path of [...paths, ...paths]) expect(await statusOf(admin, path)).toBe(200);
  await world.sql('DELETE FROM sessions WHERE user_id = $1', [admin.id]);
  for (const path of [...paths, ...paths]) expect(await statusOf(admin, path)).toBe(401);
});

test('the very next read goes by what its reader now leads', async () => {
  const { church, admin, joel, tuesday, friday } = await startGroups(world);
  const lead = trackingAs(joel, church);
  const names = async () => (await lead.names({ order: 'name' })).join(', ');
  const setRole = (role) => admin.patch(`/churches/${church.id}/members/${joel.id}`, { role });
  const setLeads = ({ id }, leads) => admin.put(`/groups/${id}/members/${joel.id}`, { leads });
  expect(await names()).toBe('Joel Haddad, Ruth Adeyemi');

  await setRole('leader');
  expect(await names()).toContain('Mei Lin');
  await setRole('disciple');
  expect(await names()).toBe('Joel Haddad, Ruth Adeyemi');

  await setLeads(tuesday, false);
  expect(await statusOf(joel, lead.at('members'))).toBe(403);
  await setLeads(friday, true);
  expect(await names()).toBe('Daniel Okoro, Joel Haddad');

  await admin.delete(`/churches/${church.id}/members/${joel.id}`);
  expect(await statusOf(joel, lead.at('members'))).toBe(404);
});
