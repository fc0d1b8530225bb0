import { withBibles } from '../support/bibles';
import { button, expect, openAs, setTextSize, test, text } from '../support/browser';
import { lessonText, tapWords } from '../support/player';

withBibles(test);
test.use({ viewport: { width: 320, height: 640 } });

/** Runs in the page. Where each line of an element's words begins. */
function lineStarts(element) {
  const range = document.createRange();
  range.selectNodeContents(element);
  return [...range.getClientRects()].map(({ left }) => Math.round(left));
}

async function openLesson(page, world, lesson) {
  const church = await world.church();
  const [course, ruth] = await Promise.all([church.course({ lessons: [lesson] }), church.member()]);
  await ruth.enroll(course);
  await openAs(page, ruth);
  await expect(button(page, /^Resume/)).toBeInViewport({ ratio: 1 });
  await button(page, /^Resume/).click();
}

test('a line of poetry that wraps hangs deeper than any line begins', async ({ page, world }) => {
  await openLesson(page, world, { bodyHtml: '<p>Read Psalm 23:1–4.</p>' });
  await tapWords(page, 'Psalm 23:1–4');
  const [, wrapped] = await text(page, /^He makes me lie down/).evaluate(lineStarts);
  const [indented] = await text(page, /^I shall lack nothing/).evaluate(lineStarts);
  expect(wrapped).toBeGreaterThan(indented);
});

test('at 200% text, Resume is in view and a question’s button keeps its word whole', async ({
  page,
  world,
}) => {
  await setTextSize(page, 200);
  await openLesson(page, world, { questions: [{ kind: 'open', prompt: 'Why?' }] });
  await button(page, /question/i).click();
  await expect(button(page, 'All questions')).toBeVisible();
  expect(await text(page, 'Continue').evaluate(lineStarts)).toHaveLength(1);
});

test('a lesson’s square picture takes the text’s whole width', async ({ page, world }) => {
  await openLesson(page, world, { file: 'image.png' });
  const picture = lessonText(page).getByRole('img', { name: 'Lesson 1' });
  await expect(picture).toHaveAttribute('data-state', 'shown');
  await picture.evaluate((image) => {
    image.src = Object.assign(document.createElement('canvas'), { width: 900, height: 900 }).toDataURL();
  });
  await expect.poll(() => picture.boundingBox()).toMatchObject({ width: 280, height: 280 });
});
