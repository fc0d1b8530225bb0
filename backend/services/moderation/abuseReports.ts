import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import type { moderationApi } from '@pathlamp/domain/moderation';
import { message } from '@pathlamp/locales/message';
import type { Services, UserCall } from '../../context';
import { operatorOf } from '../../operator';
import {
  type AbuseReport,
  claimUnsentAbuseReport,
  insertAbuseReport,
  markAbuseReportSent,
  type NewAbuseReport,
  selectCourseTitle,
} from '../../queries/moderation/abuseReports';
import { conflict, found } from '../../refusal';
import { readPlacings } from '../leaderboard/leaderboard';
import type { GrantOf } from '../permissions/permissions';

const REPORTS_PER_ACCOUNT = { name: 'content-report', tries: 20, minutes: 60 };

/** A report as the operator reads it, in a mail or a terminal, with the commands that settle it. */
export function describeAbuseReport(report: AbuseReport, publicUrl: string) {
  const { id, courseId, namedUserId, subject, reason, note, createdAt } = report;
  const remedy = courseId
    ? [`See it: ${publicUrl}/course/${courseId}`, `Take it down: npm run moderate -- take-down ${courseId}`]
    : [`Hide it from the global board: npm run moderate -- hide ${namedUserId}`];
  return {
    subject: `Report ${id}: the ${courseId ? 'course' : 'name'} “${subject}”`,
    paragraphs: [
      `Received: ${createdAt}`,
      `Reason: ${reason}`,
      // On one line, so that a note can't pass for one of the commands below.
      ...(note ? [`The reporter’s note: “${note.replaceAll('\n', ' ')}”`] : []),
      ...remedy,
      `Or leave it: npm run moderate -- dismiss ${id}`,
    ],
  };
}

/** Mails each report that the operator has yet to hear of. One that can't be sent is left for the next upkeep. */
export async function mailAbuseReports({ db, mailer, clock, settings, log }: Services) {
  for (let report; (report = await claimUnsentAbuseReport(db, clock()));) {
    try {
      await mailer.send({
        to: operatorOf(settings).email,
        ...describeAbuseReport(report, settings.PUBLIC_URL),
      });
    } catch (error) {
      return log.warn({ reportId: report.id, reason: String(error) }, 'A report could not be mailed');
    }
    await markAbuseReportSent(db, report.id);
  }
}

async function fileAbuseReport(call: UserCall, report: NewAbuseReport) {
  await call.limiter.spend([REPORTS_PER_ACCOUNT, call.userId]);
  await insertAbuseReport(call.db, call.userId, report, call.now);
  // The reporter doesn't wait for the mail server.
  mailAbuseReports(call).catch((error: Error) =>
    call.log.warn({ reason: error.message }, 'Reports were not mailed'),
  );
}

export async function reportCourse(call: UserCall, input: ParsedInputOf<typeof moderationApi.reportCourse>) {
  const { title } = found(await selectCourseTitle(call.db, input.courseId), 'course');
  await fileAbuseReport(call, { ...input, namedUserId: null, subject: title });
}

export async function reportName(
  call: UserCall,
  { name, rank, reason, note }: ParsedInputOf<typeof moderationApi.reportName>,
  church: GrantOf<'boardViewer'>,
) {
  // The board may have moved since the reporter saw it.
  const [nearest] = (await readPlacings(call, church))
    .filter((placing) => placing.name === name && placing.userId !== call.userId)
    .sort((a, b) => Math.abs(a.rank - rank) - Math.abs(b.rank - rank));
  if (!nearest) throw conflict('name_gone', message('moderation.errors.nameGone'));
  await fileAbuseReport(call, { courseId: null, namedUserId: nearest.userId, subject: name, reason, note });
}
