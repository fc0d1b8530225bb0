import { button, openAs } from './browser';

export const answerBox = (page) => page.getByRole('textbox', { name: 'Your answer' });

export const option = (page, name) => page.locator('[role=radio], [role=checkbox]').filter({ hasText: name });

export const openLesson = (page, learner, { id, courseId }) =>
  openAs(page, learner, `/course/${courseId}/lesson/${id}`);

export async function fromMenu(page, entry) {
  await button(page, 'Lesson menu').click();
  await button(page, entry).click();
}

/** Goes from the first question of `TEST` to its summary, getting the second one right or wrong. */
export async function sitTest(page, adults) {
  await button(page, 'Next question').click();
  await option(page, adults).click();
  await button(page, 'Next question').click();
  for (const name of ['The safeguarding lead', 'The police']) await option(page, name).click();
  await button(page, 'Continue').click();
}
