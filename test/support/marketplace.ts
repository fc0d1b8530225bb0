import { addRivals, emptyMarketplace, listCourses } from './catalogue';

const SHELF = [
  ['Faith at Home', 'family', 'Small habits of prayer and Scripture for busy households.'],
  ['Preparing for Baptism', 'baptism', 'What baptism means, and how to tell your story on the day.'],
  [
    'Leading a Small Group',
    'leadership',
    'Ask good questions, share the load, and care for people between meetings.',
  ],
  ['First Steps with Jesus', 'foundations', 'Grace, prayer and church, for someone who has just begun.'],
  ['Rest and Work', 'other', ''],
];

/** A marketplace of six courses, led by one that can be taken and copied. */
export async function stockMarketplace(world) {
  await emptyMarketplace(world);
  const hillside = await world.church('Hillside Fellowship');
  const story = await hillside.course({
    title: 'The Story of the Bible',
    description: 'From creation to new creation: one story in sixty-six books, and where you stand in it.',
    topic: 'theology',
    visibility: 'public',
    lessons: [{ title: 'In the beginning' }, { title: 'All things new' }],
  });
  await hillside.admin.patch(`/courses/${story.id}`, { allowsCopies: true });
  await world.sql('UPDATE courses SET learner_count = 1204 WHERE id = $1', [story.id]);
  await listCourses(
    world,
    SHELF.map(([title, topic, description], index) => ({
      title,
      topic,
      description,
      churchId: description ? hillside.id : null,
      learners: 388 - index * 97,
      lessons: 6 + index,
    })),
  );
  return { hillside, story };
}

const FIRST_NAMES = ['Tomás', 'Hannah', 'Peter', 'Amara', 'Sam', 'Lydia', 'Joel'];
const SURNAMES = ['Silva', 'Kim', 'Novak', 'Eze', 'Reid', 'Chen', 'Haddad', 'Boateng'];

/** Ruth is last of 122 in her church. */
export async function crowdBoards(world) {
  const church = await world.church();
  const rivals = Array.from({ length: 120 }, (_, index) => [
    `${FIRST_NAMES[index % FIRST_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`,
    2400 - index * 20,
  ]);
  await addRivals(world, church, rivals);
  // Four in five have said yes to the global board.
  await world.sql(
    `UPDATE users SET shows_name_globally = true
     WHERE id IN (SELECT user_id FROM memberships WHERE church_id = $1) AND total_points % 100 <> 0`,
    [church.id],
  );
  return { church, ruth: await church.member() };
}
