import type { Language } from '@pathlamp/locales/languages';
import type { Translate } from '@pathlamp/locales/message';
import type { Logger } from 'pino';
import type { Database } from './platform/database';
import type { Limiter } from './platform/limiter';
import type { Mailer } from './platform/mailer';
import type { MediaStore } from './platform/mediaStore';
import type { Workers } from './platform/workers';
import type { ChurchAccess } from './queries/permissions/access';
import type { Settings } from './settings';
import type { Tasks } from './worker';

/** All that the server reaches outside itself. */
export interface Services {
  db: Database;
  /** The same database on a few connections of their own, so that exports can't crowd out other requests. */
  exportDb: Database;
  /**
   * The same again, on connections that plan a statement once, and not afresh for its first five runs. The member list
   * has one for each filter and order, which takes longer to plan than to run. Such a plan is made for the
   * average church, so a statement here must leave no choice that would be slow for a large one.
   */
  listDb: Database;
  mailer: Mailer;
  mediaStore: MediaStore;
  limiter: Limiter;
  workers: Workers<Tasks>;
  clock: () => Date;
  log: Logger;
  settings: Settings;
}

export interface Session {
  userId: string;
  tokenDigest: Buffer;
  signedInAt: string;
  /** For a read about a church, these come with the session, which saves it a trip to the database. */
  churches?: ChurchAccess[];
}

/** One request: its services, its time, its language and the address that it came from. */
export interface Call extends Services {
  now: Date;
  address: string;
  language: Language;
  /** The same, unless the request asked for none that is on offer. */
  namedLanguage?: Language;
  t: Translate;
}

export type UserCall = Call & Session;
