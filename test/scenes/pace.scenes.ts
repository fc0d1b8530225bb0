import { dayIn, shiftDay } from '@pathlamp/domain/timeZones/days';
import { button, expect, openAs, text } from '../support/browser';
import { assign, startGroups } from '../support/groups';
import { verified } from '../support/reminders';
import { scene } from '../support/scenes';
import { backdate, study } from '../support/tracking';

const inDays = (days) => shiftDay(dayIn('Europe/London', new Date()), days);
const titled = (...titles) => titles.map((title) => ({ title }));

scene('a learner with three courses, one of them weekly', async ({ page, world, capture }) => {
  const { church, admin, foundations, baptism, ruth } = await startGroups(world);
  const lessons = titled(
    'Our Father',
    'Your kingdom come',
    'Daily bread',
    'Forgive us',
    'Deliver us',
    'For ever',
  );
  const prayer = await church.course({ title: 'The Lord’s Prayer', topic: 'theology', lessons });
  const lent = await church.course({ title: 'Lent Together', topic: 'family', lessons: 6 });
  await admin.put(`/courses/${prayer.id}/pace`, { every: 'week' });
  await admin.put(`/courses/${lent.id}/pace`, { every: 'week', startsOn: inDays(12) });
  await assign(church, baptism, { audience: 'everyone', dueOn: inDays(20) });
  await study(ruth, prayer, 2);
  await backdate(world, ruth, 23);
  await Promise.all([study(ruth, foundations, 1), study(ruth, baptism, 0)]);
  await openAs(page, ruth);
  await expect(text(page, 'This week: lesson 4')).toBeVisible();
  await capture('home-behind');
  await page.getByRole('group', { name: /Points/ }).scrollIntoViewIfNeeded();
  await capture('home-foot');
  await button(page, 'The Lord’s Prayer').click();
  await expect(button(page, 'Move my plan to today')).toBeVisible();
  await capture('course-behind');
  await button(page, 'Move my plan to today').click();
  await expect(button(page, /Daily bread.*This week/)).toBeVisible();
  await capture('course-planned');
  await page.goto('/');
  await expect(text(page, 'This week’s lesson')).toBeVisible();
  await capture('home-this-week');
});

scene('setting a pace, a time zone and reminders', async ({ page, world, capture }) => {
  const { admin, foundations, tuesday } = await startGroups(world);
  await verified(world, admin);
  await admin.put(`/courses/${foundations.id}/pace`, { every: 'week', startsOn: inDays(2) });
  await admin.put(`/courses/${foundations.id}/pace`, {
    every: 'week',
    startsOn: inDays(4),
    groupId: tuesday.id,
  });
  await openAs(page, admin, `/lead/courses/${foundations.id}`);
  await button(page, /Set a group’s start/).scrollIntoViewIfNeeded();
  await capture('pace');
  await button(page, /A lesson a week/).click();
  await capture('pace-sheet');
  await button(page, 'Close').click();
  await button(page, /Tuesday evening.*From/).click();
  await capture('pace-group-start');

  await page.goto('/lead');
  await expect(text(page, 'Ruth Adeyemi').first()).toBeVisible();
  await capture('lead-time-zone');
  await button(page, 'Choose another').click();
  await page.getByRole('searchbox').fill('new');
  await page.getByRole('radio', { name: /^New York/ }).click();
  await capture('time-zone-search');
  await button(page, 'Use New York time').click();
  await expect(text(page, 'Time zone saved')).toBeVisible();
  await page.goto('/lead/settings');
  await page.getByRole('switch', { name: /Email from this church/, checked: true }).scrollIntoViewIfNeeded();
  await capture('church-time-and-mail');

  await page.goto('/reminders');
  await page.getByRole('switch', { name: /Remind me by email/ }).click();
  for (const name of ['Tue', 'Thu', 'Sat', 'Sun']) await page.getByRole('checkbox', { name }).click();
  await capture('reminder-sheet');
  await button(page, 'Set reminder').click();
  await expect(button(page, 'Set reminder')).toBeHidden();
  await capture('reminders');
});
