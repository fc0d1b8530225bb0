import { button, expect, openAs, setTextSize, text } from '../support/browser';
import { startLearner } from '../support/learner';
import { expectFilesOnDevice, lessonText, markComplete } from '../support/player';
import { scene } from '../support/scenes';

scene('every kind of lesson', async ({ page, world, capture }) => {
  const { ruth, foundations } = await startLearner(world);
  await openAs(page, ruth, `/course/${foundations.id}/lesson/${foundations.lessons[0].id}`);
  for (const [index, kind] of ['text', 'audio', 'video', 'image'].entries()) {
    await expect(lessonText(page).getByText(foundations.lessons[index].title)).toBeVisible();
    await capture(`lesson-${kind}`);
    await button(page, /^Next( lesson)?$/).click();
  }
  await expect(page.getByRole('document').locator('canvas').first()).toBeVisible();
  await capture('lesson-pdf');
  await button(page, 'Notes').click();
  await button(page, 'Text size and page').click();
  await page.getByRole('radio', { name: 'Sepia' }).click();
  await capture('lesson-reading-sheet');
});

scene('audio and a picture that aren’t on the device', async ({ page, context, world, capture }) => {
  const { ruth, foundations } = await startLearner(world);
  await openAs(page, ruth, `/course/${foundations.id}/lesson/${foundations.lessons[0].id}`);
  await expectFilesOnDevice(page, ruth, 5);
  await context.setOffline(true);
  await button(page, 'Next lesson').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await capture('lesson-audio-offline');
  await button(page, 'Next lesson').click();
  await button(page, 'Next').click();
  await expect(lessonText(page).getByText(/This picture isn’t on this device/)).toBeVisible();
  await capture('lesson-image-offline');
  await expect(lessonText(page).getByText(/This picture isn’t on this device/)).toBeVisible();
  await context.setOffline(false);
  await expect(markComplete(page)).toBeEnabled();
});

scene('downloads', async ({ page, world, capture }) => {
  const { ruth, foundations } = await startLearner(world);
  await openAs(page, ruth, '/downloads');
  await expect(text(page, 'No downloads yet')).toBeVisible();
  await capture('downloads-empty');
  await button(page, 'Go to Home').click();
  await button(page, foundations.title).click();
  await button(page, /^Download/).click();
  await capture('download-sheet');
  await button(page, 'Download').click();
  await expect(text(page, /Downloaded ·/)).toBeVisible();
  await page.goto('/downloads');
  await expect(text(page, /Downloaded ·/)).toBeVisible();
  await capture('downloads');
});

scene('finishing a course offline', async ({ page, context, world, capture }) => {
  const { ruth, foundations } = await startLearner(world);
  for (const lesson of foundations.lessons.slice(3)) await ruth.complete(lesson);
  await ruth.stopAt(foundations.lessons[2], 92, { unlocked: true });
  await openAs(page, ruth);
  await expectFilesOnDevice(page, ruth, 5);
  await context.setOffline(true);
  await button(page, /^Resume/).click();
  await expect(button(page, 'Retry')).toBeVisible();
  await capture('lesson-last-offline');
  await markComplete(page).click();
  await expect(text(page, 'Well done, Ruth Adeyemi')).toBeVisible();
  await capture('celebration-offline');
  await button(page, 'Go to Home').click();
  await expect(text(page, /waiting to sync/)).toBeVisible();
  await capture('home-offline');
});

scene('learning with text at 200%', async ({ page, world, capture }) => {
  const { ruth } = await startLearner(world);
  await setTextSize(page, 200);
  await openAs(page, ruth);
  await expect(button(page, /^Resume/)).toBeVisible();
  await capture('large-text-home');
  await button(page, 'Foundations of Faith').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await capture('large-text-course');
  await button(page, 'Resume').click();
  await expect(button(page, 'Play')).toBeVisible();
  await capture('large-text-lesson');
  await button(page, 'Make room to read').click();
  await capture('large-text-lesson-folded');
  await button(page, 'Previous').click();
  await expect(text(page, '2 of 5')).toBeVisible();
  await capture('large-text-audio');
});
