import type { Database } from '../../platform/database';

// A follow-up's note is for the church's leaders alone, so no section holds one.
const SECTIONS = {
  linkedSignIns: `SELECT provider, subject, linked_at AS "linkedAt" FROM identities WHERE user_id = $1 ORDER BY linked_at`,
  emailsToConfirm: 'SELECT email, expires_at AS "expiresAt" FROM email_confirmations WHERE user_id = $1',
  mailChoices: 'SELECT choices FROM mail_settings WHERE user_id = $1',
  mailStamps: `
    SELECT kind, occasion, stamped_at AS "stampedAt",
           coalesce((SELECT title FROM courses WHERE id = subject_id), (SELECT name FROM churches WHERE id = subject_id))
             AS about
    FROM mail_stamps WHERE user_id = $1 ORDER BY stamped_at`,
  chosenBible: 'SELECT b.name FROM users u JOIN bibles b ON b.id = u.bible_id WHERE u.id = $1',
  devices: `
    SELECT created_at AS "signedInAt", expires_at AS "expiresAt" FROM sessions WHERE user_id = $1 ORDER BY created_at`,
  churches: `
    SELECT ch.name, ch.city, ch.created_by IS NOT DISTINCT FROM $1 AS "createdByMe", m.role, m.points,
           m.shares_contact AS "sharesContact", m.phone,
           m.joined_at AS "joinedAt", m.left_at AS "leftAt", m.removed, m.last_activity_at AS "lastActivityAt",
           m.returned_at AS "returnedAt",
           ARRAY(SELECT day::text FROM activity_days WHERE church_id = m.church_id AND user_id = $1 ORDER BY day)
             AS "activeDays"
    FROM memberships m JOIN churches ch ON ch.id = m.church_id WHERE m.user_id = $1 ORDER BY m.joined_at`,
  groups: `
    SELECT g.name, ch.name AS church, gm.leads, gm.joined_at AS "joinedAt"
    FROM group_members gm JOIN groups g ON g.id = gm.group_id JOIN churches ch ON ch.id = g.church_id
    WHERE gm.user_id = $1 ORDER BY gm.joined_at`,
  enrollments: `
    SELECT c.title AS course, e.percent, e.started_at AS "startedAt", e.last_activity_at AS "lastActivityAt",
           e.completed_at AS "completedAt", e.plan_starts_on AS "planStartsOn"
    FROM enrollments e JOIN courses c ON c.id = e.course_id WHERE e.user_id = $1 ORDER BY e.started_at`,
  lessonProgress: `
    SELECT c.title AS course, l.title AS lesson, p.position_sec AS "positionSec", p.scroll_ratio AS "scrollRatio",
           p.page, spans_json(p.played) AS "playedSeconds", p.completed_at AS "completedAt"
    FROM enrollments e JOIN courses c ON c.id = e.course_id
    JOIN lesson_progress p ON p.enrollment_id = e.id JOIN lessons l ON l.id = p.lesson_id
    WHERE e.user_id = $1 ORDER BY e.started_at, e.id, l.position`,
  answersAndNotes: `
    SELECT course_title AS course, lesson_title AS lesson, nullif(prompt, '') AS question, text,
           shared_at AS "sharedAt", updated_at AS "updatedAt"
    FROM answers WHERE user_id = $1 AND text <> '' ORDER BY created_at, position`,
  choices: `
    SELECT l.title AS lesson, w.step, w.ticks, w.first_choices AS "firstChoices"
    FROM worksheets w JOIN lessons l ON l.id = w.lesson_id WHERE w.user_id = $1 ORDER BY l.course_id, l.position`,
  testAttempts: `
    SELECT c.title AS course, a.lesson_title AS lesson, a.right_count AS "right", a.total, a.pass_mark AS "passMark",
           a.passed, a.questions, a.on_paper AS "onPaper", a.made_at AS "madeAt"
    FROM attempts a JOIN courses c ON c.id = a.course_id WHERE a.user_id = $1 ORDER BY a.id`,
  questionsAsked: `
    SELECT course_title AS course, lesson_title AS lesson, text, asked_at AS "askedAt", reply, closed_at AS "closedAt"
    FROM asks WHERE user_id = $1 ORDER BY sequence`,
  points: `
    SELECT points, awarded_at AS "awardedAt",
           coalesce((SELECT title FROM lessons WHERE id = source_id), (SELECT title FROM courses WHERE id = source_id))
             AS "for"
    FROM awards WHERE user_id = $1 ORDER BY awarded_at, points`,
  attendance: `
    SELECT coalesce(l.title, a.lesson_title) AS lesson, ch.name AS church, a.held_on AS "heldOn", a.marked_at AS "markedAt",
           (SELECT name FROM groups WHERE id = a.group_id) AS "group"
    FROM attended a LEFT JOIN lessons l ON l.id = a.lesson_id JOIN churches ch ON ch.id = a.church_id
    WHERE a.user_id = $1 ORDER BY a.marked_at`,
  coursesAssigned: `
    SELECT c.title AS course, a.since AS "assignedAt"
    FROM personal_assignments a JOIN courses c ON c.id = a.course_id WHERE a.user_id = $1 ORDER BY a.since`,
  voidCertificates: `
    SELECT v.serial, c.title AS course, v.holder_name AS "holderName", v.issued_on AS "issuedOn"
    FROM void_certificates v JOIN courses c ON c.id = v.course_id WHERE v.user_id = $1 ORDER BY v.sequence`,
  recordsTakenOver: `
    SELECT ch.name AS church, m.former_id AS "formerId", m.merged_at AS "mergedAt"
    FROM merged_people m JOIN churches ch ON ch.id = m.church_id WHERE m.user_id = $1 ORDER BY m.merged_at`,
  certificatesOfThoseRecords: `
    SELECT m.serial, m.course_title AS course, m.holder_name AS "holderName", m.issued_on AS "issuedOn"
    FROM merged_certificates m JOIN certificates c ON c.id = m.certificate_id WHERE c.user_id = $1 ORDER BY m.issued_on`,
  stepsReached: `
    SELECT s.title, ch.name AS church, r.marked_at AS "markedAt"
    FROM milestones_reached r JOIN milestones s ON s.id = r.milestone_id JOIN churches ch ON ch.id = s.church_id
    WHERE r.user_id = $1 ORDER BY r.marked_at`,
  certificates: `
    SELECT serial, course_title AS course, holder_name AS "holderName", church_name AS church, issued_at AS "issuedAt"
    FROM certificates WHERE user_id = $1 ORDER BY issued_at`,
  coursesWritten: `
    SELECT c.title, c.description, c.topic, c.visibility, c.created_at AS "createdAt",
           ARRAY(SELECT json_build_object('title', title, 'bodyHtml', body_html, 'mediaKey', media_key,
                                          'questions', questions, 'leaderNotes', leader_notes, 'handouts', handouts)
                 FROM lessons WHERE course_id = c.id ORDER BY position) AS lessons
    FROM courses c WHERE c.author_id = $1 AND c.church_id IS NULL ORDER BY c.created_at`,
  coursesWrittenForChurches: `
    SELECT c.title, ch.name AS church, c.created_at AS "createdAt"
    FROM courses c JOIN churches ch ON ch.id = c.church_id WHERE c.author_id = $1 ORDER BY c.created_at`,
  uploads: `
    SELECT key, media_type AS "mediaType", bytes, created_at AS "uploadedAt"
    FROM media WHERE owner_id = $1 ORDER BY created_at`,
  blockedAuthors: `
    SELECT course_title AS "authorOf", created_at AS "blockedAt" FROM blocks WHERE user_id = $1 ORDER BY created_at`,
  reportsMade: `
    SELECT subject, reason, note, created_at AS "madeAt" FROM content_reports WHERE reporter_id = $1 ORDER BY id`,
  followUpsMade: `
    SELECT ch.name AS church, f.created_at AS "madeAt"
    FROM follow_ups f JOIN churches ch ON ch.id = f.church_id WHERE f.leader_id = $1 ORDER BY f.created_at`,
};

export async function selectPersonalData(db: Database, userId: string) {
  const sections: Record<string, unknown[]> = {};
  for (const [name, sql] of Object.entries(SECTIONS)) sections[name] = await db.rows(sql, [userId]);
  return sections;
}
