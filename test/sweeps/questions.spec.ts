import { answerBox, fromMenu, openLesson, option, sitTest } from '../support/answering';
import { button, expect, openAs, test, text } from '../support/browser';
import { longText } from '../support/learner';
import { markComplete, scrollTextTo } from '../support/player';
import { answer, attemptAt, startAnswering, TEST } from '../support/questions';

test('an attempt that waited offline isn’t marked against a question reworded meanwhile', async ({
  page,
  context,
  world,
}) => {
  const { admin, ruth, lesson } = await startAnswering(world, TEST);
  await openLesson(page, ruth, lesson);
  await button(page, 'Take the test').click();
  await context.setOffline(true);
  await sitTest(page, 'Two');
  await button(page, 'Hand in').click();
  await expect(text(page, 'Waiting to be marked')).toBeVisible();

  const questions = lesson.questions.with(1, { ...lesson.questions[1], prompt: 'How many helpers stay?' });
  await admin.patch(`/lessons/${lesson.id}`, { questions });
  await context.setOffline(false);
  await expect(text(page, /this try wasn’t marked/)).toBeVisible();
  await button(page, 'Carry on').click();
  await expect(text(page, 'How many helpers stay?')).toBeVisible();
  await option(page, 'Two').click();
  await button(page, 'All questions').click();
  await button(page, 'Hand in').click();
  await expect(text(page, 'You passed')).toBeVisible();
  await expect(text(page, /this try wasn’t marked/)).toBeHidden();
  expect((await ruth.get(`/lessons/${lesson.id}/work`)).test.failures).toBe(0);
});

test('a completion refused for want of a pass holds back no answer or attempt', async ({
  page,
  context,
  world,
}) => {
  const { admin, ruth, lesson } = await startAnswering(world, { ...TEST, passMark: null });
  await openLesson(page, ruth, lesson);
  await expect(markComplete(page)).toBeEnabled();
  await context.setOffline(true);
  await markComplete(page).click();
  await button(page, 'Go to the questions').click();
  await answerBox(page).fill('To give back');
  await button(page, 'Next question').click();
  await option(page, 'Two').click();
  await expect(text(page, 'Nobody is ever alone with a child.')).toBeVisible();
  await button(page, 'Previous question').click();

  await answer(ruth, lesson, 'I was asked');
  await admin.patch(`/lessons/${lesson.id}`, { passMark: 100 });
  await context.setOffline(false);
  await expect(text(page, /Pass this lesson’s test/)).toBeVisible();
  await expect(answerBox(page)).toHaveValue('I was asked\n\n* * *\n\nTo give back');
  await sitTest(page, 'Two');
  await button(page, 'Hand in').click();
  await markComplete(page).click();
  await expect.poll(ruth.points).toBe(10);
  await expect(text(page, /Pass this lesson’s test/)).toBeHidden();
});

test('reading doesn’t unlock a recording that must be played', async ({ page, world }) => {
  const recording = { file: 'video-100s.mp4', bodyHtml: longText(8), mustPlay: true };
  const { ruth, lesson } = await startAnswering(world, recording);
  await ruth.stopAt(lesson, 86, { played: [[0, 86]], unlocked: true });
  await openLesson(page, ruth, lesson);
  await scrollTextTo(page, 1);
  await expect(text(page, 'Watch 4 more seconds to complete this lesson')).toBeVisible();
  await expect(markComplete(page)).toBeDisabled();
  await button(page, 'Play').click();
  await markComplete(page).click();
  await expect.poll(ruth.points).toBe(10);
});

test('a question asked offline gets its reply, and the leader’s device keeps nothing of the member’s', async ({
  page,
  context,
  world,
}) => {
  const { joel, ruth, lesson, about } = await startAnswering(world, TEST);
  await answer(ruth, lesson, 'To give back', { shared: true });
  await ruth.post('/attempts', attemptAt(lesson, 1));
  await openLesson(page, ruth, lesson);
  await expect(button(page, 'Take the test')).toBeEnabled();
  await context.setOffline(true);
  await fromMenu(page, /Ask my leader/);
  await expect(text(page, /^Joel Haddad and Grace Mensah/)).toBeVisible();
  await page.getByLabel('Your question').fill('Does a teenager count?');
  await button(page, 'Send').dblclick();
  await expect(text(page, /Not sent yet/)).toBeVisible();
  await context.setOffline(false);
  await expect(text(page, 'Waiting for a reply')).toBeVisible();
  expect((await joel.get(about(ruth, 'asks'))).items).toHaveLength(1);

  await openAs(page, joel, '/lead');
  await button(page, /Ruth Adeyemi.*Does a teenager count/).click();
  await expect(text(page, 'To give back')).toBeVisible();
  await expect(text(page, '1 of 2 right · 1 failed try')).toBeVisible();
  await button(page, 'Reply').click();
  await page.getByLabel('Your reply').fill('Only from eighteen.');
  await button(page, 'Send the reply').click();
  await expect(text(page, /Joel Haddad replied/)).toBeVisible();
  const stored = await page.evaluate(
    (id) => Object.entries(localStorage).filter(([key]) => key.includes(id)),
    joel.id,
  );
  expect(JSON.stringify(stored)).not.toMatch(/teenager|eighteen|give back|"failures":1/);

  await openLesson(page, ruth, lesson);
  await button(page, 'Read your leader’s reply').click();
  await expect(text(page, 'Only from eighteen.')).toBeVisible();
});
