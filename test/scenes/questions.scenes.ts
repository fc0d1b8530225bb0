import { answerBox, fromMenu, openLesson, option, sitTest } from '../support/answering';
import { button, expect, openAs, setTextSize, text } from '../support/browser';
import { answer, ask, attemptAt, startAnswering, TEST } from '../support/questions';
import { scene } from '../support/scenes';

const WHY = 'Someone gave up their Sunday mornings for me when I was nine, and I have never forgotten it.';

scene('practice, a note and a question for a leader', async ({ page, world, capture }) => {
  const { church, joel, ruth, lesson } = await startAnswering(world, { ...TEST, passMark: null });
  await openAs(page, ruth, '/notes');
  await expect(text(page, 'Nothing written yet')).toBeVisible();
  await capture('notes-empty');
  await openLesson(page, ruth, lesson);
  await expect(button(page, 'Go to the questions')).toBeVisible();
  await capture('questions-after-reading');
  await button(page, 'Go to the questions').click();
  await answerBox(page).fill(WHY);
  await expect(text(page, 'Saved')).toBeVisible();
  await capture('questions-written');
  await page.getByRole('switch').click();
  await button(page, 'Next question').click();
  await option(page, 'One').click();
  await capture('questions-practice');

  await button(page, 'Lesson menu').click();
  await capture('lesson-menu');
  await button(page, /My note/).click();
  await page.getByLabel('Your note on this lesson').fill('Ask who the safeguarding lead is.');
  await capture('lesson-note');
  await button(page, 'Done').click();
  await fromMenu(page, /Ask my leader/);
  await page.getByLabel('Your question').fill('Does a teenage helper count as the second adult?');
  await capture('ask-my-leader');
  await button(page, 'Send').click();
  await expect(text(page, 'Waiting for a reply')).toBeVisible();
  const [{ id }] = (await ruth.get(`/lessons/${lesson.id}/work`)).asks;
  await joel.put(`/churches/${church.id}/asks/${id}/reply`, {
    reply: 'Only from eighteen. Thank you for asking!',
  });
  await page.goto(`/course/${lesson.courseId}/lesson/${lesson.id}?show=asks`);
  await expect(text(page, /Only from eighteen/)).toBeVisible();
  await capture('ask-replied');
  await page.goto('/notes');
  await expect(text(page, WHY)).toBeVisible();
  await capture('notes');
});

scene('a test', async ({ page, world, capture }) => {
  const { ruth, lesson } = await startAnswering(world, TEST);
  await openLesson(page, ruth, lesson);
  await button(page, 'Take the test').click();
  await sitTest(page, 'One');
  await button(page, 'Hand in').click();
  await expect(text(page, 'Not passed yet')).toBeVisible();
  await capture('test-failed');
  await button(page, 'Try again').click();
  await capture('test-question');
  await option(page, 'Two').click();
  await button(page, 'All questions').click();
  await button(page, 'Hand in').click();
  await expect(text(page, 'You passed')).toBeVisible();
  await capture('test-passed');
  await button(page, /Whom do you tell/).click();
  await setTextSize(page, 200);
  await page.reload();
  await expect(option(page, 'A friend')).toBeVisible();
  await capture('large-text-question');
});

scene('writing questions', async ({ page, world, capture }) => {
  const church = await world.church();
  const { id, lessons } = await church.course({
    lessons: [{ ...TEST, file: 'video-4s.mp4', mustPlay: true }, {}],
  });
  await openAs(page, church.admin, `/editor/${id}/lesson/${lessons[0].id}`);
  await expect(page.getByRole('textbox', { name: 'Lesson text' })).toBeVisible();
  await button(page, /^Questions and handouts.*Test, 3 questions · Must be played/).click();
  await capture('editor-lesson-tasks');
  await button(page, 'Test, 3 questions').click();
  await capture('editor-questions');
  await button(page, /How many adults/).click();
  await capture('editor-question');
  await button(page, 'Move up').click();
  await button(page, 'Preview the questions').click();
  await expect(page.getByRole('radio', { name: 'Two' })).toBeVisible();
  await capture('editor-questions-preview');
  await page.goto(`/editor/${id}/lesson/${lessons[1].id}`);
  await button(page, 'Questions and handouts').click();
  await button(page, 'Leaders’ notes').click();
  await capture('editor-leader-notes');
  await button(page, 'Done').click();
  await button(page, 'Add questions').click();
  await capture('editor-questions-empty');
  await button(page, 'Paste a list').click();
  await capture('editor-questions-paste');
});

scene('what leaders see of answers', async ({ page, world, capture }) => {
  const { church, admin, ruth, daniel, course, lesson } = await startAnswering(world, TEST);
  await answer(ruth, lesson, WHY, { shared: true });
  await ruth.post('/attempts', attemptAt(lesson, 1));
  await daniel.post('/attempts', attemptAt(lesson));
  await ask(ruth, lesson, { text: 'Does a teenage helper count as the second adult?' });
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, admin, '/lead');

  await expect(button(page, /teenage helper/)).toBeVisible();
  await capture('lead-asked');
  await page.goto(`/lead/members/${ruth.id}`);
  await expect(button(page, 'Dealt with')).toBeVisible();
  await text(page, WHY).scrollIntoViewIfNeeded();
  await capture('member-answers');
  await button(page, 'Reply').click();
  await capture('member-reply');
  await page.goto(`/lead/courses/${course.id}`);
  await button(page, 'Read 1 shared answer').click();
  await expect(text(page, WHY)).toBeVisible();
  await text(page, 'A friend').scrollIntoViewIfNeeded();
  await capture('insight-answers');

  const { userId } = await admin.post(`/churches/${church.id}/people`, { displayName: 'Edna Pruitt' });
  await page.goto(`/lead/members/${userId}`);
  await button(page, 'Enter a paper test’s result').click();
  await page.getByLabel('Right answers, out of 2').fill('2');
  await capture('member-paper-test');
  await button(page, 'Save the result').click();
  await expect(text(page, '2 of 2 right · on paper')).toBeVisible();
});
