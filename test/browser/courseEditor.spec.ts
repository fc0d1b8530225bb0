import { button, consent, expect, openAs, tab, test, text } from '../support/browser';
import { attach, chooseFile, fileFrom, rewrite, saveLesson, titleField } from '../support/editor';

const radio = (page, name) => page.getByRole('radio', { name });

test('Acceptance check 2: Create a church and course', async ({ page, world }) => {
  const leader = await world.person(null);
  await openAs(page, leader);
  await page.getByLabel('Your name').fill('Grace Mensah');
  await radio(page, /Create a church/).click();
  await page.getByLabel('Church name').fill('Riverside Chapel');
  await button(page, 'Continue').click();
  await expect(tab(page, 'Lead')).toHaveAttribute('aria-selected', 'true');
  await button(page, /^Add a course/).click();

  await button(page, 'Create').click();
  await expect(text(page, 'Title needs at least 3 characters.')).toBeVisible();
  await titleField(page).fill('Learning to Pray');
  await radio(page, 'Theology').click();
  await chooseFile(page, button(page, 'Add cover'), await fileFrom('image.jpg'));
  await expect(button(page, 'Remove cover')).toBeVisible();
  await button(page, 'Create').click();

  await button(page, 'Add lesson').click();
  await titleField(page).fill('Why we pray');
  await rewrite(page, 'Prayer begins with being known.');
  await saveLesson(page);
  await button(page, 'Add lesson').click();
  await titleField(page).fill('Sunday’s sermon');
  await attach(page, 'Video', await fileFrom('video-100s.mp4'));
  await saveLesson(page);

  await button(page, 'Continue to publishing').click();
  await radio(page, /^Church/).click();
  await button(page, 'Publish').click();
  await button(page, 'Show to the church').click();
  await expect(text(page, 'All changes saved')).toBeVisible();
  const course = await leader.get(`/courses/${page.url().split('/').at(-1)}`);
  expect(course).toMatchObject({
    topic: 'theology',
    visibility: 'church',
    coverKey: expect.stringMatching(/jpg$/),
    lessons: [{ mediaType: 'none' }, { mediaType: 'video', durationSec: 100 }],
  });

  const [{ code }] = await world.sql('SELECT invite_code AS code FROM churches WHERE id = $1', [
    course.churchId,
  ]);
  await openAs(page, await world.person(null));
  await page.getByLabel('Your name').fill('Ruth Adeyemi');
  await radio(page, /Join a church/).click();
  await page.getByLabel('Invite code').fill(code);
  await consent(page, 'Yes').click();
  await button(page, 'Continue').click();
  await expect(button(page, /Learning to Pray.*2 lessons/)).toBeVisible();
});

test('Acceptance check 3: Publishing needs a lesson', async ({ page, world }) => {
  const author = await world.person();
  const { id } = await world.course(author, { lessons: 0, visibility: 'draft' });
  await openAs(page, author, '/profile');
  await button(page, /^My courses/).click();
  await button(page, /^Foundations of Faith/).click();
  await tab(page, 'Visibility').click();
  await radio(page, /^Public/).click();
  await expect(page.getByText(/This gives away the keys to its tests/)).toBeVisible();
  await page.getByRole('switch', { name: /Let other churches copy it/ }).click();
  await button(page, 'Publish').click();
  await expect(text(page, 'Add at least one lesson before you publish this course.')).toBeVisible();
  expect(await author.get(`/courses/${id}`)).toMatchObject({ visibility: 'draft' });

  await tab(page, 'Lessons').click();
  await button(page, 'Add lesson').click();
  await titleField(page).fill('Grace');
  await saveLesson(page);
  await expect(text(page, /Add at least one lesson/)).toBeHidden();

  // A rename from another device is kept alongside this one's choices.
  await author.patch(`/courses/${id}`, { title: 'First Steps' });
  await button(page, 'Publish').click();
  await button(page, 'Make it public').click();
  await button(page, 'Keep mine').click();
  await expect(text(page, 'Course published')).toBeVisible();
  expect(await author.get(`/courses/${id}`)).toMatchObject({
    title: 'First Steps',
    visibility: 'public',
    allowsCopies: true,
  });

  await tab(page, 'Details').click();
  await expect(titleField(page)).toHaveValue('First Steps');
  await button(page, 'Delete course').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Write your first course')).toBeVisible();
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('lessons move by mouse, touch and keyboard, and deleting says whom it affects', async ({
    page,
    world,
  }) => {
    const church = await world.church();
    const course = await church.course({ lessons: [...'ABC'].map((title) => ({ title })) });
    const ruth = await church.member();
    await ruth.enroll(course);
    for (const lesson of course.lessons.slice(1)) await ruth.complete(lesson);
    const stored = () => church.admin.get(`/courses/${course.id}`);
    const orderBecomes = (order) =>
      expect.poll(async () => (await stored()).lessons.map(({ title }) => title).join('')).toBe(order);

    async function pathFrom(row, distance) {
      const handle = page.getByTestId('drag-handle').nth(row);
      // A row that has just moved ignores touches for a moment.
      await handle.hover();
      const { x, y, width, height } = await handle.boundingBox();
      return Array.from({ length: 11 }, (_, step) => ({
        x: x + width / 2,
        y: y + height / 2 + (distance * step) / 10,
      }));
    }

    await openAs(page, church.admin, `/editor/${course.id}`);
    for (const [step, { x, y }] of (await pathFrom(0, 260)).entries()) {
      await page.mouse.move(x, y);
      if (step === 0) await page.mouse.down();
    }
    await page.mouse.up();
    await orderBecomes('BCA');

    const devtools = await page.context().newCDPSession(page);
    for (const [step, point] of (await pathFrom(1, -70)).entries()) {
      await devtools.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints: [point],
      });
    }
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await orderBecomes('CBA');

    await button(page, 'Options for A').press('Enter');
    await page.keyboard.press('Tab');
    await button(page, 'Move up').press('Enter');
    await expect(text(page, 'Lesson 2 of 3')).toBeVisible();
    await orderBecomes('CAB');

    await button(page, 'Delete lesson').click();
    await expect(text(page, /1 has only this lesson left, and will get a certificate/)).toBeVisible();
    await button(page, 'Delete').click();
    await orderBecomes('CB');

    await button(page, 'Preview as a learner').click();
    await expect(page.frameLocator('iframe').getByText('Grace comes first.')).toBeVisible();
    await page.goBack();
    await tab(page, 'Details').click();
    await button(page, 'Archive course').click();
    await expect(text(page, /^1 learner has enrolled/)).toBeVisible();
    await button(page, 'Archive').click();
    await expect(button(page, /Foundations of Faith.*Archived/)).toBeVisible();
    expect(await stored()).toMatchObject({ enrollment: null, learnerCount: 1 });
  });
});
