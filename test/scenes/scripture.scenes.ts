import { withBibles } from '../support/bibles';
import { button, expect, openAs, tab, text } from '../support/browser';
import { lessonText as editorText } from '../support/editor';
import { lessonFrame, lessonText, tapWords } from '../support/player';
import { scene } from '../support/scenes';

withBibles(scene);

const CATECHISM = {
  title: 'What is our only comfort?',
  bodyHtml: `<p>That we are not our own, but belong to our faithful Saviour (Rom. 8:1–4, 28; 1 John 4:8).</p>
    <p>He keeps us (Jude 24), leads us (Psalm 23:1–3), and calls us to be baptised (Acts 8:36–38).</p>`,
  questions: [
    {
      kind: 'choice',
      prompt: 'Which passage says the same as John 3:16?',
      options: [{ text: 'Romans 5:8', right: true }, { text: 'Proverbs 6:6' }],
    },
  ],
};

scene('passages in a lesson and its questions', async ({ page, world, capture }) => {
  const church = await world.church();
  const [course, ruth] = [await church.course({ lessons: [CATECHISM, {}] }), await church.member()];
  await ruth.enroll(course);
  await openAs(page, ruth, `/course/${course.id}/lesson/${course.lessons[0].id}`);
  await expect(lessonFrame(page)).toBeVisible();
  await capture('scripture-links');
  await tapWords(page, 'Psalm 23:1–3');
  await button(page, 'Whole chapter').click();
  await expect(button(page, 'Only the passage')).toBeVisible();
  await capture('scripture-chapter');
  await button(page, 'Close').click();
  await tapWords(page, 'Rom. 8:1–4, 28');
  await expect(text(page, 'Romans 8:1–4, 28')).toBeVisible();
  await capture('scripture-passage');
  await button(page, 'Close').click();

  await button(page, 'Text size and page').click();
  await page.getByRole('radio', { name: 'Sepia' }).click();
  await button(page, /^Larger/).click();
  await capture('scripture-choice');
  await button(page, 'Close').click();
  await tapWords(page, 'Acts 8:36–38');
  await expect(text(page, 'Acts 8:37 isn’t in this Bible.')).toBeVisible();
  await capture('scripture-missing');
  await button(page, 'Close').click();

  await button(page, /question/i).click();
  await capture('scripture-question');
  await page.getByRole('link', { name: 'John 3:16' }).press('Enter');
  await expect(text(page, /For God so loved/)).toBeVisible();
  // A second Enter counts only once the sheet has stopped guarding against a double tap.
  await button(page, 'Close').hover();
  await button(page, 'Close').press('Enter');
  await button(page, 'Proverbs 6:6').click();
  await expect(text(page, /Go to the ant/)).toBeVisible();
});

scene('making and reading a plan', async ({ page, world, capture }) => {
  const { id, admin } = await world.church();
  await openAs(page, admin, `/editor/new?churchId=${id}`);
  await expect(button(page, /^Make a reading plan/)).toBeVisible();
  await capture('plan-offered');
  await button(page, /^Make a reading plan/).click();
  await page.getByRole('checkbox', { name: 'Mark' }).click();
  await expect(button(page, 'See the days')).toBeVisible();
  await capture('plan-books');
  await button(page, 'See the days').click();
  await capture('plan-days');
  await button(page, 'Close').click();

  await tab(page, 'Paste a list').click();
  await page.getByLabel('Readings, a day to a line').fill('Psalm 3; Mark 1:1–8\nMarc 17');
  await expect(text(page, /^Line 2/)).toBeVisible();
  await capture('plan-list');
  await page.getByLabel('Readings, a day to a line').fill('Psalm 3; Mark 1:1–8\nMark 1:9–20');
  await button(page, 'Create the plan').click();
  await expect(button(page, 'Add lesson')).toBeVisible();
  await capture('plan-made');

  const plan = await admin.get(`/courses/${new URL(page.url()).pathname.split('/').at(-1)}`);
  await page.goto(`/course/${plan.id}/lesson/${plan.lessons[0].id}?preview=1`);
  await expect(lessonText(page).getByText(/how my adversaries/)).toBeVisible();
  await capture('plan-day');

  await page.goto(`/editor/${plan.id}/lesson/${plan.lessons[1].id}`);
  await editorText(page).click();
  await button(page, 'Insert a passage').click();
  await page.getByLabel('Reference').fill('Psalm 23:1-2');
  await button(page, 'Insert').click();
  await expect(editorText(page)).toContainText('my shepherd');
  await button(page, 'Insert a passage').click();
  await capture('scripture-inserting');
  await button(page, 'Preview as a learner').click();
  await expect(lessonText(page).getByText(/Nazareth of Galilee/)).toBeVisible();
});
