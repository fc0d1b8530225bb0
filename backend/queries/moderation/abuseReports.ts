import type { AbuseReportFields } from '@pathlamp/domain/moderation';
import type { Database } from '../../platform/database';

/** A report is about either a course or the name of an account. */
export interface NewAbuseReport extends AbuseReportFields {
  courseId: string | null;
  namedUserId: string | null;
  subject: string;
}

export interface AbuseReport extends NewAbuseReport {
  id: number;
  createdAt: string;
}

const reportColumns = `
  id, course_id AS "courseId", named_user_id AS "namedUserId", subject, reason, note, created_at AS "createdAt"`;

export function selectCourseTitle(db: Database, courseId: string) {
  return db.maybe<{ title: string }>('SELECT title FROM courses WHERE id = $1', [courseId]);
}

export async function insertAbuseReport(db: Database, reporterId: string, report: NewAbuseReport, now: Date) {
  await db.run(
    `INSERT INTO content_reports (reporter_id, course_id, named_user_id, subject, reason, note, created_at, notify_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $7) ON CONFLICT DO NOTHING`,
    [reporterId, report.courseId, report.namedUserId, report.subject, report.reason, report.note, now],
  );
}

/** Takes one report that the operator has yet to hear of. It falls due again unless it is marked as told. */
export function claimUnsentAbuseReport(db: Database, now: Date) {
  return db.maybe<AbuseReport>(
    `UPDATE content_reports SET notify_at = $1::timestamptz + interval '30 minutes'
     WHERE id = (SELECT id FROM content_reports WHERE closed_at IS NULL AND notify_at <= $1
                 ORDER BY notify_at LIMIT 1 FOR UPDATE SKIP LOCKED)
     RETURNING ${reportColumns}`,
    [now],
  );
}

export async function markAbuseReportSent(db: Database, reportId: number) {
  await db.run('UPDATE content_reports SET notify_at = NULL WHERE id = $1', [reportId]);
}

export function selectOpenAbuseReports(db: Database) {
  return db.rows<AbuseReport>(
    `SELECT ${reportColumns} FROM content_reports WHERE closed_at IS NULL ORDER BY id`,
  );
}

const close = 'UPDATE content_reports SET closed_at = $2 WHERE closed_at IS NULL';

export function closeAbuseReport(db: Database, reportId: number, now: Date) {
  return db.maybe<AbuseReport>(`${close} AND id = $1 RETURNING ${reportColumns}`, [reportId, now]);
}

/** Closes every report about these courses or accounts. */
export async function closeAbuseReportsAbout(db: Database, ids: string[], now: Date) {
  await db.run(`${close} AND coalesce(course_id, named_user_id) = ANY ($1)`, [ids, now]);
}
