import { message } from '@pathlamp/locales/message';
import { endpoint, type Page, replies } from './endpoint';
import { id, listOf, rawText } from './fields';
import * as z from './zod';

export const MAX_ROSTER_PEOPLE = 20_000;
export const MAX_ROSTER_MB = 10;
const MAX_MENDS = 1000;
export const MAX_COLUMNS = 200;

export const COLUMN_ROLES = ['name', 'firstName', 'lastName', 'email', 'phone', 'groups', 'ignored'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

type Outcome = 'add' | 'update' | 'same' | 'problem';

const cell = rawText(250, message('roster.errors.longCell'));
const rowNumber = z.int32().min(1);
const tooMany = message('roster.errors.tooManyMends', { max: MAX_MENDS });

const mend = z.object({ row: rowNumber, name: cell, email: cell, phone: cell, groups: cell });
export type Mend = z.output<typeof mend>;

/** What a leader has decided about a file. It travels as JSON, in the form's field `choices`. */
export const rosterChoices = z.object({
  /** In place of the guess. */
  columns: listOf(z.enum(COLUMN_ROLES), MAX_COLUMNS).optional(),
  /** Each stands in for its row of the file. */
  mends: listOf(mend, MAX_MENDS, { tooMany }).optional(),
  leftOutRows: listOf(rowNumber, MAX_MENDS, { tooMany }).optional(),
  leaveOutDuplicates: z.boolean().optional(),
  /** The `digest` of the dry run that they agreed to. An import that would do anything else is refused. */
  seen: z
    .string()
    .regex(/^[\w-]{43}$/)
    .optional(),
});
export type RosterChoices = z.output<typeof rosterChoices>;

/** The code of a refusal for an import that would no longer do what its dry run showed. */
export const ROSTER_CHANGED = 'roster_changed';

export interface RosterPerson {
  /** As a spreadsheet numbers them. */
  rows: number[];
  name: string;
  email: string | null;
  phone: string | null;
  groups: string[];
  outcome: Outcome;
  /** Why, for all but someone who is simply new. */
  reason: string | null;
  possibleDuplicate?: true;
  leftOut?: true;
}

export interface RosterColumn {
  /** Its heading or, in a file that has none, its first value. */
  label: string;
  role: ColumnRole;
}

export interface Roster {
  /** Null for a dry run, and for an import that changed nothing. */
  importId: string | null;
  digest: string;
  columns: RosterColumn[];
  totals: Record<Outcome, number>;
  newGroups: string[];
  warnings: string[];
  people: RosterPerson[];
}

export interface RosterImport {
  id: string;
  added: number;
  updated: number;
  importedAt: string;
  undoneAt: string | null;
  /** Once it is undone: those who stayed, because they had done something since. */
  kept: number | null;
}

export const rosterApi = {
  import: endpoint({
    method: 'POST',
    path: '/churches/:churchId/roster',
    access: 'churchLeader',
    input: z.object({ churchId: id, dryRun: z.stringbool().or(z.boolean()).optional() }),
    reply: replies<Roster>(),
    takesFile: true,
    repeatable: true,
  }),
  /** The latest ten. */
  imports: endpoint({
    method: 'GET',
    path: '/churches/:churchId/imports',
    access: 'churchLeader',
    input: z.object({ churchId: id }),
    reply: replies<Page<RosterImport>>(),
  }),
  undo: endpoint({
    method: 'POST',
    path: '/churches/:churchId/imports/:importId/undo',
    access: 'churchLeader',
    input: z.object({ churchId: id, importId: id }),
    reply: replies<RosterImport>(),
    repeatable: true,
    slow: true,
  }),
};
