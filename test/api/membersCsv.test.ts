import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { exportMembers } from '../../backend/services/reports/membersCsv';
import { addCourses, addMembers, parseCsv } from '../support/exports';
import { assign, forGroups, makeGroup } from '../support/groups';
import { DAY, startWorld } from '../support/server';

const world = await startWorld();

const download = (leader, query = '') => leader.get(`/reports/members.csv?${query}`);
const standings = async (leader, query) =>
  parseCsv(await download(leader, query)).map(({ name, course, status }) => `${name}, ${course}: ${status}`);

test('the file is UTF-8 with a byte-order mark, one row per member per course, in order of name', async () => {
  world.clock.set('2027-03-01T09:00:00Z');
  const church = await world.church();
  const course = await church.course({ title: 'Faith, "Hope" & Love' });
  await church.course({ title: 'Prayer' });
  await church.course({ title: 'Still a draft', visibility: 'draft' });
  const [ming, jose] = [await church.member('李明'), await church.member('José')];
  await church.member('=1+1');
  for (const member of [jose, ming]) await member.enroll(course);
  await jose.enroll(await world.course(ming, { title: 'Studied elsewhere' }));
  world.clock.set('2027-03-02T18:30:00Z');
  for (const member of [jose, ming]) await member.complete(course.lessons[0]);
  await ming.complete(course.lessons[1]);

  const { headers, body } = await church.admin.send('GET', '/reports/members.csv');
  expect(headers.get('Content-Type')).toBe('text/csv; charset=utf-8');
  expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(body.subarray(3).toString().split('\r\n')).toEqual([
    'name,course,percent,lastActivityAt,status',
    `'=1+1,"Faith, ""Hope"" & Love",0,,on-track`,
    `'=1+1,Prayer,0,,on-track`,
    'Grace Mensah,"Faith, ""Hope"" & Love",0,,on-track',
    'Grace Mensah,Prayer,0,,on-track',
    'José,"Faith, ""Hope"" & Love",50,2027-03-02T18:30:00.000Z,on-track',
    'José,Prayer,0,,on-track',
    '李明,"Faith, ""Hope"" & Love",100,2027-03-02T18:30:00.000Z,done',
    '李明,Prayer,0,,on-track',
    '',
  ]);
});

test('a row turns idle 14 days after the latest of joining, being assigned and learning', async () => {
  world.clock.set('2027-03-01T09:00:00Z');
  const church = await world.church();
  const ruth = await church.member('Ruth');
  world.clock.advance(DAY);
  const course = await church.course({ title: 'Prayer' });
  world.clock.advance(DAY);
  await church.member('Newcomer');
  world.clock.advance(DAY);
  await ruth.enroll(course);

  const statusesAt = async (moment) => {
    world.clock.set(moment);
    return parseCsv(await download(church.admin)).map(({ status }) => status);
  };
  expect(await statusesAt('2027-03-16T08:59:59.999Z')).toEqual(['on-track', 'on-track', 'on-track']);
  expect(await statusesAt('2027-03-16T09:00:00Z')).toEqual(['idle', 'on-track', 'on-track']);
  expect(await statusesAt('2027-03-17T09:00:00Z')).toEqual(['idle', 'idle', 'on-track']);
  expect(await statusesAt('2027-03-18T09:00:00Z')).toEqual(['idle', 'idle', 'idle']);
});

test('a course not meant for someone has a row only once they start it, and whoever left has none', async () => {
  const church = await world.church();
  const { admin } = church;
  const [ann, leaver] = [await church.member('Ann'), await church.member('Leaver')];
  const group = await makeGroup(church, 'Tuesday', { members: [await church.member('Ben')] });
  const [withdrawn, optional, forGroup] = await Promise.all(
    ['Withdrawn', 'Optional', 'For Tuesday'].map((title) => church.course({ title })),
  );
  for (const member of [admin, leaver]) await member.enroll(withdrawn);
  await admin.patch(`/courses/${withdrawn.id}`, { visibility: 'draft' });
  await assign(church, optional, { audience: 'optional' });
  await assign(church, forGroup, forGroups(group));
  await ann.enroll(optional);
  await leaver.delete(`/churches/${church.id}/members/${leaver.id}`);

  expect(await standings(admin)).toEqual([
    'Ann, Optional: on-track',
    'Ben, For Tuesday: on-track',
    'Grace Mensah, Withdrawn: on-track',
  ]);
});

test('a filter picks the same people as the member list, and a group leader gets only their own', async () => {
  const church = await world.church();
  const { admin } = church;
  const prayer = await church.course({ title: 'Prayer' });
  await church.course({ title: 'Serving' });
  const [jose] = await addMembers(world, church, ['José', 'Zoe']);
  const host = await church.member('Host');
  await host.enroll(prayer);
  const tuesday = await makeGroup(church, 'Tuesday', { leaders: [host], members: [{ id: jose }] });
  const friday = await makeGroup(church, 'Friday');

  const names = async (leader, query) => [
    ...new Set(parseCsv(await download(leader, query)).map(({ name }) => name)),
  ];
  expect(await names(admin, 'status=idle')).toEqual(['José', 'Zoe']);
  expect(await names(admin, 'query=+JOSE')).toEqual(['José']);
  expect(await names(admin, 'status=done')).toEqual([]);
  expect(await names(admin, `groupId=${tuesday.id}`)).toEqual(['Host', 'José']);
  expect(await standings(admin, `courseId=${prayer.id}`)).toEqual(['Host, Prayer: on-track']);
  expect(await names(host)).toEqual(['Host', 'José']);
  expect(await names(host, 'status=idle')).toEqual(['José']);
  expect((await host.send('GET', `/reports/members.csv?groupId=${friday.id}`)).status).toBe(404);
  expect((await admin.send('GET', '/reports/members.csv?status=asleep')).status).toBe(400);
});

test('for any names and titles, a parser reads back five columns a row and no cell is a formula', async () => {
  const church = await world.church();
  await addCourses(world, church, ['Any title']);
  const awkward = fc.constantFrom(...'=+-@＝＋－＠",;\':\t\r\n ', '\r\n', '$&', '\\');
  const anyText = fc
    .string({ unit: fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 2 })), minLength: 1 })
    .filter((text) => text !== '' && !text.includes('\0'));
  const FORMULA = /^[=+\-@＝＋－＠\t\r]/;
  const asText = (text) => (FORMULA.test(text) ? `'${text}` : text);

  await fc.assert(
    fc.asyncProperty(anyText, anyText, async (name, title) => {
      await world.sql('UPDATE users SET display_name = $2 WHERE id = $1', [church.admin.id, name]);
      await world.sql('UPDATE courses SET title = $2 WHERE church_id = $1', [church.id, title]);
      const rows = parse(await download(church.admin), { bom: true, record_delimiter: ['\r\n', '\n', '\r'] });
      expect(rows.slice(1)).toEqual([[asText(name), asText(title), '0', '', 'on-track']]);
    }),
  );
});

const numbered = (word, count) => Array.from({ length: count }, (_, index) => `${word} ${1000 + index}`);
const [people, titles] = [numbered('Member', 1000), numbered('Course', 60)];
const large = await world.church();
await addCourses(world, large, titles);
const largeIds = await addMembers(world, large, people);

/** Counts the batches that the server reads, and lets a test fail one. */
function watchBatches(failAt = Infinity) {
  const db = world.services.exportDb;
  const { rows } = db;
  const watch = { read: 0 };
  const spy = vi.spyOn(db, 'rows').mockImplementation(async (sql, values) => {
    if (sql.includes('string_agg') && ++watch.read === failAt)
      throw new Error('A batch failed, as this test asks.');
    return rows(sql, values);
  });
  onTestFinished(() => spy.mockRestore());
  return watch;
}

test('a failure half-way breaks the download, so that a short file never looks whole', async () => {
  watchBatches(10);
  await expect(download(large.admin)).rejects.toThrow('terminated');
});

test('a long file is read as it is taken, and someone renamed meanwhile is in it once', async () => {
  const batches = watchBatches();
  const call = { db: world.services.exportDb, now: new Date() };
  const lines = await exportMembers(call, {}, { churchId: large.id, groupIds: null });
  const chunks = [(await lines.next()).value, (await lines.next()).value];
  await world.sql(`UPDATE users SET display_name = 'Aaron' WHERE id = $1`, [largeIds.at(-1)]);
  expect(batches.read).toBeLessThan(6);
  for await (const chunk of lines) chunks.push(chunk);
  expect(batches.read).toBeGreaterThan(10);

  const everyone = ['Grace Mensah', ...people.slice(0, -1), 'Aaron'];
  const pairs = chunks
    .join('')
    .match(/^[^,]+,Course \d+/gm)
    .map((pair) => pair.trim());
  expect(pairs.join()).toBe(everyone.flatMap((name) => titles.map((title) => `${name},${title}`)).join());
});
