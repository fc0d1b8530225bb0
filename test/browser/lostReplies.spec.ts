import { button, expect, loseReplies, openAs, test, text } from '../support/browser';
import { rewrite, saveLesson, titleField } from '../support/editor';

test('a course and a lesson whose replies are lost are each saved once, through more typing and a restart', async ({
  page,
  world,
}) => {
  const author = await world.person();
  async function failToSave(label, method, path) {
    await loseReplies(page, method, path);
    await button(page, label).click();
    await expect(text(page, /can’t be reached/)).toBeVisible();
  }

  await openAs(page, author, '/editor/new');
  await titleField(page).fill('Prayer');
  await failToSave('Create', 'POST', '/courses');
  await titleField(page).fill('Prayer at home');
  await button(page, 'Create').click();

  await button(page, 'Add lesson').click();
  await titleField(page).fill('Why we pray');
  await failToSave('Save', 'POST', '/courses/*/lessons');
  await page.reload();
  await rewrite(page, 'We are known.');
  await saveLesson(page);

  await button(page, /^Why we pray/).click();
  await titleField(page).fill('A slip');
  await failToSave('Save', 'PATCH', '/lessons/*');
  await rewrite(page, 'We are known and loved.');
  await titleField(page).fill('Why we pray');
  await saveLesson(page);

  const { items } = await author.get('/editor/courses');
  expect(items).toMatchObject([{ title: 'Prayer at home', lessonCount: 1 }]);
  const { lessons } = await author.get(`/courses/${items[0].id}`);
  expect(await author.get(`/lessons/${lessons[0].id}`)).toMatchObject({
    title: 'Why we pray',
    bodyHtml: '<p>We are known and loved.</p>',
  });
});
