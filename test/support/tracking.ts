/** A church's tracking routes, as one person calls them. */
export function trackingAs(person, church) {
  const at = (path, query = {}) => `/churches/${church.id}/${path}?${new URLSearchParams(query)}`;
  const page = (query) => person.get(at('members', query));

  async function members(filter = {}, cursor = '') {
    const { items, nextCursor } = await page({ ...filter, cursor });
    return nextCursor ? [...items, ...(await members(filter, nextCursor))] : items;
  }

  return {
    at,
    page,
    members,
    names: async (filter) => (await members(filter)).map(({ displayName }) => displayName),
    dashboard: (query) => person.get(at('dashboard', query)),
    counts: (filter) => person.get(at('member-counts', filter)),
    total: async (filter) => (await person.get(at('member-total', filter))).total,
    weeks: async (query) => (await person.get(at('activity', query))).weeks,
    member: ({ id }) => person.get(at(`members/${id}`)),
    insight: ({ id }, query) => person.get(at(`courses/${id}/insight`, query)),
    followUp: ({ id }, fields = {}) =>
      person.post('/followups', { churchId: church.id, memberId: id, ...fields }),
  };
}

/** Adds members who never started, without the cost of registering them. Gives their ids. */
export async function addSilentMembers(world, church, names, daysAgo) {
  const rows = await world.sql(
    `WITH people AS (INSERT INTO users (display_name, created_at) SELECT unnest($2::text[]), now() RETURNING id)
     INSERT INTO memberships (church_id, user_id, role, joined_at)
     SELECT $1, id, 'disciple', now() - $3 * interval '1 day' FROM people RETURNING user_id`,
    [church.id, names, daysAgo],
  );
  return rows.map((row) => row.user_id);
}

/** Moves all that a person has done so far into the past, for a server whose clock can't be set. */
export function backdate(world, { id }, days) {
  const earlier = (...columns) =>
    columns.map((column) => `${column} = ${column} - $2::int * interval '1 day'`).join();
  return world.sql(
    `WITH e AS (UPDATE enrollments SET ${earlier('started_at', 'last_activity_at', 'completed_at')} WHERE user_id = $1),
          c AS (UPDATE certificates SET ${earlier('issued_at', 'issued_on')} WHERE user_id = $1),
          d AS (UPDATE activity_days SET ${earlier('day')} WHERE user_id = $1),
          f AS (UPDATE follow_ups SET ${earlier('created_at', 'check_again_on')} WHERE member_id = $1)
     UPDATE memberships
     SET ${earlier('joined_at', 'last_activity_at', 'followed_up_at', 'check_again_at', 'check_again_on')}
     WHERE user_id = $1`,
    [id, days],
  );
}

export async function study(person, course, lessons = course.lessons.length) {
  await person.enroll(course);
  for (const lesson of course.lessons.slice(0, lessons)) await person.complete(lesson);
}

const LESSONS = [
  'Saved by grace',
  'Reading the Bible',
  'Learning to pray',
  'Life together',
  'Your next step',
];

/** Daniel stalled 23 days ago and José 15. Mei never started, Ruth is on track, and Hannah is done. */
export async function startCongregation(world) {
  const church = await world.church();
  const lead = trackingAs(church.admin, church);
  const foundations = await church.course({ lessons: LESSONS.map((title) => ({ title })) });
  const baptism = await church.course({ title: 'Preparing for Baptism', topic: 'baptism' });
  const [daniel, mei, jose, ruth, hannah] = await Promise.all(
    ['Daniel Okoro', 'Mei Lin', 'José Álvarez', 'Ruth Adeyemi', 'Hannah Kim'].map((name) =>
      church.member(name),
    ),
  );
  await daniel.put(`/churches/${church.id}/my-contact`, { sharesContact: true, phone: '+44 7700 900123' });
  await study(daniel, baptism);
  await lead.followUp(daniel, { note: 'Working nights this month. Happy to pick it up again afterwards.' });
  await backdate(world, daniel, 40);
  await Promise.all([
    study(daniel, foundations, 2),
    study(jose, foundations, 2),
    study(ruth, foundations, 3),
  ]);
  for (const course of [foundations, baptism]) await study(hannah, course);
  await Promise.all([backdate(world, daniel, 23), backdate(world, mei, 19), backdate(world, jose, 15)]);
  return { church, lead, foundations, baptism, daniel, mei, jose, ruth, hannah };
}
