import { accountApi } from '@pathlamp/domain/accounts';
import { type User, usersApi } from '@pathlamp/domain/accounts/user';
import { NO_SCRIPTURE } from '@pathlamp/domain/bibles/passage';
import { certificatesApi } from '@pathlamp/domain/certificates';
import { coursesApi } from '@pathlamp/domain/courses';
import type { Page } from '@pathlamp/domain/endpoint';
import { homeApi } from '@pathlamp/domain/home';
import type { LessonWithPassages } from '@pathlamp/domain/lessons';
import { marketplaceApi } from '@pathlamp/domain/marketplace';
import type { CachedRead } from '../client/readCache';
import type { UnsentProgress } from '../progress/progressWrites';
import type { QueuedWrite } from '../sync/writes';
import type { KeyValueStore } from './keyValueStore';

// How what earlier releases stored on a device becomes what this one reads.

type ProgressOf100 = UnsentProgress & Pick<QueuedWrite, 'key' | 'order' | 'refusal'>;

/** 1.0.0 queued only progress. A tab of it may still be open, so every reading takes over what it has added. */
export function withOldQueue(writes: KeyValueStore<QueuedWrite>, old: KeyValueStore<ProgressOf100>) {
  async function readAll() {
    const left = (await old.readAll()).map(
      ([name, { key, order, refusal, ...payload }]): [string, QueuedWrite] => [
        name,
        { key, order, refusal, kind: 'progress', subject: payload.write.lessonId, payload },
      ],
    );
    return [...new Map([...left, ...(await writes.readAll())])];
  }
  return {
    ...writes,
    readAll,
    remove: (names: string[]) => old.remove(names).then(() => writes.remove(names)),
  };
}

/** 1.0.0 never asked about the global board, so only a No was an answer. */
function upgradeUser(user: Partial<User>) {
  if (user.answeredAboutName !== undefined) return user;
  return { ...user, showsNameGlobally: false, answeredAboutName: !user.showsNameGlobally };
}

const upgradeOutline = (outline: object) => ({
  stamp: 0,
  extraFiles: [],
  questionCount: 0,
  passMark: null,
  mustPlay: false,
  ...outline,
});

export const upgradeLesson = (stored: object) =>
  ({
    handouts: [],
    questions: [],
    ...NO_SCRIPTURE,
    ...upgradeOutline(stored),
  }) as Partial<LessonWithPassages> as LessonWithPassages;

const withDefaults = (defaults: object, items: object[]) => items.map((item) => ({ ...defaults, ...item }));

const UNPACED = { pace: null, plan: null };

/** By endpoint, fills in the fields that a reply lacked when an earlier release cached it. */
const readUpgrades = (): Record<string, (cached: never) => unknown> => ({
  [usersApi.me.path]: (me: { user: Partial<User>; memberships: object[] }) => ({
    mayCreateChurch: true,
    ...me,
    user: { timeZone: null, locale: null, ...upgradeUser(me.user) },
    memberships: withDefaults({ timeZone: null, churchLogo: null }, me.memberships),
  }),
  [coursesApi.get.path]: (course: { lessons: object[] }) => ({
    ...UNPACED,
    language: 'en',
    isReadingPlan: false,
    ...course,
    lessons: withDefaults({ plannedOn: null }, course.lessons).map(upgradeOutline),
  }),
  [homeApi.get.path]: (home: { continueLearning: object[]; assigned: object[] }) => ({
    ...home,
    continueLearning: withDefaults({ plan: null }, home.continueLearning),
    assigned: withDefaults(UNPACED, home.assigned),
  }),
  [marketplaceApi.search.path]: (page: Page<object>) => ({
    ...page,
    items: withDefaults({ language: 'en' }, page.items),
  }),
  [certificatesApi.list.path]: (page: Page<object>) => ({
    ...page,
    items: withDefaults({ correctedOn: null, courseClosed: false, churchLogo: null }, page.items),
  }),
  [accountApi.details.path]: (details: object) => ({ codeSentTo: null, ...details }),
});

export function upgradeCachedRead(stored: CachedRead): CachedRead {
  return {
    ...stored,
    data: readUpgrades()[stored.queryKey[0] as string]?.(stored.data as never) ?? stored.data,
  };
}
