import { withBibles } from '../support/bibles';
import { button, expect, loseReplies, openAs, test, text } from '../support/browser';
import { lessonText as editorText, saveLesson } from '../support/editor';
import {
  expectFilesOnDevice,
  lessonFrame,
  lessonText,
  markComplete,
  scrollTextTo,
  tapWords,
} from '../support/player';

withBibles(test);

const scrollTop = (page) => lessonFrame(page).evaluate((frame) => frame.contentWindow.scrollY);

test('a passage opens offline, leaves the reader in place, and follows their choice of Bible', async ({
  page,
  context,
  world,
}) => {
  const church = await world.church();
  const bodyHtml = `${'<p>Grace comes first.</p>'.repeat(40)}<p>See John 3:16. I am 3.</p>`;
  const [course, ruth] = await Promise.all([church.course({ lessons: [{ bodyHtml }] }), church.member()]);
  await ruth.enroll(course);
  await openAs(page, ruth);
  await expectFilesOnDevice(page, ruth, 1);
  await button(page, /^Resume/).click();
  const sheet = page.getByRole('dialog');
  await expect(async () => {
    await lessonFrame(page).evaluate((frame) => frame.contentWindow.scrollTo(0, 9999));
    await expect(markComplete(page)).toBeEnabled({ timeout: 1000 });
  }).toPass();
  const place = await scrollTop(page);

  await context.setOffline(true);
  await tapWords(page, 'John 3:16');
  await expect(sheet).toContainText(/For God so loved the world.*World English Bible · Public domain/);
  await button(sheet, 'Whole chapter').click();
  await expect(sheet).toContainText('Connect to read it');
  await button(sheet, 'Close').click();
  expect(await scrollTop(page)).toBe(place);

  await context.setOffline(false);
  await tapWords(page, 'John 3:16');
  await button(sheet, 'Whole chapter').click();
  await expect(sheet).toContainText('Nicodemus');
  await button(sheet, 'Close').click();

  await button(page, 'Text size and page').click();
  await page.getByRole('radio', { name: 'Reina-Valera 1909' }).click();
  await button(sheet, 'Close').click();
  await tapWords(page, 'John 3:16');
  await expect(sheet).toContainText('de tal manera amó Dios');
});

test('a leader makes Mark in 30 days once, quotes a passage, and a member resumes and completes a day', async ({
  page,
  world,
}) => {
  const { id, admin, member } = await world.church();
  await openAs(page, admin, `/editor?churchId=${id}`);
  await loseReplies(page, 'POST', '/reading-plans');
  await button(page, 'New course').click();
  await button(page, /^Make a reading plan/).click();
  await page.getByRole('checkbox', { name: 'Mark' }).click();
  await expect(text(page, '30 days · about 3 min a day')).toBeVisible();
  await button(page, 'Create the plan').click();
  await expect(page.getByRole('alert').filter({ visible: true })).toBeVisible();
  await button(page, 'Create the plan').click();
  await expect(button(page, 'Add lesson')).toBeVisible();

  const { items } = await admin.get(`/editor/courses?churchId=${id}`);
  expect(items).toMatchObject([{ title: 'Mark in 30 days', lessonCount: 30 }]);
  const plan = await admin.get(`/courses/${items[0].id}`);
  await page.goto(`/editor/${plan.id}/lesson/${plan.lessons[0].id}`);
  await editorText(page).click();
  await button(page, 'Insert a passage').click();
  await page.getByLabel('Reference').fill('Psalm 200');
  await page.keyboard.press('Enter');
  await expect(text(page, /isn’t a passage of the Bible/)).toBeVisible();
  await page.getByLabel('Reference').fill('ps 23:1');
  await page.keyboard.press('Enter');
  await expect(editorText(page).locator('blockquote')).toContainText(
    /my shepherd.*Psalm 23:1 · World English/,
  );
  await saveLesson(page);

  await admin.patch(`/courses/${plan.id}`, { visibility: 'church' });
  const ruth = await member();
  await ruth.enroll(plan);
  await openAs(page, ruth);
  await button(page, /^Resume/).click();
  await expect(lessonText(page).getByText('The beginning of the Good News')).toBeVisible();
  await expect(markComplete(page)).toBeDisabled();
  await scrollTextTo(page, 0.5);
  const place = await scrollTop(page);
  await button(page, 'Close lesson').click();
  await button(page, /^Resume/).click();
  await expect.poll(() => scrollTop(page)).toBeCloseTo(place, -1);
  await scrollTextTo(page, 1);
  await markComplete(page).click();
  await expect.poll(ruth.points).toBe(10);
});
