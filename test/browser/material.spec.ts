import { button, expect, loseReplies, openAs, test, text } from '../support/browser';
import { chooseFile } from '../support/editor';
import { receiveFile } from '../support/exports';
import { koreanPdf } from '../support/madeMedia';
import { richLesson, studyGuide } from '../support/material';
import { lessonText, markComplete } from '../support/player';

const shepherd = (where) => where.getByRole('img', { name: 'A shepherd with his sheep' });

test('a Word guide becomes a published course in ten actions, even when a reply is lost', async ({
  page,
  world,
}) => {
  const church = await world.church();
  await openAs(page, church.admin, `/editor?churchId=${church.id}`);
  await button(page, 'Import a document').click();
  await chooseFile(page, button(page, 'Choose a document'), await studyGuide());
  await expect(page.getByRole('listitem')).toHaveCount(4);
  await page.getByRole('radio', { name: 'Heading 2' }).click();
  await loseReplies(page, 'POST', '/courses/import?*');
  await button(page, 'Create a draft of 5 lessons').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'Create a draft of 5 lessons').click();
  await button(page, 'Continue to publishing').click();
  await page.getByRole('radio', { name: /^Church/ }).click();
  await button(page, 'Publish').click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /^Optional/ })
    .click();
  await button(page, 'Show to the church').click();
  await expect(text(page, 'Course published')).toBeVisible();

  const { items } = await church.admin.get(`/editor/courses?churchId=${church.id}`);
  expect(items).toMatchObject([{ title: 'Learning to Pray', visibility: 'church', lessonCount: 5 }]);
  expect(await church.admin.get(`/courses/${items[0].id}/assignment`)).toMatchObject({
    audience: 'optional',
  });
});

test.describe('with the app kept by the browser', () => {
  test.use({ serviceWorkers: 'allow' });

  test('pictures, tables and handouts come with a download, and the text resumes at its paragraph', async ({
    page,
    context,
    world,
  }) => {
    const church = await world.church();
    const [course, ruth] = [
      await church.course({ lessons: [await richLesson(church.admin)] }),
      await church.member(),
    ];
    await ruth.enroll(course);
    await openAs(page, ruth, `/course/${course.id}`);
    await button(page, /^Download/).click();
    await button(page, 'Download').click();
    await expect(text(page, /^Downloaded ·/)).toBeVisible();
    await context.setOffline(true);
    await page.goto(`/course/${course.id}/lesson/${course.lessons[0].id}`);

    await expect(shepherd(lessonText(page))).toHaveAttribute('src', /^data:image\/jpeg/);
    await button(lessonText(page), 'Enlarge the picture').click();
    await expect(shepherd(page.getByRole('dialog'))).toBeVisible();
    await button(page, 'Close').click();
    const overflows = (selector) =>
      lessonText(page)
        .locator(selector)
        .evaluate((box) => box.scrollWidth > box.clientWidth);
    expect([await overflows('.tableWrapper'), await overflows('html')]).toEqual([true, false]);
    await expect(lessonText(page).locator('blockquote')).toHaveCSS('border-right-width', '4px');
    await expect(lessonText(page).locator('ul > li')).toHaveCSS('direction', 'rtl');

    await button(page, 'Handout: Study notes').click();
    const notes = page.getByRole('document', { name: 'Study notes' });
    await expect(notes).toContainText('은혜');
    await page.keyboard.press('ArrowRight');
    await expect(notes).toContainText('The end');
    expect(await receiveFile(page, () => button(page, 'Save or share').click())).toEqual({
      name: 'Study notes.pdf',
      bytes: koreanPdf(),
    });
    await button(page, 'Close').click();
    await expect(markComplete(page)).toBeDisabled();

    const thought = lessonText(page).getByText('Thought 12.');
    await thought.evaluate((block) => block.scrollIntoView());
    await button(page, 'Close lesson').click();
    await page.setViewportSize({ width: 600, height: 800 });
    await button(page, /^Resume/).click();
    await expect(shepherd(lessonText(page))).toHaveAttribute('src', /^data:image\/jpeg/);
    await expect
      .poll(() => thought.evaluate((block) => Math.abs(block.getBoundingClientRect().top)))
      .toBeLessThan(3);
  });
});
