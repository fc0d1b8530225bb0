import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { tablesMentioning, verifyEmail } from '../support/accounts';
import { finish, makeGroup, makePathway, tickPath } from '../support/groups';
import { addPerson, mergePath } from '../support/people';
import { answer, ask, attemptAt, TEST } from '../support/questions';
import { startSocialWorld } from '../support/socialWorld';

const world = await startSocialWorld();

// Every reference to a person: what deleting their account does to the row, and its section in their download.
// A new one belongs here, in backend/queries/personalData.ts, and on the privacy page.
const REFERENCES = {
  'activity_days.church_id,user_id': ['erased', 'churches'],
  'answer_readers.leader_id': ['erased'],
  'answers.user_id': ['erased', 'answersAndNotes'],
  'ask_readers.leader_id': ['erased'],
  'asks.closed_by': ['unnamed'],
  'asks.user_id': ['erased', 'questionsAsked'],
  'attempts.entered_by': ['unnamed'],
  'attempts.user_id': ['erased', 'testAttempts'],
  'attendance.user_id': ['erased', 'attendance'],
  'awards.user_id': ['erased', 'points'],
  'blocks.author_id': ['erased'],
  'blocks.user_id': ['erased', 'blockedAuthors'],
  'certificates.enrollment_id': ['erased', 'certificates'],
  'certificates.user_id': ['erased', 'certificates'],
  'churches.created_by': ['unnamed', 'churches'],
  'content_reports.named_user_id': ['erased'],
  'content_reports.reporter_id': ['unnamed', 'reportsMade'],
  'courses.author_id': ['unnamed', 'coursesWritten'],
  'email_confirmations.user_id': ['erased', 'emailsToConfirm'],
  'enrollments.user_id': ['erased', 'enrollments'],
  'follow_ups.leader_id': ['unnamed', 'followUpsMade'],
  'follow_ups.member_id': ['erased'],
  'group_members.user_id': ['erased', 'groups'],
  'handed_calls.church_id,user_id': ['erased'],
  'handed_calls.handed_by': ['unnamed'],
  'handed_calls.leader_id': ['unnamed'],
  'idempotency_keys.user_id': ['erased'],
  'identities.user_id': ['erased', 'linkedSignIns'],
  'lesson_progress.enrollment_id': ['erased', 'lessonProgress'],
  'mail_changes.user_id': ['erased'],
  'mail_looks.user_id': ['erased'],
  'mail_settings.user_id': ['erased', 'mailChoices'],
  'mail_stamps.user_id': ['erased', 'mailStamps'],
  'media.owner_id': ['unnamed', 'uploads'],
  'meetings.marked_by': ['unnamed'],
  'memberships.user_id': ['erased', 'churches'],
  'merged_people.church_id,user_id': ['erased', 'recordsTakenOver'],
  'milestones_reached.marked_by': ['unnamed'],
  'milestones_reached.user_id': ['erased', 'stepsReached'],
  'people.church_id,user_id': ['erased'],
  'personal_assignments.church_id,user_id': ['erased', 'coursesAssigned'],
  'sessions.user_id': ['erased', 'devices'],
  'upload_reservations.owner_id': ['erased'],
  'void_certificates.user_id': ['erased', 'voidCertificates'],
  'worksheets.user_id': ['erased', 'choices'],
};

const NAME = 'Tabitha Quartey';
const PHONE = '+447700900123';
const NOTES = { aboutHer: 'Working nights this month', byHer: 'His mother is unwell' };
const keyed = () => ({ 'Idempotency-Key': randomUUID() });

/** Tabitha has done, and has had done to her, all that leaves a record. */
async function startBusyLeader() {
  const church = await world.church();
  const { id: churchId, admin } = church;
  const tabitha = await verifyEmail(world, await church.member(NAME, 'leader'));
  const daniel = await church.member('Daniel Okoro');
  await world.signInWith({ email: tabitha.email });
  await tabitha.post('/churches', { name: 'House church' }, keyed());
  await world.sql('UPDATE memberships SET shares_contact = true, phone = $2 WHERE user_id = $1', [
    tabitha.id,
    PHONE,
  ]);
  await makeGroup(church, 'Tuesday', { leaders: [tabitha], members: [daniel] });

  await admin.post(mergePath(church, tabitha), { fromId: (await addPerson(church, NAME)).id });
  const course = await world.course(tabitha, { churchId, visibility: 'church' });
  const own = await world.course(tabitha, { title: 'Psalms', lessons: [{ file: 'one-page.pdf' }] });
  const pathway = await makePathway(church, ['Baptised']);
  await finish(tabitha, course);
  await tabitha.put(`/courses/${course.id}/pace`, { every: 'week' });
  await tabitha.post(`/courses/${course.id}/pace/today`);
  await world.sql('SELECT take_mail_changes(now())');
  await tabitha.patch('/me/mail', { away: false });
  await daniel.enroll(own);
  const lesson = await tabitha.patch(`/lessons/${course.lessons[1].id}`, TEST);
  await daniel.enroll(course);
  for (const learner of [tabitha, daniel]) {
    await answer(learner, lesson, 'At a summer camp.', { shared: true });
    await learner.post('/attempts', attemptAt(lesson), keyed());
    await ask(learner, lesson);
  }
  for (const [leader, member, note] of [
    [admin, tabitha, NOTES.aboutHer],
    [tabitha, daniel, NOTES.byHer],
  ]) {
    await leader.post('/followups', { churchId, memberId: member.id, note }, keyed());
    await leader.post('/attendance', { lessonId: course.lessons[0].id, memberIds: [member.id] }, keyed());
    await leader.put(tickPath(pathway, 'Baptised', member), { done: true }, keyed());
    await leader.put(`/churches/${churchId}/calls`, { memberIds: [member.id], leaderId: leader.id }, keyed());
  }
  const prayer = await church.course({ title: 'Prayer', lessons: 1 });
  await admin.put(`/churches/${churchId}/members/${tabitha.id}/assignments/${prayer.id}`, { assigned: true });
  const mistake = await admin.post('/attendance', {
    lessonId: prayer.lessons[0].id,
    memberIds: [tabitha.id],
  });
  await admin.delete(`/attendance/${mistake.id}`);
  await tabitha.post('/attendance', { lessonId: prayer.lessons[0].id, memberIds: [daniel.id] });

  const unwanted = await world.course(await world.person(), { title: 'Get rich', lessons: 1 });
  await tabitha.post(`/courses/${unwanted.id}/reports`, { reason: 'spam' });
  await tabitha.post('/blocks', { courseId: unwanted.id });
  await admin.post('/blocks', { courseId: own.id }, keyed());
  await daniel.post(
    '/leaderboard/reports',
    { scope: 'church', churchId, rank: 1, name: NAME, reason: 'spam' },
    keyed(),
  );
  return { tabitha, daniel };
}

test('every reference to a person is accounted for', async () => {
  const references = await world.sql(
    `SELECT conrelid::regclass || '.' || string_agg(attname, ',' ORDER BY attname) AS name,
            CASE confdeltype WHEN 'c' THEN 'erased' WHEN 'n' THEN 'unnamed' END AS fate
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
     WHERE confrelid = ANY ('{users,memberships,enrollments}'::regclass[]) GROUP BY pg_constraint.oid`,
  );
  expect(references.map(({ name, fate }) => `${name} ${fate}`).sort()).toEqual(
    Object.entries(REFERENCES).map(([name, [fate]]) => `${name} ${fate}`),
  );
});

test('the download holds all that is a person’s own, and deletion leaves no trace in any table', async () => {
  const { tabitha, daniel } = await startBusyLeader();
  await tabitha.post('/me/email/code', { email: 'tabitha.new@example.org' });
  await world.sql('INSERT INTO upload_reservations (owner_id, bytes, expires_at) VALUES ($1, 1, now())', [
    tabitha.id,
  ]);
  const tables = new Set(['users', ...Object.keys(REFERENCES).map((name) => name.split('.')[0])]);
  expect(new Set([...(await tablesMentioning(world, tabitha.id)), 'lesson_progress', 'people'])).toEqual(
    tables,
  );

  const data = await tabitha.get('/me/data');
  for (const [, section] of Object.values(REFERENCES))
    if (section) expect(data[section], section).not.toHaveLength(0);
  expect(data).toMatchObject({
    account: { displayName: NAME, email: tabitha.email, totalPoints: 70 },
    churches: [{ name: 'Riverside Chapel', role: 'leader', phone: PHONE, points: 70 }, { createdByMe: true }],
    certificates: [{ holderName: NAME, course: 'Foundations of Faith' }],
    coursesWritten: [{ title: 'Psalms', lessons: [{ bodyHtml: '<p>Grace comes first.</p>' }] }],
  });
  for (const hidden of [NOTES.aboutHer, NOTES.byHer, 'Daniel', daniel.id, 'argon2', tabitha.token])
    expect(JSON.stringify(data)).not.toContain(hidden);

  await tabitha.delete('/me');
  const traces = [tabitha.id, tabitha.email, NAME, PHONE, NOTES.aboutHer, data.certificates[0].serial];
  expect(await tablesMentioning(world, ...traces)).toEqual([]);
  expect(await tablesMentioning(world, NOTES.byHer)).toEqual(['follow_ups']);
});
