/** Adds public courses by SQL, for tests that need many of them or none of their lessons. */
export function listCourses(world, courses) {
  return world.sql(
    `INSERT INTO courses (title, description, topic, church_id, learner_count, lesson_count, length_sec,
                          language, visibility, created_at, updated_at, published_at)
     SELECT title, coalesce(description, ''), coalesce(topic, 'other'), "churchId", coalesce(learners, 0),
            coalesce(lessons, 1), coalesce(lessons, 1) * 420, coalesce(language, 'en'), 'public', now(), now(), now()
     FROM json_to_recordset($1)
       AS course (title text, description text, topic course_topic, "churchId" uuid, learners int, lessons int,
                  language text)
     RETURNING id`,
    [JSON.stringify(courses)],
  );
}

/** Other tests on the same database may have published courses. */
export function emptyMarketplace(world) {
  return world.sql(`UPDATE courses SET visibility = 'draft' WHERE visibility = 'public'`);
}

export async function titlesFound(person, query = '', filters = {}) {
  const { items } = await person.get(`/courses?${new URLSearchParams({ query, ...filters })}`);
  return items.map(({ title }) => title);
}

/** Adds `[name, points]` pairs to a church and to the global board, as people who came a year ago. */
export function addRivals(world, church, rivals) {
  return world.sql(
    `WITH added AS (
       INSERT INTO users (display_name, total_points, created_at)
       SELECT rival ->> 0, (rival ->> 1)::int, now() - interval '1 year' FROM json_array_elements($2) rival RETURNING *)
     INSERT INTO memberships (church_id, user_id, role, points, joined_at)
     SELECT $1, id, 'disciple', total_points, created_at FROM added`,
    [church.id, JSON.stringify(rivals)],
  );
}
