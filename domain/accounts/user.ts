import { type Language, LANGUAGES } from '@pathlamp/locales/languages';
import type { Membership } from '../churches';
import { endpoint, replies } from '../endpoint';
import type { Enrollment } from '../enrollments';
import { line, noInput } from '../fields';
import { pointsBetween } from '../progress/completion';
import { timeZone } from '../timeZones';
import * as z from '../zod';

export const displayName = line('yourName', { min: 1, max: 40 });

export interface User {
  id: string;
  email: string | null;
  emailVerified: boolean;
  /** Null until Onboarding. */
  displayName: string | null;
  showsNameGlobally: boolean;
  /** Until they have answered, the global board names them only to people who share a church with them. */
  answeredAboutName: boolean;
  /** Null until one of their devices has named it. */
  timeZone: string | null;
  /** The language of their screens and mail. Null until one of their devices has named it. */
  locale: Language | null;
  totalPoints: number;
  createdAt: string;
}

export interface Me {
  user: User;
  memberships: Membership[];
  mayCreateChurch: boolean;
}

/** The account once its church has been paid for moving from one state of an enrollment to a later one. */
export function withChurchPoints(
  me: Me,
  before: Enrollment | null | undefined,
  after: Enrollment | null,
): Me {
  if (!before || !after) return me;
  const memberships = me.memberships.map((church) =>
    church.churchId === after.churchId
      ? { ...church, points: church.points + Math.max(0, pointsBetween(before, after)) }
      : church,
  );
  return { ...me, memberships };
}

export const usersApi = {
  me: endpoint({ method: 'GET', path: '/me', access: 'signedIn', input: noInput, reply: replies<Me>() }),
  update: endpoint({
    method: 'PATCH',
    path: '/me',
    access: 'signedIn',
    input: z.object({
      displayName: displayName.optional(),
      showsNameGlobally: z.boolean().optional(),
      timeZone: timeZone.optional(),
      locale: z.enum(LANGUAGES).optional(),
    }),
    reply: replies<User>(),
    repeatable: true,
  }),
};
