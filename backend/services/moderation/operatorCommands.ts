import { id } from '@pathlamp/domain/fields';
import * as z from 'zod';
import type { Call } from '../../context';
import { updateHiddenFromBoard } from '../../queries/leaderboard/leaderboard';
import {
  closeAbuseReport,
  closeAbuseReportsAbout,
  selectOpenAbuseReports,
} from '../../queries/moderation/abuseReports';
import { found } from '../../refusal';
import { describeAbuseReport } from './abuseReports';
import { planTakedown, takeDown } from './takedown';

type OperatorCall = Pick<Call, 'db' | 'mediaStore' | 'settings' | 'now'>;

const USAGE = `Usage: npm run moderate -- <command>

  reports                      List the open reports
  dismiss <report number>      Close a report and change nothing
  take-down <course id>        Show what taking a course down would remove
  take-down <course id> --yes  Remove the course, its copies and their files for good
  hide <user id>               Hide an account from the global leaderboard
  unhide <user id>             Show it there again`;

const commandLine = z.union([
  z.tuple([z.literal('reports')]),
  z.tuple([z.literal('dismiss'), z.coerce.number().pipe(z.int32())]),
  z.tuple([z.literal('take-down'), id, z.literal('--yes').optional()]),
  z.tuple([z.enum(['hide', 'unhide']), id]),
]);

export function readCommand(words: string[]) {
  const { data } = commandLine.safeParse(words);
  if (!data) throw new Error(USAGE);
  return data;
}

async function listReports({ db, settings }: OperatorCall) {
  const reports = await selectOpenAbuseReports(db);
  if (reports.length === 0) return ['No report is open.'];
  return reports
    .map((report) => describeAbuseReport(report, settings.PUBLIC_URL))
    .flatMap(({ subject, paragraphs }) => [subject, ...paragraphs.map((line) => `  ${line}`), '']);
}

async function dismissReport({ db, now }: OperatorCall, reportId: number) {
  found(await closeAbuseReport(db, reportId, now), 'openReport');
  return [`Report ${reportId} is closed.`];
}

async function takeCourseDown(call: OperatorCall, courseId: string, confirmed: boolean) {
  const plan = await (confirmed ? takeDown(call, courseId) : planTakedown(call.db, courseId));
  return [
    confirmed ? 'Removed:' : 'Nothing has changed. Add --yes to remove these for good:',
    ...plan.courses.map(
      ({ title, churchName, learnerCount, copiedFrom }) =>
        `  ${copiedFrom ? 'Copy' : 'course'}: “${title}” of ${churchName ?? 'an independent author'} (learners: ${learnerCount})`,
    ),
    ...plan.doomedKeys.map((key) => `  File: ${key}`),
    ...plan.sharedFiles.map(
      ({ key, otherCourseIds }) => `${key} stays, since other courses use it: ${otherCourseIds.join(', ')}`,
    ),
  ];
}

async function setHidden({ db, now }: OperatorCall, userId: string, hidden: boolean) {
  const { name } = found(await updateHiddenFromBoard(db, userId, hidden), 'account');
  if (hidden) await closeAbuseReportsAbout(db, [userId], now);
  return [`“${name ?? userId}” is ${hidden ? 'hidden from' : 'back on'} the global leaderboard.`];
}

/** Gives the lines to print. */
export function runCommand(call: OperatorCall, command: ReturnType<typeof readCommand>) {
  switch (command[0]) {
    case 'reports':
      return listReports(call);
    case 'dismiss':
      return dismissReport(call, command[1]);
    case 'take-down':
      return takeCourseDown(call, command[1], command[2] === '--yes');
    case 'hide':
    case 'unhide':
      return setHidden(call, command[1], command[0] === 'hide');
  }
}
