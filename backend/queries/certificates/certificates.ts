import type { Certificate, CertificateCheck, IssuedCertificate } from '@pathlamp/domain/certificates';
import type { Database } from '../../platform/database';
import { nameOf } from '../churches/people';
import { shutOut } from '../permissions/access';

import { logoOf } from '../logos/logos';

/** The certificate `c`, of the enrollment `e`. */
const FACE = `c.holder_name AS "holderName", c.course_title AS "courseTitle", c.church_name AS "churchName",
  ${logoOf('(SELECT church_id FROM courses WHERE id = e.course_id)')} AS "churchLogo",
  c.issued_on AS "issuedOn", c.serial, c.corrected_on AS "correctedOn"`;

export function selectCertificates(db: Database, userId: string) {
  return db.rows<Certificate>(
    `SELECT c.id, c.enrollment_id AS "enrollmentId", c.user_id AS "userId", e.course_id AS "courseId",
            c.issued_at AS "issuedAt", ${FACE},
            (SELECT lesson_count FROM courses WHERE id = e.course_id) - e.completed_lessons AS "newLessons",
            (SELECT ${shutOut} FROM courses c WHERE c.id = e.course_id) AS "courseClosed"
     FROM certificates c JOIN enrollments e ON e.id = c.enrollment_id
     WHERE c.user_id = $1 ORDER BY c.issued_at DESC, c.id`,
    [userId],
  );
}

export function selectCertificateFace(db: Database, serial: string) {
  return db.maybe<CertificateCheck>(
    `SELECT ${FACE}, (SELECT city FROM churches WHERE id = course.church_id) AS "churchCity"
     FROM certificates c JOIN enrollments e ON e.id = c.enrollment_id JOIN courses course ON course.id = e.course_id
     WHERE c.serial = $1`,
    [serial],
  );
}

export function selectIssuedCertificate(
  db: Database,
  { churchId, serial }: { churchId: string; serial: string },
) {
  return db.maybe<IssuedCertificate>(
    `SELECT ${FACE}, ${nameOf('c.user_id')} AS "presentName"
     FROM certificates c JOIN enrollments e ON e.id = c.enrollment_id JOIN courses course ON course.id = e.course_id
     WHERE course.church_id = $1 AND c.serial = $2`,
    [churchId, serial],
  );
}

/** Says whether it did, which it doesn't a second time. */
export async function correctHolderName(db: Database, serial: string, holderName: string, today: string) {
  const sql =
    'UPDATE certificates SET holder_name = $2, corrected_on = $3 WHERE serial = $1 AND corrected_on IS NULL';
  return (await db.run(sql, [serial, holderName, today])) > 0;
}
