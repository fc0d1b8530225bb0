import type { Language } from '@pathlamp/locales/languages';
import type { Plan } from '../pace';
import type { MailSettings } from '../reminders';

/** Says that a person has been told something. One of the kind 'day' says that they have had that day's mail. */
export interface Stamp {
  kind: keyof MailSettings | 'day';
  subjectId: string;
  occasion: string;
}

/** An open course, or an assigned one whose turn has come. */
export interface ReaderCourse {
  id: string;
  title: string;
  churchName: string | null;
  churchZone: string | null;
  /** Since when there may be mail about it. Null if there may be none but the person's own reminder. */
  mailSince: string | null;
  /** Null until they start it. */
  lastActivityAt: string | null;
  assignedSinceMail: boolean;
  lessonsLeft: number;
  dueOn: string | null;
  plan: Plan | null;
}

export interface LedChurch {
  churchId: string;
  churchName: string;
  mailSince: string;
  /** Null for the whole church. */
  groupIds: string[] | null;
}

/** All that decides what one person with a verified address is mailed, and when. */
export interface Reader {
  id: string;
  email: string;
  locale: Language | null;
  zone: string;
  settings: MailSettings;
  reminderSetAt: string | null;
  stamps: (Stamp & { stampedAt: string })[];
  /** Last opened first, then the unstarted. */
  courses: ReaderCourse[];
  leads: LedChurch[];
}

export function isStamped({ stamps }: Reader, { kind, subjectId, occasion }: Stamp) {
  return stamps.some(
    (stamp) => stamp.kind === kind && stamp.subjectId === subjectId && stamp.occasion === occasion,
  );
}
