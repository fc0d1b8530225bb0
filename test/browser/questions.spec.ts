import { answerBox, openLesson, option } from '../support/answering';
import { button, expect, loseReplies, openAs, test, text } from '../support/browser';
import { saveLesson } from '../support/editor';
import { markComplete } from '../support/player';
import { REFLECTION } from '../support/questions';

async function enrolled(world, fields) {
  const church = await world.church();
  const [course, ruth] = await Promise.all([church.course({ lessons: [fields, {}] }), church.member()]);
  await ruth.enroll(course);
  return { church, ruth, lesson: course.lessons[0] };
}

test('two answers typed offline survive a restart, and arrive once', async ({ page, world }) => {
  const { ruth, lesson } = await enrolled(world, REFLECTION);
  await openLesson(page, ruth, lesson);
  await expect(markComplete(page)).toBeEnabled();
  await button(page, 'Go to the questions').click();
  await expect(text(page, /Sharing shows it to Grace Mensah/)).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await answerBox(page).pressSequentially('At a summer camp');
  await page.getByRole('switch').click();
  await button(page, 'Next question').click();
  await answerBox(page).pressSequentially('My sister');
  await page.reload();
  await expect(answerBox(page)).toHaveValue('My sister');
  await answerBox(page).press('End');
  await answerBox(page).pressSequentially(' Ada ');

  await page.unroute('**/api/**');
  await loseReplies(page, 'PUT', '/answers');
  await expect(text(page, 'Saved')).toBeVisible();
  await expect(answerBox(page)).toHaveValue('My sister Ada ');
  expect((await ruth.get('/me/answers')).items).toMatchObject([
    { text: 'At a summer camp', shared: true },
    { text: 'My sister Ada', shared: false },
  ]);
});

test('a pasted test is failed, then passed, and only then completes its lesson', async ({ page, world }) => {
  const { church, ruth, lesson } = await enrolled(world, {});
  await openAs(page, church.admin, `/editor/${lesson.courseId}/lesson/${lesson.id}`);
  await button(page, 'Questions and handouts').click();
  await button(page, 'Add questions').click();
  await button(page, 'Paste a list').click();
  await page.getByLabel('Your list').fill('1. Who wrote Acts?\na) Luke *\nb) Paul');
  await button(page, 'Add 1 question').click();
  await page.getByRole('switch', { name: /Make it a test/ }).click();
  await button(page, 'Done').click();
  await expect(text(page, 'Unlocked by reading to the end, and then passing the test.')).toBeVisible();
  await saveLesson(page);

  await openLesson(page, ruth, lesson);
  await button(page, 'Take the test').click();
  for (const name of ['Luke', 'Paul']) await option(page, name).click();
  await button(page, 'Continue').click();
  await loseReplies(page, 'POST', '/attempts');
  await button(page, 'Hand in').dblclick();
  await expect(text(page, 'You got 0 of 1 right, and need 1.')).toBeVisible();
  await expect(markComplete(page)).toBeHidden();

  await button(page, 'Try again').click();
  await option(page, 'Luke').click();
  await button(page, 'Continue').click();
  await button(page, 'Hand in').click();
  await markComplete(page).click();
  await expect.poll(ruth.points).toBe(10);
  expect((await ruth.get(`/lessons/${lesson.id}/work`)).test).toMatchObject({ passed: true, failures: 1 });
});
