import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { selectBoard, tallyScores } from '../../backend/queries/leaderboard/leaderboard';
import { addRivals } from '../support/catalogue';
import { startWorld } from '../support/server';

const world = await startWorld();
const { db } = world.services;
const globalBoard = (person) => person.get('/leaderboard?scope=global');
const churchBoard = (person, churchId = '') => person.get(`/leaderboard?scope=church&churchId=${churchId}`);
const namesOn = ({ items }) => items.map(({ name }) => name);

beforeEach(async () => {
  await world.sql('DELETE FROM users');
});

test('points rank people, the earlier comer wins a tie, and a row tells nothing more', async () => {
  const early = await world.person('Early');
  const church = await world.church();
  const course = await church.course();
  const ruth = await church.member();
  await early.post('/churches/join', { code: church.inviteCode });
  await ruth.enroll(course);
  await ruth.complete(course.lessons[0]);

  const me = { rank: 3, name: 'Early', points: 0, isMe: true };
  expect(await churchBoard(early)).toEqual({
    items: [
      { rank: 1, name: 'Ruth Adeyemi', points: 10, isMe: false },
      { rank: 2, name: 'Grace Mensah', points: 0, isMe: false },
      me,
    ],
    me,
    nextCursor: null,
  });
  expect(namesOn(await globalBoard(early))).toEqual(['Ruth Adeyemi', 'Early', 'Grace Mensah']);

  await ruth.delete(`/churches/${church.id}/members/${ruth.id}`);
  expect(namesOn(await churchBoard(early))).toEqual(['Grace Mensah', 'Early']);
  await ruth.post('/churches/join', { code: church.inviteCode });
  expect((await churchBoard(ruth)).me).toMatchObject({ rank: 1, points: 10 });
});

test('the church board needs a church, and one of several must be named', async () => {
  const ruth = await world.person();
  await expect(churchBoard(ruth)).rejects.toThrow('404');
  await expect(ruth.get('/leaderboard')).rejects.toThrow('Choose a scope');
  const [first] = [
    await ruth.post('/churches', { name: 'One' }),
    await ruth.post('/churches', { name: 'Two' }),
  ];
  await expect(churchBoard(ruth)).rejects.toThrow('several churches');
  expect((await churchBoard(ruth, first.id)).me.rank).toBe(1);
});

test('until they answer, a person is named on the global board only to those who share a church', async () => {
  const church = await world.church();
  const ruth = await church.member('Ruth Adeyemi');
  const stranger = await world.person('Stranger');
  const seenBy = async (viewer) => namesOn(await viewer.get('/leaderboard?scope=global'));

  expect(ruth.user).toMatchObject({ showsNameGlobally: false, answeredAboutName: false });
  expect(await seenBy(stranger)).toEqual(['A learner', 'A learner', 'Stranger']);
  expect(await seenBy(ruth)).toEqual(['Grace Mensah', 'Ruth Adeyemi', 'A learner']);

  await ruth.patch('/me', { showsNameGlobally: true });
  await church.admin.delete(`/churches/${church.id}/members/${ruth.id}`);
  expect(await seenBy(stranger)).toEqual(['A learner', 'Ruth Adeyemi', 'Stranger']);
  expect(await seenBy(ruth)).toEqual(['A learner', 'Ruth Adeyemi', 'A learner']);
});

test('a hidden name appears in no reply about the global board', async () => {
  const church = await world.church();
  const hidden = await church.member('Maryam Rostami');
  await hidden.patch('/me', { showsNameGlobally: false });
  await world.person(null);

  for (const viewer of [church.admin, hidden]) {
    const board = await viewer.get(`/leaderboard?scope=global&churchId=${church.id}`);
    expect(namesOn(board)).toEqual(['Grace Mensah', 'A learner', 'A learner']);
    expect(JSON.stringify(board)).not.toMatch(new RegExp(`Maryam|@|${hidden.id}|Riverside`));
  }
  const guess = async (name) => {
    const report = { scope: 'global', rank: 2, name, reason: 'spam' };
    const { status, body } = await church.admin.send('POST', '/leaderboard/reports', report);
    return { status, body };
  };
  expect(await guess('Maryam Rostami')).toEqual(await guess('Nobody Here'));
  expect(namesOn(await churchBoard(church.admin))).toContain('Maryam Rostami');

  await addRivals(world, church, Array(100).fill(['Rival', 10]));
  expect((await globalBoard(hidden)).me).toEqual({
    rank: 102,
    name: 'A learner',
    unnamed: true,
    points: 0,
    isMe: true,
  });
});

test('the viewer in 5,000th place sees 5,000, under the top 100', async () => {
  const church = await world.church();
  await addRivals(
    world,
    church,
    Array.from({ length: 4999 }, (_, index) => [`Rival ${index}`, (index % 40) * 10]),
  );
  await church.member('Later');

  for (const read of [globalBoard, churchBoard, globalBoard]) {
    const { items, me } = await read(church.admin);
    expect(me).toEqual({ rank: 5000, name: 'Grace Mensah', points: 0, isMe: true });
    expect(items.map(({ rank }) => rank)).toEqual(Array.from({ length: 100 }, (_, index) => index + 1));
  }
  expect(await world.sql('SELECT FROM score_changes'), 'a reading tallies a long backlog').toEqual([]);
});

/** Holds both boards, as each of these people sees them, against a plain sort. */
async function expectPlainRanks(church, viewerIds) {
  const boards = [
    [
      undefined,
      'SELECT id, total_points AS points, created_at AS since FROM users WHERE NOT hidden_from_board',
    ],
    [church.id, 'SELECT user_id AS id, points, joined_at AS since FROM memberships WHERE left_at IS NULL'],
  ];
  for (const [churchId, everyone] of boards) {
    const sorted = (await world.sql(everyone))
      .sort((a, b) => b.points - a.points || a.since - b.since || (a.id < b.id ? -1 : 1))
      .map(({ id, points }, index) => `${index + 1} ${id} ${points}`);
    for (const viewerId of viewerIds) {
      const board = await selectBoard(db, viewerId, churchId);
      expect(board.map(({ rank, userId, points }) => `${rank} ${userId} ${points}`)).toEqual(
        sorted.filter((row, index) => index < 100 || row.includes(viewerId)),
      );
    }
  }
}

test('with many ties, sign-ups and deletions, every rank equals that of a plain sort', async () => {
  const church = await world.church();
  await addRivals(world, church, Array(97).fill(['Far ahead', 1000]));
  const ids = Array.from({ length: 10 }, (_, digit) => `${digit}0000000-0000-4000-8000-000000000000`);
  const moments = [
    '03-01T00:00:00Z',
    '03-01T23:59:59.999Z',
    '03-02T00:00:00Z',
    '03-02T09:00:00Z',
    '07-09T12:00:00Z',
  ];
  const join = ({ id, at }) =>
    db.run(
      `INSERT INTO memberships (church_id, user_id, role, joined_at) SELECT $3, id, 'disciple', $2 FROM users WHERE id = $1
       ON CONFLICT (church_id, user_id) DO UPDATE SET left_at = NULL, joined_at = $2`,
      [id, at, church.id],
    );
  async function signUp(event) {
    await db.run('INSERT INTO users (id, created_at) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
      event.id,
      event.at,
    ]);
    await join(event);
  }
  const change = (sql) => (event) => db.run(sql, [event.id]);
  const EVENTS = {
    signUp,
    join,
    earn: change('UPDATE users SET total_points = total_points + 10 WHERE id = $1'),
    earnInChurch: change('UPDATE memberships SET points = points + 10 WHERE user_id = $1'),
    manyEarn: change(
      `UPDATE users SET total_points = total_points + 10 WHERE id <= $1 AND total_points < 1000`,
    ),
    leave: change('UPDATE memberships SET left_at = now() WHERE user_id = $1'),
    hideOrShow: change('UPDATE users SET hidden_from_board = NOT hidden_from_board WHERE id = $1'),
    deleteAccount: change('DELETE FROM users WHERE id = $1'),
    tally: () => tallyScores(db),
  };
  const event = fc.record({
    kind: fc.constantFrom(...Object.keys(EVENTS), 'signUp', 'signUp', 'signUp'),
    id: fc.constantFrom(...ids),
    at: fc.constantFrom(...moments.map((moment) => `2026-${moment}`)),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(event, { maxLength: 70, size: 'max' }), async (events) => {
      await db.run('DELETE FROM users WHERE id = ANY ($1)', [ids]);
      for (const happening of events) await EVENTS[happening.kind](happening);
      await expectPlainRanks(church, ids);
    }),
    { numRuns: 25 },
  );
});

test('ranks stay exact while people complete lessons side by side and scores are tallied', async () => {
  const church = await world.church();
  const course = await church.course({ lessons: 4 });
  await addRivals(world, church, Array(100).fill(['Far ahead', 1000]));
  const learners = await Promise.all(Array.from({ length: 8 }, () => church.member()));
  await Promise.all(
    learners.map(async (learner, index) => {
      await learner.enroll(course);
      for (const lesson of course.lessons.slice(index % 3))
        await Promise.all([learner.complete(lesson), tallyScores(db)]);
    }),
  );
  await expectPlainRanks(
    church,
    learners.map(({ id }) => id),
  );
});
