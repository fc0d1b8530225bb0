import type { Services } from '../context';
import {
  compactTallies,
  deleteExpiredRows,
  pruneKnownWords,
  pruneScoreTallies,
} from '../queries/jobs/cleanup';
import { sendDueInvitations } from '../services/invitations/invitationMail';
import { measureOldRecordings } from '../services/media/lengths';
import { sweepMedia } from '../services/media/mediaStorage';
import { mailAbuseReports } from '../services/moderation/abuseReports';
import { sendDueMail } from '../services/reminders/sending';

export interface Job {
  name: string;
  everyMinutes: number;
  /** A long job ends early once `stopping` fires. */
  run: (services: Services, stopping: AbortSignal) => Promise<void>;
}

/** All timed work. */
export const JOBS: Job[] = [
  // Until it has run, each change since is a row more for the dashboard, the chart and the boards to add up.
  { name: 'compact tallies', everyMinutes: 1 / 6, run: ({ db }) => compactTallies(db) },
  { name: 'prune score tallies', everyMinutes: 1, run: ({ db }) => pruneScoreTallies(db) },
  { name: 'delete expired rows', everyMinutes: 60, run: ({ db, clock }) => deleteExpiredRows(db, clock()) },
  { name: 'sweep media', everyMinutes: 60, run: sweepMedia },
  { name: 'measure old recordings', everyMinutes: 10, run: measureOldRecordings },
  { name: 'prune known words', everyMinutes: 24 * 60, run: ({ db }) => pruneKnownWords(db) },
  { name: 'mail abuse reports', everyMinutes: 5, run: mailAbuseReports },
  { name: 'send due mail', everyMinutes: 1, run: sendDueMail },
  // Last, so that a large church's invitations get only what other mail leaves of the hour.
  { name: 'mail invitations', everyMinutes: 1, run: sendDueInvitations },
];
