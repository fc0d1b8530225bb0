import { id } from '@pathlamp/domain/fields';
import * as z from 'zod';
import type { Call } from '../../context';
import { updateHiddenFromBoard } from '../../queries/leaderboard/leaderboard';
import { deleteLogo, type LogoOwner, selectLogoOwner, selectLogoOwners } from '../../queries/logos/logos';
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

  reports                        List the open reports
  dismiss <report number>        Close a report and change nothing
  take-down <course id>          Show what taking a course down would remove
  take-down <course id> --yes    Remove the course, its copies and their files for good
  hide <user id>                 Hide an account from the global leaderboard
  unhide <user id>               Show it there again
  logos [part of a name]         List the churches that have a logo
  remove-logo <church id>        Show whose logo would be removed
  remove-logo <church id> --yes  Remove it for good`;

const commandLine = z.union([
  z.tuple([z.literal('reports')]),
  z.tuple([z.literal('dismiss'), z.coerce.number().pipe(z.int32())]),
  z.tuple([z.enum(['take-down', 'remove-logo']), id, z.literal('--yes').optional()]),
  z.tuple([z.enum(['hide', 'unhide']), id]),
  z.tuple([z.literal('logos')], z.string()),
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

const describeChurch = ({ name, city }: LogoOwner) => `“${name}”${city ? `, ${city}` : ''}`;

async function listLogos({ db }: OperatorCall, partOfName: string) {
  const churches = await selectLogoOwners(db, partOfName);
  if (churches.length === 0) return ['No church with a logo was found.'];
  return churches.map((church) => `${church.id}  ${describeChurch(church)}`);
}

async function takeLogoDown({ db }: OperatorCall, churchId: string, confirmed: boolean) {
  const church = await selectLogoOwner(db, churchId);
  if (!church) throw new Error('No church with that id has a logo.');
  if (!confirmed) return [`Nothing has changed. Add --yes to remove the logo of ${describeChurch(church)}.`];
  await deleteLogo(db, churchId);
  return [`Removed the logo of ${describeChurch(church)}.`];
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
    case 'logos':
      return listLogos(call, command.slice(1).join(' '));
    case 'remove-logo':
      return takeLogoDown(call, command[1], command[2] === '--yes');
  }
}
