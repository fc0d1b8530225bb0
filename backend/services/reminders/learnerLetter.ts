import { currentPosition } from '@pathlamp/domain/pace/plan';
import type { News } from '@pathlamp/domain/reminders/news';
import type { Services } from '../../context';
import type { Letter } from '../../platform/mailLayout';
import { type LessonToOpen, selectLessonsToOpen } from '../../queries/reminders/readers';
import type { Pen } from './pen';

const WEIGHTIEST_FIRST: News['kind'][] = ['lesson', 'due', 'reminder', 'assigned', 'away'];
const MOST_COURSES = 6;

/** Each course is named once, for the weightiest thing that there is to say about it. */
function oneForEachCourse(news: News[]) {
  return WEIGHTIEST_FIRST.flatMap((kind) => news.filter((item) => item.kind === kind)).filter(
    (item, index, all) => all.findIndex(({ course }) => course === item.course) === index,
  );
}

function describe({ t, formatDay }: Pen, { kind, course }: News, lesson: LessonToOpen, today: string) {
  const { dueOn, plan, lastActivityAt } = course;
  const facts = {
    course: course.title,
    church: course.churchName ?? '',
    lesson: lesson.title,
    day: dueOn ? formatDay(dueOn) : '',
    count: course.lessonsLeft,
  };
  const sentences = [
    t(`reminderLetters.${kind}.body`, facts),
    plan && plan.startsOn > today && t('reminderLetters.startsOn', { day: formatDay(plan.startsOn) }),
    kind !== 'due' && dueOn && dueOn >= today && t('reminderLetters.dueOn', facts),
  ];
  return {
    subject: t(`reminderLetters.${kind}.subject`, facts),
    body: sentences.filter(Boolean).join(' '),
    brief: t(`reminderLetters.${kind}.brief`, facts),
    course: course.title,
    feature: {
      label: t('home.lessonOf', { position: lesson.position, total: lesson.total }),
      title: lesson.title,
    },
    path: `/course/${course.id}/lesson/${lesson.id}${lastActivityAt ? '' : '?start=1'}`,
  };
}

/** A day's one mail: the weightiest news with its lesson, and the rest in a list. Nothing, if its lessons have gone. */
export async function learnerLetter(
  { db, settings: { PUBLIC_URL } }: Services,
  pen: Pen,
  { userId, news, today }: { userId: string; news: News[]; today: string },
): Promise<Letter | undefined> {
  const { t } = pen;
  const items = oneForEachCourse(news);
  const named = items.slice(0, MOST_COURSES);
  const wanted = named.map(({ kind, course }) => ({
    courseId: course.id,
    position: kind === 'lesson' ? currentPosition(course.plan, today) : undefined,
  }));
  const lessons = await selectLessonsToOpen(db, userId, wanted);
  const [first, ...others] = named.flatMap((item) =>
    lessons
      .filter(({ courseId }) => courseId === item.course.id)
      .map((lesson) => describe(pen, item, lesson, today)),
  );
  if (!first) return undefined;

  const count = items.length - named.length;
  const links = [
    ...others.map(({ course, brief, path }) => ({ label: course, detail: brief, url: PUBLIC_URL + path })),
    ...(count > 0 ? [{ label: t('reminderLetters.more', { count }), url: `${PUBLIC_URL}/` }] : []),
  ];
  return {
    subject: first.subject,
    paragraphs: [first.body],
    feature: first.feature,
    link: { label: t('reminderLetters.open'), url: PUBLIC_URL + first.path },
    lists: links.length > 0 ? [{ title: t('reminderLetters.also'), items: links }] : [],
  };
}
