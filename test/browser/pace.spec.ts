import { dayIn, shiftDay } from '@pathlamp/domain/timeZones/days';
import { button, expect, openAs, tab, test, text } from '../support/browser';
import { backdate, study } from '../support/tracking';

const today = () => dayIn('Europe/London', new Date());

test('an admin confirms the time zone and sets a pace, and a learner who falls behind moves it to today', async ({
  page,
  world,
}) => {
  const church = await world.church();
  const [course, ruth] = [await church.course({ lessons: 6 }), await church.member()];
  await openAs(page, church.admin, '/lead');
  await button(page, 'Use London time').click();
  await expect(button(page, 'Use London time')).toBeHidden();
  expect((await church.admin.get(`/churches/${church.id}`)).timeZone).toBe('Europe/London');
  await page.goto(`/lead/courses/${course.id}`);
  await button(page, /No set pace/).click();
  await page.getByRole('radio', { name: 'A lesson a week' }).click();
  await button(page, 'Save pace').click();
  await expect(button(page, /A lesson a week.*From each person’s start/)).toBeVisible();

  await openAs(page, ruth, `/course/${course.id}/lesson/${course.lessons[0].id}?start=1`);
  await button(page, 'Mark complete').click();
  await expect.poll(ruth.points).toBe(10);
  expect((await ruth.get('/me')).user.timeZone).toBe('Europe/London');

  await backdate(world, ruth, 24);
  await page.goto('/');
  await expect(text(page, 'This week: lesson 4')).toBeVisible();
  await button(page, 'Foundations of Faith').click();
  await expect(text(page, /6 lessons · 6 weeks/)).toBeVisible();
  await button(page, 'Move my plan to today').click();
  await expect(button(page, /Lesson 2.*This week/)).toBeVisible();
  expect((await ruth.get(`/courses/${course.id}`)).lessons[1].plannedOn).toBe(today());
  await button(page, 'Back').click();
  await expect(text(page, 'This week’s lesson')).toBeVisible();

  await button(page, 'No thanks').click();
  await tab(page, 'Profile').click();
  await button(page, /^Reminders/).click();
  await page.getByRole('switch', { name: 'I’ve been away for a week' }).click();
  await page.getByRole('switch', { name: /Remind me by email/ }).click();
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await page.getByLabel('Time', { exact: true }).fill('07:30');
  await button(page, 'Set reminder').click();
  await expect
    .poll(() => ruth.get('/me/mail'))
    .toMatchObject({ away: false, due: true, reminder: { days: [1, 2, 3, 4, 5, 6], time: '07:30' } });
  await page.goto('/');
  await expect(button(page, 'Resume')).toBeVisible();
  await expect(button(page, 'No thanks')).toBeHidden();
});

test('offline, Home turns over at midnight, and still offers the first incomplete lesson', async ({
  page,
  world,
  context,
}) => {
  const church = await world.church();
  const ruth = await church.member();
  const [daily, other] = [
    await church.course({ title: 'Mark in 3 days', lessons: 3 }),
    await church.course(),
  ];
  await church.admin.put(`/courses/${daily.id}/pace`, { every: 'day', startsOn: shiftDay(today(), -1) });
  await ruth.enroll(daily);
  await ruth.complete(daily.lessons[1]);
  await study(ruth, other, 1);
  await page.clock.install();
  const kept = page.waitForResponse(`**/api/lessons/${daily.lessons[2].id}*`);
  await openAs(page, ruth);
  const leading = page.getByRole('progressbar', { name: /^Progress in/ }).first();
  await expect(leading).toHaveAccessibleName('Progress in Foundations of Faith');

  await kept;
  await context.setOffline(true);
  await page.clock.fastForward(await page.evaluate(() => new Date().setHours(24, 0, 1) - Date.now()));
  await expect(leading).toHaveAccessibleName('Progress in Mark in 3 days');
  await expect(text(page, 'Today: lesson 3')).toBeVisible();
  await expect(text(page, 'Lesson 1 of 3 · Lesson 1')).toBeVisible();
});
