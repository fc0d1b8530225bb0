import type { Certificate, CertificateCheck } from '@pathlamp/domain/certificates';
import type { Database } from '../../platform/database';

const FACE = `c.holder_name AS "holderName", c.course_title AS "courseTitle", c.church_name AS "churchName",
              c.issued_on AS "issuedOn", c.serial`;

export function selectCertificates(db: Database, userId: string) {
  return db.rows<Certificate>(
    `SELECT c.id, c.enrollment_id AS "enrollmentId", c.user_id AS "userId", e.course_id AS "courseId",
            c.issued_at AS "issuedAt", ${FACE},
            (SELECT lesson_count FROM courses WHERE id = e.course_id) - e.completed_lessons AS "newLessons"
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
